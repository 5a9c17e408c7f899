import { formatNumber } from "@tjd/core/fields/numbers";
import type { Parser } from "@tjd/core/fields/parsed";
import { useState } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import type { TextInputProps } from "@/components/Inputs/TextInput";
import { t } from "@/locales/en/kit";
import { isEmpty, useBinding, type Binding } from "./binding";

export interface Reading<Value> {
  optional?: boolean;
  parse: Parser<Value>;
  format?: (value: NonNullable<Value>) => string;
}

const plainly = (value: unknown): string =>
  typeof value === "number" ? formatNumber(value) : String(value);

/**
 * The form holds the parsed value, so that a submit handler gets clean data. Text that does not
 * parse is held as typed, which keeps it in drafts and stops the submit.
 */
export function useParsedText<Values extends FieldValues, Name extends FieldPath<Values>, Value>(
  binding: Binding<Values, Name>,
  { optional, parse, format = plainly }: Reading<Value>,
): Pick<TextInputProps, "value" | "onChange" | "onBlur" | "error" | "focusRef"> {
  const problemOf = (value: unknown): string | undefined => {
    if (isEmpty(value)) return optional ? undefined : t("field.required");
    const parsed = typeof value === "string" ? parse(value) : undefined;
    return parsed?.ok === false ? parsed.problem : undefined;
  };
  const bound = useBinding(binding, problemOf);
  const [typed, setTyped] = useState<{ text: string; held: string }>();

  const shown = (): string => {
    if (typed && typed.held === JSON.stringify(bound.value)) return typed.text;
    if (isEmpty(bound.value)) return "";
    return problemOf(bound.value) ? bound.value : format(bound.value);
  };
  const onChange = (text: string): void => {
    const parsed = parse(text);
    const value = parsed.ok ? parsed.value : optional && isEmpty(text) ? null : text;
    setTyped({ text, held: JSON.stringify(value) });
    bound.onChange(value);
  };
  return { ...bound, value: shown(), onChange, onBlur: () => setTyped(undefined) };
}
