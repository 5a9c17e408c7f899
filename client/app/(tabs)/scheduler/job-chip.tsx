import type { BoardJob } from "@tjd/core/contracts/scheduler";
import { startOf } from "@tjd/core/jobs/start";
import { formatKg } from "@tjd/core/fields/numbers";
import { FLAG_LEVEL } from "@tjd/core/scheduler/flags";
import { formatDayTime, formatTime } from "@tjd/core/time/format";
import type { Zone } from "@tjd/core/time/zones";
import { createContext, memo, use, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Icon from "@/components/Icon";
import { STATUS_TONES } from "@/components/Jobs/JobStatusPill";
import Row from "@/components/Row";
import { lookOf } from "@/components/Scheduler/FlagList/look";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable/pressable";
import { radius, space, tones } from "@/constants/theme";
import { t as jobText } from "@/locales/en/jobs";
import { t } from "@/locales/en/scheduler";

export interface ChipActions {
  /** A pointer went down on the job, which may be the start of a drag. */
  hold: (job: BoardJob) => void;
  open: (job: BoardJob) => void;
}

export const ChipContext = createContext<ChipActions | null>(null);

interface JobChipProps {
  job: BoardJob;
  zone: Zone;
  /** Given on the grid, and left out in the list of unscheduled jobs. */
  left?: number;
  top?: number;
  width?: number;
  height?: number;
}

const NARROW = 64;
const MARK = 14;

/** The one thing most worth saying under a job, and the tone that goes with it. */
function stateLookOf(job: BoardJob): { word: string; tone: keyof typeof tones } {
  const [flag] = job.flags;
  if (flag && FLAG_LEVEL[flag.kind] !== "grey")
    return { word: t(`flag.${flag.kind}`), tone: lookOf(flag).tone };
  const tone = STATUS_TONES[job.status];
  if (job.status === "draft") return { word: formatKg(job.weightKg), tone };
  if (!job.onDriverPhone) return { word: t("job.notOnPhone"), tone };
  return {
    word:
      flag?.kind === "fatigue_unchecked" ? t(`flag.${flag.kind}`) : jobText(`status.${job.status}`),
    tone,
  };
}

function JobChip({ job, zone, left, top, width, height }: JobChipProps): ReactNode {
  const actions = use(ChipContext)!;
  const { word, tone } = stateLookOf(job);
  const startAt = startOf(job);
  const isPlaced = left !== undefined;
  const isNarrow = width !== undefined && width < NARROW;
  // A week on a phone has no room for larger text.
  const mostScale = isNarrow ? 1 : undefined;
  const number = t("job.number", { number: job.number });
  const start = (isPlaced ? formatTime : formatDayTime)(zone, startAt);
  const flags = job.flags.map((flag) => t(`flag.${flag.kind}`));
  if (!job.onDriverPhone) flags.push(t("job.notOnPhone"));
  const label = [
    t("job.name", { number: job.number, customer: job.customer }),
    formatDayTime(zone, startAt),
    ...new Set([word, ...flags]),
  ].join(", ");
  return (
    <Touchable
      aria-label={label}
      feedback="fade"
      onPress={() => actions.open(job)}
      onStartShouldSetResponderCapture={() => {
        actions.hold(job);
        return false;
      }}
      style={[
        styles.chip,
        styles[tone],
        isPlaced ? styles.placed : styles.listed,
        isNarrow && styles.narrow,
        { left, top, width, height },
      ]}
    >
      <Text size="caption" weight="semibold" lines={1} maxFontSizeMultiplier={mostScale} numeric>
        {isNarrow ? start : `${start}  ${number}`}
      </Text>

      <Text
        size={isPlaced ? "caption" : "body"}
        weight={isPlaced ? undefined : "semibold"}
        lines={1}
        maxFontSizeMultiplier={mostScale}
      >
        {isNarrow ? number : job.customer}
      </Text>
      <Row gap="none" justify="between">
        {isNarrow ? (
          job.flags[0] && (
            <Icon name={lookOf(job.flags[0]).icon} size={MARK} tone={lookOf(job.flags[0]).tone} />
          )
        ) : (
          <Text size="caption" weight="medium" tone={tone} lines={1}>
            {word}
          </Text>
        )}
        {!job.onDriverPhone && (isNarrow || word !== t("job.notOnPhone")) && (
          <Icon name="phonelink-off" size={MARK} tone="neutral" />
        )}
      </Row>
    </Touchable>
  );
}

export default memo(JobChip);

const tinted = ({ wash, edge, mark }: (typeof tones)[keyof typeof tones]) => ({
  backgroundColor: wash,
  borderColor: edge,
  borderLeftColor: mark,
});

const styles = StyleSheet.create({
  chip: {
    justifyContent: "center",
    borderWidth: 1,
    borderLeftWidth: 3,
    borderRadius: 6,
    userSelect: "none",
  },
  placed: { position: "absolute", paddingLeft: 5, paddingRight: 2 },
  narrow: { paddingLeft: 2, paddingRight: 0 },
  listed: { gap: 2, padding: space.sm, borderRadius: radius.card },
  neutral: tinted(tones.neutral),
  info: tinted(tones.info),
  brand: tinted(tones.brand),
  success: tinted(tones.success),
  warning: tinted(tones.warning),
  danger: { ...tinted(tones.danger), backgroundColor: tones.danger.fill },
});
