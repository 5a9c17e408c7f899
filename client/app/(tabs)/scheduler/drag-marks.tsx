import type { BoardJob } from "@tjd/core/contracts/scheduler";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Text from "@/components/Text";
import { color, radius, shadow, space } from "@/constants/theme";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/scheduler";
import type { DropTarget, Point } from "./drop-target";

const LABEL_WIDTH = 220;
/** Clear of the finger. */
const LABEL_LIFT = 72;

interface DragMarksProps {
  job: BoardJob;
  at: Point;
  target?: DropTarget;
}

/** The job in hand, and the outline of where it would land. */
export default function DragMarks({ job, at, target }: DragMarksProps): ReactNode {
  const t = useText();
  const { dateTime } = useTimeText();
  const box = target?.outline;
  const slot = target?.slot;
  return (
    <View style={styles.layer}>
      {box && (
        <View
          style={[
            styles.outline,
            { left: box.x, top: box.y, width: box.width, height: box.height },
          ]}
        />
      )}
      <View style={[styles.labelRow, { top: at.y - LABEL_LIFT }]}>
        <View style={[styles.lead, { width: Math.max(0, at.x - LABEL_WIDTH / 2) }]} />
        <View style={styles.label}>
          <Text weight="semibold" tone="onDark" lines={1}>
            {t("job.name", { number: job.number, customer: job.customer })}
          </Text>
          {target && (
            <Text size="caption" tone="onDark" lines={1}>
              {slot ? `${dateTime(slot.startAt)} · ${slot.row.name}` : t("tray.drop")}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  outline: {
    position: "absolute",
    borderWidth: 2,
    borderColor: color.focus,
    borderRadius: radius.card,
  },
  labelRow: { position: "absolute", left: 0, right: 0, flexDirection: "row" },
  // Gives way at the board's right edge, which keeps the label on screen.
  lead: { flexShrink: 1 },
  label: {
    width: LABEL_WIDTH,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: color.ink,
    boxShadow: shadow.lifted,
  },
});
