import { useNavigation } from "@react-navigation/native";
import type { BoardJob } from "@tjd/core/contracts/scheduler";
import type { Zone } from "@tjd/core/time/zones";
import { useState, type ReactNode, type Ref } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import IconButton from "@/components/IconButton";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { space } from "@/constants/theme";
import { useTextScale } from "@/device/display/text-scale";
import { useText } from "@/locales/en/scheduler";
import JobChip from "./job-chip";
import { useCramped } from "./use-cramped";

const TRAY_WIDTH = 208;
/** With large text the tray widens, but leaves the grid its room. */
const MOST_GROWTH = 1.5;

interface TrayProps {
  jobs: BoardJob[];
  more: boolean;
  zone: Zone;
  /** A column beside the grid, or else a strip above it. */
  beside: boolean;
  ref: Ref<View>;
}

export default function Tray({ jobs, more, zone, beside, ref }: TrayProps): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const width = TRAY_WIDTH * Math.min(useTextScale(), MOST_GROWTH);
  const isCramped = useCramped();
  const [unfolded, setUnfolded] = useState(false);
  const isOpen = !isCramped || unfolded;
  const allDrafts = (
    <Button
      label={t("tray.more")}
      variant="quiet"
      onPress={() => navigation.navigate("Jobs", { status: "draft" })}
    />
  );
  return (
    <View
      ref={ref}
      role="region"
      aria-label={t("tray.title")}
      style={[styles.tray, beside && [styles.beside, { width }]]}
    >
      <Row>
        <Text size={beside ? "lead" : "body"} weight="semibold" heading>
          {t("tray.title")}
        </Text>
        <Pill label={`${jobs.length}${more ? "+" : ""}`} />
        {isCramped && (
          <IconButton
            icon={unfolded ? "expand-less" : "expand-more"}
            label={t(unfolded ? "tray.hide" : "tray.show")}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </Row>
      {isOpen && (beside || jobs.length === 0) && (
        <Text size="caption" tone="muted">
          {t(jobs.length > 0 ? "tray.hint" : "tray.none")}
        </Text>
      )}
      {isOpen && (
        <FlatList
          key={String(beside)}
          data={jobs}
          horizontal={!beside}
          keyExtractor={(job) => job.id}
          renderItem={({ item }) => (
            <JobChip job={item} zone={zone} width={beside ? undefined : width} />
          )}
          ListFooterComponent={more ? allDrafts : null}
          windowSize={3}
          contentContainerStyle={styles.jobs}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { gap: space.xs },
  beside: { gap: space.sm },
  jobs: { gap: space.sm },
});
