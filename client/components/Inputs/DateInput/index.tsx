import { parseDate } from "@tjd/core/fields/dates";
import type { CalendarDate } from "@tjd/core/time/calendar";
import { useState, type ReactNode } from "react";
import type { InputProps } from "@/components/Inputs/parts/props";
import DateTextInput from "./date-text-input";
import { dayFirst } from "./day-first";

interface DateInputProps extends InputProps {
  value: CalendarDate | null | undefined;
  /** Called only with a whole date, or with null when the field is emptied. */
  onChange: (date: CalendarDate | null) => void;
}

export default function DateInput({ value = null, onChange, ...input }: DateInputProps): ReactNode {
  const [typed, setTyped] = useState<{ text: string; value: CalendarDate | null }>();
  const [problem, setProblem] = useState<string>();
  const text = typed?.value === value ? typed.text : dayFirst(value ?? "");

  const type = (next: string): void => {
    const parsed = parseDate(next);
    const date = parsed.ok ? parsed.value : next.trim() === "" ? null : value;
    setTyped({ text: next, value: date });
    setProblem(undefined);
    if (date !== value) onChange(date);
  };
  const check = (): void => {
    const parsed = parseDate(text);
    if (!parsed.ok && text.trim() !== "") setProblem(parsed.problem);
  };
  return (
    <DateTextInput
      {...input}
      error={problem ?? input.error}
      value={text}
      onChange={type}
      onBlur={check}
    />
  );
}
