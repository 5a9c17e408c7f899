import type { CalendarDate } from "@tjd/core/time/calendar";
import { formatDate } from "@tjd/core/time/format";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import type { CalendarProps } from "react-native-calendars";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius, size } from "@/constants/theme";
import MonthHeader from "./month-header";

export interface MonthProps {
  value?: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

const MONDAY = 1;

const theme: CalendarProps["theme"] = { weekVerticalMargin: 0 };

const Day: CalendarProps["dayComponent"] = ({ date, state, marking, onPress }) => {
  if (!date) return null;
  const chosen = Boolean(marking?.selected);
  return (
    <Touchable
      aria-label={formatDate(date.dateString)}
      feedback={chosen ? "fade" : "wash"}
      onPress={() => onPress?.(date)}
      style={[styles.day, state === "today" && styles.today, chosen && styles.chosen]}
    >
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
};

export default function Month({ value, onChange }: MonthProps): ReactNode {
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
  today: { borderWidth: 1, borderColor: color.focus },
  chosen: { borderWidth: 0, backgroundColor: color.ink },
});
