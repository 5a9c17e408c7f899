import type { DiaryDay } from "@tjd/core/fatigue/diary";
import type { CalendarDate } from "@tjd/core/time/calendar";
import { formatDay, formatDuration } from "@tjd/core/time/format";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius, space, tones } from "@/constants/theme";
import { useText } from "@/locales/en/fatigue";
import Lanes, { HOUR_MARKS, MARK_COLOR, type Marks } from "./lanes";

interface ChartProps {
  days: DiaryDay[];
  marks: Marks;
  selected: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

function Legend(): ReactNode {
  const t = useText();
  const keys = [
    ...(["work", "rest", "pause", "unknown"] as const).map((kind) => ({
      label: t(`diary.kind.${kind}`),
      fill: MARK_COLOR[kind],
    })),
    { label: t("diary.breachPeriod"), fill: tones.danger.fill },
    { label: t("diary.amended"), fill: MARK_COLOR.amended },
  ];
  return (
    <Row gap="md" wrap style={styles.legend}>
      {keys.map(({ label, fill }) => (
        <Row key={label} gap="xs">
          <Box style={[styles.swatch, { backgroundColor: fill }]} />
          <Text size="caption" tone="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export default function Chart({ days, marks, selected, onSelect }: ChartProps): ReactNode {
  const t = useText();
  return (
    <Stack gap="none">
      <Box aria-hidden style={styles.hours}>
        {HOUR_MARKS.map((hour) => (
          <Text key={hour} size="caption" tone="muted" align="center" numeric style={styles.hour}>
            {String(hour).padStart(2, "0")}
          </Text>
        ))}
      </Box>
      {days.map((day) => {
        const totals = { work: formatDuration(day.workMin), rest: formatDuration(day.restMin) };
        const isUnknown = day.parts.every(({ kind }) => kind === "unknown");
        const summary = isUnknown ? t("diary.kind.unknown") : t("diary.totals", totals);
        return (
          <Touchable
            key={day.date}
            aria-label={`${formatDay(day.date)}: ${summary}`}
            aria-expanded={day.date === selected}
            onPress={() => onSelect(day.date)}
            style={[styles.day, day.date === selected && styles.selected]}
          >
            <Row justify="between" wrap>
              <Text size="caption" weight="semibold">
                {formatDay(day.date)}
              </Text>
              <Text size="caption" tone="muted" numeric>
                {summary}
              </Text>
            </Row>
            <Lanes day={day} marks={marks} />
          </Touchable>
        );
      })}
      <Legend />
    </Stack>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: "row", justifyContent: "center", paddingHorizontal: space.sm + 2 },
  hour: { width: `${100 / (HOUR_MARKS.length + 1)}%` },
  day: {
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs + 2,
    borderWidth: 1,
    borderColor: color.clear,
    borderRadius: radius.card,
  },
  selected: { borderColor: color.ink },
  legend: { padding: space.sm },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
