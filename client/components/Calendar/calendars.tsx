import type { CalendarDate } from "@tjd/core/time/calendar";
import { formatDate, formatDay } from "@tjd/core/time/format";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import type { CalendarProps } from "react-native-calendars";
import Week from "react-native-calendars/src/expandableCalendar/week";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius, size } from "@/constants/theme";
import MonthHeader from "./month-header";

export interface DayPickerProps {
  value?: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

const MONDAY = 1;

const theme: CalendarProps["theme"] = { weekVerticalMargin: 0 };

type DayProps = ComponentProps<NonNullable<CalendarProps["dayComponent"]>>;

function Day({ date, state, marking, onPress, named }: DayProps & { named?: boolean }): ReactNode {
  if (!date) return null;
  const chosen = Boolean(marking?.selected);
  return (
    <Touchable
      aria-label={formatDate(date.dateString)}
      feedback={chosen ? "fade" : "wash"}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        state === "today" && styles.today,
        named && styles.named,
        chosen && styles.chosen,
      ]}
    >
      {named && (
        <Text size="caption" tone={chosen ? "onDark" : "muted"} lines={1}>
          {formatDay(date.dateString).split(" ")[0]}
        </Text>
      )}
      <Text
        size="lead"
        weight={chosen ? "bold" : "regular"}
        tone={chosen ? "onDark" : undefined}
        maxFontSizeMultiplier={1.5}
        numeric
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

const NamedDay = (props: DayProps): ReactNode => <Day {...props} named />;

export function Month({ value, onChange }: DayPickerProps): ReactNode {
  return (
    <Calendar
      initialDate={value ?? undefined}
      markedDates={value ? { [value]: { selected: true } } : undefined}
      onDayPress={({ dateString }) => onChange(dateString)}
      firstDay={MONDAY}
      hideExtraDays
      dayComponent={Day}
      customHeader={MonthHeader}
      theme={theme}
      style={styles.month}
    />
  );
}

export function WeekStrip({ value, onChange }: DayPickerProps): ReactNode {
  return (
    <Week
      current={value ?? undefined}
      markedDates={value ? { [value]: { selected: true } } : undefined}
      onDayPress={({ dateString }) => onChange(dateString)}
      firstDay={MONDAY}
      dayComponent={NamedDay}
      style={styles.week}
    />
  );
}

const styles = StyleSheet.create({
  // Six weeks' height, so that the arrows stay put from month to month.
  month: { minHeight: 340, paddingLeft: 0, paddingRight: 0 },
  day: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: 0, paddingRight: 0 },
  named: { height: "auto", minHeight: size.target, borderRadius: radius.button },
  today: { borderWidth: 1, borderColor: color.focus },
  chosen: { borderWidth: 0, backgroundColor: color.ink },
});
