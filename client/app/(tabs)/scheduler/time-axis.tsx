import { formatClock, formatDay } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import { zoneAbbreviation } from "@tjd/core/time/zones";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, size, space, tones } from "@/constants/theme";
import { useNow } from "@/hooks/time/use-now";
import { useText } from "@/locales/en/scheduler";
import { dotted } from "@/utils/dotted";
import type { Metrics } from "./lanes";
import { fractionAt, hourMarks, hoursIn, type Day, type Mark, type Period } from "./period";

interface AxisProps {
  period: Period;
  metrics: Metrics;
}

const HOUR_STEPS = [1, 2, 3, 6];

function marksOf({ period, metrics: { width, minChipWidth } }: AxisProps): Mark[] {
  return hourMarks(
    period,
    HOUR_STEPS.find((step) => (width * step) / 24 >= 0.6 * minChipWidth) ?? 12,
  );
}

const holds = (day: Day, at: number): boolean => day.startAt <= at && at < day.endAt;

/** The days or hours across the top of the grid. */
export function AxisHead({
  period,
  metrics,
  onDay,
}: AxisProps & { onDay: (date: string) => void }): ReactNode {
  const t = useText();
  const now = useNow(MINUTE);
  const clockChange = (day: Day): string | undefined =>
    hoursIn(day) === 24 ? undefined : t("clockChange", { hours: hoursIn(day) });
  const zones = new Set(
    [period.startAt, period.endAt - 1].map((at) => zoneAbbreviation(period.zone, at)),
  );
  const corner =
    period.span === "day" ? [formatDay(period.from), clockChange(period.days[0]!)] : [];

  return (
    <View style={styles.head}>
      {metrics.nameWidth > 0 && (
        <Text
          size="caption"
          weight="semibold"
          tone="muted"
          style={[styles.corner, { width: metrics.nameWidth }]}
        >
          {dotted([...corner, [...zones].join(", ")])}
        </Text>
      )}
      <View style={[styles.axis, { width: metrics.width }]}>
        {period.span === "week"
          ? period.days.map((day) => (
              <Touchable key={day.date} onPress={() => onDay(day.date)} style={styles.day}>
                <Text
                  size="caption"
                  weight="semibold"
                  align="center"
                  tone={holds(day, now) ? "brand" : undefined}
                  maxFontSizeMultiplier={1.4}
                >
                  {metrics.nameWidth > 0
                    ? formatDay(day.date)
                    : formatDay(day.date).split(" ", 2).join("\n")}
                </Text>
                {clockChange(day) ? (
                  <Text size="caption" align="center" tone="warning">
                    {clockChange(day)}
                  </Text>
                ) : null}
              </Touchable>
            ))
          : marksOf({ period, metrics }).map(({ fraction, hour }) => (
              <Text
                key={fraction}
                size="caption"
                tone="muted"
                numeric
                style={[styles.hour, { left: fraction * metrics.width }]}
              >
                {formatClock(hour * 60)}
              </Text>
            ))}
      </View>
    </View>
  );
}

/** The upright lines behind the rows, with today or the present moment marked. */
export function AxisLines({ period, metrics }: AxisProps): ReactNode {
  const now = useNow(MINUTE);
  const xAt = (fraction: number): number => metrics.nameWidth + fraction * metrics.width;
  const today = period.days.findIndex((day) => holds(day, now));
  const isWeek = period.span === "week";
  const lines = isWeek
    ? period.days.map((_, index) => index / period.days.length)
    : marksOf({ period, metrics }).map((mark) => mark.fraction);
  return (
    <>
      {today >= 0 && isWeek && (
        <View
          style={[styles.upright, styles.today, { left: xAt(today / 7), width: metrics.width / 7 }]}
        />
      )}
      {lines.map((fraction) => (
        <View key={fraction} style={[styles.upright, { left: xAt(fraction) }]} />
      ))}
      {today >= 0 && !isWeek && (
        <View style={[styles.upright, styles.now, { left: xAt(fractionAt(period, now)) }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderColor: color.edge,
    backgroundColor: color.card,
  },
  corner: { flexShrink: 0, paddingLeft: space.md },
  axis: { flexDirection: "row", alignItems: "center", minHeight: size.target },
  day: {
    flex: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    paddingVertical: space.xs,
    outlineOffset: -2,
  },
  hour: { position: "absolute", paddingLeft: space.xs },
  upright: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: color.rule },
  today: { backgroundColor: tones.brand.wash },
  now: { width: 2, backgroundColor: color.focus },
});
