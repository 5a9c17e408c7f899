import type { BoardJob } from "@tjd/core/contracts/scheduler";
import { worstFirst } from "@tjd/core/scheduler/flags";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Pill from "@/components/Pill";
import { lookOf } from "@/components/Scheduler/FlagList/look";
import Text from "@/components/Text";
import { color, space, tones } from "@/constants/theme";
import { useText } from "@/locales/en/scheduler";
import JobChip from "./job-chip";
import type { Metrics, PlacedRow } from "./lanes";
import { fractionAt, type Period } from "./period";

interface GridRowProps {
  placed: PlacedRow;
  period: Period;
  metrics: Metrics;
}

function GridRow({ placed: { row, jobs, height }, period, metrics }: GridRowProps): ReactNode {
  const t = useText();
  const nameIsAbove = metrics.nameWidth === 0;
  const breaches = jobs.flatMap(({ job }) => job.flags).filter(({ kind }) => kind === "fatigue");
  const [flag] = worstFirst([...row.flags, ...breaches]);
  const look = flag && lookOf(flag);

  const breaksOf = (job: BoardJob, top: number): ReactNode =>
    job.breaks.map(([from, to]) => {
      const [left, right] = [from, to].map(
        (at) => fractionAt(period, Date.parse(at)) * metrics.width,
      ) as [number, number];
      return (
        <Box
          key={job.id + from}
          style={[
            styles.break,
            { left, width: right - left, top: top + metrics.chipHeight - BREAK_HEIGHT },
          ]}
        />
      );
    });

  return (
    <Box
      role="group"
      aria-label={row.name}
      style={[styles.row, !nameIsAbove && styles.beside, { height }]}
    >
      <Box
        style={[
          nameIsAbove
            ? [styles.nameAbove, { height: metrics.nameHeight }]
            : [styles.nameBeside, { width: metrics.nameWidth }],
          look?.tone === "danger" && styles.flagged,
        ]}
      >
        <Text weight="semibold" lines={1} maxFontSizeMultiplier={1.5}>
          {row.name}
        </Text>
        {flag && <Pill label={t(`flag.${flag.kind}`)} tone={look?.tone} />}
      </Box>
      <Box style={styles.lanes}>
        {jobs.map(({ job, ...place }) => (
          <JobChip
            key={job.id}
            job={job}
            zone={period.zone}
            height={metrics.chipHeight}
            {...place}
          />
        ))}
        {period.span === "day" && jobs.map(({ job, top }) => breaksOf(job, top))}
      </Box>
    </Box>
  );
}

export default memo(GridRow);

const BREAK_HEIGHT = 4;

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderColor: color.rule },
  beside: { flexDirection: "row" },
  nameBeside: {
    gap: 2,
    paddingTop: 6,
    paddingLeft: space.md,
    paddingRight: space.xs,
    overflow: "hidden",
  },
  nameAbove: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
    paddingHorizontal: space.sm,
    backgroundColor: color.card,
  },
  flagged: { backgroundColor: tones.danger.wash },
  lanes: { flex: 1 },
  break: {
    position: "absolute",
    height: BREAK_HEIGHT,
    backgroundColor: color.ink,
    pointerEvents: "none",
  },
});
