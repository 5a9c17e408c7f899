import type { DiaryDay, PartKind } from "@tjd/core/fatigue/diary";
import { clipSpans, mergeSpans, type Span } from "@tjd/core/fatigue/spans";
import { instantAt } from "@tjd/core/time/calendar";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Svg, { Path, Rect } from "@/components/Svg";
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

const HEIGHT = 34;
const LANES = {
  work: { y: 5, height: 10 },
  rest: { y: 19, height: 10 },
  pause: { y: 19, height: 10 },
  unknown: { y: 5, height: 24 },
  amended: { y: HEIGHT - 3, height: 3 },
};
/** About two points on a phone, so that the briefest part still shows. */
const NARROWEST_MIN = 9;

export interface Marks {
  breachPeriods: Span[];
  breachInstants: number[];
  amended: Span[];
}

/** A day as a work diary rules it: work on the upper line, rest on the lower. */
export default function Lanes({ day, marks }: { day: DiaryDay; marks: Marks }): ReactNode {
  // The drawing's unit across is a minute, stretched to fit.
  const x = (instant: number): number => (instant - day.start) / MINUTE;
  const across = ({ start, end }: Span): { x: number; width: number } => ({
    x: x(start),
    width: Math.max(x(end) - x(start), NARROWEST_MIN),
  });
  const bar = (span: Span, kind: keyof typeof LANES): ReactNode => (
    <Rect key={span.start} {...across(span)} {...LANES[kind]} fill={MARK_COLOR[kind]} />
  );
  const rules = (instants: number[], stroke: string, strokeWidth: number): ReactNode =>
    instants.length > 0 && (
      <Path
        d={instants.map((instant) => `M${x(instant)} 0V${HEIGHT}`).join("")}
        stroke={stroke}
        strokeWidth={strokeWidth}
        vectorEffect="non-scaling-stroke"
      />
    );
  const today = (spans: Span[]): Span[] => clipSpans(mergeSpans(spans), day.start, day.end);
  const hours = HOUR_MARKS.map((hour) => instantAt(day.zone, day.date, hour * 60));
  const breaches = marks.breachInstants.filter((at) => day.start <= at && at < day.end);
  return (
    <Box aria-hidden style={styles.grid}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${x(day.end)} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {today(marks.breachPeriods).map((span) => (
          <Rect key={span.start} {...across(span)} height={HEIGHT} fill={tones.danger.fill} />
        ))}
        {rules(hours, color.rule, 1)}
        {day.parts.map((part) => bar(part, part.kind))}
        {today(marks.amended).map((span) => bar(span, "amended"))}
        {rules(breaches, MARK_COLOR.breach, 2)}
      </Svg>
    </Box>
  );
}

const styles = StyleSheet.create({
  grid: {
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: 4,
    backgroundColor: color.page,
    overflow: "hidden",
  },
});
