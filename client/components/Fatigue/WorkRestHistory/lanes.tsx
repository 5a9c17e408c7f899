import type { DiaryDay, PartKind } from "@tjd/core/fatigue/diary";
import { clipSpans, mergeSpans, type Span } from "@tjd/core/fatigue/spans";
import { instantAt } from "@tjd/core/time/calendar";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactNode } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import Box from "@/components/Box";
import { color, tones } from "@/constants/theme";

export const MARK_COLOR: Record<PartKind | "breach" | "amended", string> = {
  work: color.ink,
  rest: tones.brand.edge,
  pause: tones.warning.mark,
  unknown: color.rule,
  breach: tones.danger.mark,
  amended: tones.info.mark,
};

export const HOUR_MARKS = [3, 6, 9, 12, 15, 18, 21];

export interface Marks {
  breachPeriods: Span[];
  breachInstants: number[];
  amended: Span[];
}

/** A day as a work diary rules it: work on the upper line, rest on the lower. */
export default function Lanes({
  day,
  zone,
  marks,
}: {
  day: DiaryDay;
  zone: Zone;
  marks: Marks;
}): ReactNode {
  const share = (duration: number) => `${(100 * duration) / (day.end - day.start)}%` as const;
  const at = (instant: number): ViewStyle => ({ left: share(instant - day.start) });
  const across = ({ start, end }: Span): ViewStyle => ({ ...at(start), width: share(end - start) });
  const today = (spans: Span[]): Span[] => clipSpans(mergeSpans(spans), day.start, day.end);
  return (
    <Box style={styles.grid}>
      {today(marks.breachPeriods).map((span) => (
        <Box key={span.start} style={[styles.full, styles.breachPeriod, across(span)]} />
      ))}
      {HOUR_MARKS.map((hour) => (
        <Box
          key={hour}
          style={[styles.full, styles.hour, at(instantAt(zone, day.date, hour * 60))]}
        />
      ))}
      {day.parts.map((part) => (
        <Box
          key={part.start}
          style={[
            styles.bar,
            styles[part.kind],
            across(part),
            { backgroundColor: MARK_COLOR[part.kind] },
          ]}
        />
      ))}
      {today(marks.amended).map((span) => (
        <Box key={span.start} style={[styles.bar, styles.amended, across(span)]} />
      ))}
      {[...new Set(marks.breachInstants)]
        .filter((instant) => day.start <= instant && instant < day.end)
        .map((instant) => (
          <Box key={instant} style={[styles.full, styles.breach, at(instant)]} />
        ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  grid: {
    height: 36,
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: 4,
    backgroundColor: color.page,
    overflow: "hidden",
  },
  full: { position: "absolute", top: 0, bottom: 0 },
  hour: { width: 1, backgroundColor: color.rule },
  breachPeriod: { backgroundColor: tones.danger.fill },
  breach: { width: 2, backgroundColor: MARK_COLOR.breach },
  bar: { position: "absolute", minWidth: 2 },
  work: { top: 5, height: 10 },
  rest: { top: 19, height: 10 },
  pause: { top: 19, height: 10 },
  unknown: { top: 5, height: 24 },
  amended: { bottom: 0, height: 3, backgroundColor: MARK_COLOR.amended },
});
