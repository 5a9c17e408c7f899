import type { CalendarDate } from "@tjd/core/time/calendar";
import { useState, type ReactNode } from "react";
import IconButton from "@/components/IconButton";
import Sheet from "@/components/Sheet";
import { useText } from "@/locales/en/kit";
import Calendar from ".";
import type { DayPickerProps } from "./calendars";

interface CalendarButtonProps extends DayPickerProps {
  title: string;
  disabled?: boolean;
  outlined?: boolean;
}

export default function CalendarButton({
  title,
  value,
  onChange,
  ...button
}: CalendarButtonProps): ReactNode {
  const t = useText();
  const [open, setOpen] = useState(false);
  const pick = (date: CalendarDate): void => {
    setOpen(false);
    onChange(date);
  };
  return (
    <>
      <IconButton
        {...button}
        icon="calendar-month"
        label={t("field.openCalendar")}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <Calendar value={value} onChange={pick} />
      </Sheet>
    </>
  );
}
