import type { InductionGrid } from "@tjd/core/contracts/inductions";
import { formatDate } from "@tjd/core/time/format";
import { memo, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { progressLook } from "@/components/Inductions/InductionPill";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius, space, tones } from "@/constants/theme";
import { useTextScale } from "@/device/display/text-scale";
import { useLayout } from "@/hooks/layout/use-layout";
import { t as driverText } from "@/locales/en/inductions";
import { t } from "@/locales/en/inductions-office";

type Driver = InductionGrid["drivers"][number];
export type GridCell = { driver: Driver; induction: InductionGrid["inductions"][number] };

const ROW_HEIGHT = 56;
const CELL_WIDTH = 132;
const NAME_WIDTH = { narrow: 124, wide: 220 };

interface CellsProps extends Pick<InductionGrid, "inductions"> {
  driver: Driver;
  height: number;
  onOpen(cell: GridCell): void;
}

const Cells = memo(function Cells({ driver, inductions, height, onOpen }: CellsProps) {
  return (
    <View style={[styles.row, { height }]}>
      {inductions.map((induction, place) => {
        const progress = driver.cells[place];
        const { label, tone = "neutral" } = progress
          ? progressLook(progress)
          : { label: t("grid.notRequired") };
        const renewing =
          progress?.expiresAt && progress.underWay && driverText(`stage.${progress.underWay}`);
        return (
          <Touchable
            key={induction.id}
            aria-label={t("grid.cell", {
              driver: driver.name,
              title: induction.title,
              status: label,
            })}
            onPress={() => onOpen({ driver, induction })}
            style={[styles.cell, styles.status, progress && { backgroundColor: tones[tone].fill }]}
          >
            <Text size="caption" weight="semibold" tone={progress ? tone : "muted"}>
              {label}
            </Text>
            {progress?.expiresAt ? (
              <Text size="caption" tone={tone} numeric>
                {renewing || formatDate(progress.expiresAt)}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
});

/** The names stay put while the inductions scroll sideways. */
export default function GridTable({
  inductions,
  drivers,
  onOpen,
}: InductionGrid & Pick<CellsProps, "onOpen">): ReactNode {
  const scale = useTextScale();
  const height = ROW_HEIGHT * scale;
  const { isWide, width } = useLayout();
  const nameWidth = Math.min(NAME_WIDTH[isWide ? "wide" : "narrow"] * scale, width / 2);
  return (
    <View style={styles.frame}>
      <View style={{ width: nameWidth }}>
        <View style={[styles.head, styles.name, { height }]}>
          <Text size="caption" weight="semibold" tone="neutral">
            {t("reviews.driver")}
          </Text>
        </View>
        {drivers.map(({ id, name }) => (
          <View key={id} style={[styles.name, { height }]}>
            <Text weight="semibold" lines={2}>
              {name}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView
        horizontal
        contentContainerStyle={[
          styles.columns,
          { minWidth: inductions.length * CELL_WIDTH * scale },
        ]}
      >
        <View style={[styles.row, styles.head, { height }]}>
          {inductions.map(({ id, title }) => (
            <View key={id} style={styles.cell}>
              <Text size="caption" weight="semibold" tone="neutral" lines={3}>
                {title}
              </Text>
            </View>
          ))}
        </View>
        {drivers.map((driver) => (
          <Cells
            key={driver.id}
            driver={driver}
            inductions={inductions}
            height={height}
            onOpen={onOpen}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: radius.button,
  },
  columns: { flex: 1, flexDirection: "column" },
  head: { backgroundColor: color.card },
  row: { flexDirection: "row", borderBottomWidth: 1, borderColor: color.rule },
  name: {
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
  cell: { flex: 1, justifyContent: "center", margin: space.xs, paddingHorizontal: space.sm },
  status: { borderRadius: radius.card },
});
