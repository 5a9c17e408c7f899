import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from "react-hook-form";
import type { InputProps } from "@/components/Inputs/parts/props";
import { t } from "@/locales/en/kit";

export interface Binding<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  /** A further rule, asked once the field's own have passed. It returns the problem, if any. */
  validate?: (value: FieldPathValue<Values, Name>, values: Values) => string | undefined | null;
}

/** An input's props, less those that the form supplies. */
export type Unbound<Props> = Omit<Props, "value" | "onChange" | "onBlur" | "error" | "focusRef">;

interface Bound<Value> extends Pick<InputProps, "error" | "focusRef"> {
  value: Value;
  onChange: (value: unknown) => void;
}

export const isEmpty = (value: unknown): boolean =>
  value === undefined || value === null || (typeof value === "string" && value.trim() === "");

/** Ties an input to a form's field. `check` is the rule that every field of this kind has. */
export function useBinding<Values extends FieldValues, Name extends FieldPath<Values>>(
  { control, name, validate }: Binding<Values, Name>,
  check: (value: FieldPathValue<Values, Name>) => string | undefined,
): Bound<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (value, values) => check(value) ?? validate?.(value, values) ?? true },
  });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    focusRef: field.ref,
  };
}

export function needsChoice({
  optional,
}: Pick<InputProps, "optional">): (value: unknown) => string | undefined {
  return (value) => (!optional && isEmpty(value) ? t("field.chooseOne") : undefined);
}
