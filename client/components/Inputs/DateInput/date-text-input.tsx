import { parseDate } from "@tjd/core/fields/dates";
import type { ReactNode } from "react";
import CalendarButton from "@/components/Calendar/calendar-button";
import TextInput, { type TextInputProps } from "@/components/Inputs/TextInput";
import { useText } from "@/locales/en/kit";
import { dayFirst } from "./day-first";

/** A date as text, which the calendar beside it can fill in. */
export default function DateTextInput(input: TextInputProps): ReactNode {
  const t = useText();
  const parsed = parseDate(input.value);
  return (
    <TextInput
      kind="figures"
      placeholder={t("field.datePattern")}
      {...input}
      right={
        <CalendarButton
          title={input.label}
          value={parsed.ok ? parsed.value : null}
          disabled={input.disabled}
          onChange={(date) => input.onChange(dayFirst(date))}
        />
      }
    />
  );
}
