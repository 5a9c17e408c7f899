import { parseDate } from "@tjd/core/fields/dates";
import type { ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import type { Binding, Unbound } from "@/components/Form/binding";
import { useParsedText } from "@/components/Form/use-parsed-text";
import DateTextInput from "@/components/Inputs/DateInput/date-text-input";
import { dayFirst } from "@/components/Inputs/DateInput/day-first";
import type { InputProps } from "@/components/Inputs/parts/props";

export default function DateField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  ...input
}: Binding<Values, Name> & Unbound<InputProps>): ReactNode {
  const text = useParsedText(
    { control, name, validate },
    { optional: input.optional, parse: parseDate, format: dayFirst },
  );
  return <DateTextInput {...input} {...text} />;
}
