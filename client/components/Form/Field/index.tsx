import { clean, type Parser } from "@tjd/core/fields/parsed";
import { parseLine, parseNote } from "@tjd/core/fields/text";
import type { ReactNode } from "react";
import type { FieldPath, FieldPathValue, FieldValues } from "react-hook-form";
import type { Binding, Unbound } from "@/components/Form/binding";
import { useParsedText, type Reading } from "@/components/Form/use-parsed-text";
import TextInput, { type TextInputProps } from "@/components/Inputs/TextInput";
import type { TextKind } from "@/components/Inputs/TextInput/kinds";

type FieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Binding<
  Values,
  Name
> &
  Unbound<TextInputProps> &
  Partial<Reading<FieldPathValue<Values, Name>>>;

const PLAIN_PARSERS: Partial<Record<TextKind, Parser<string>>> = {
  multiline: parseNote,
  password: clean,
  newPassword: clean,
};

export default function Field<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  parse,
  format,
  ...input
}: FieldProps<Values, Name>): ReactNode {
  const plain = (PLAIN_PARSERS[input.kind ?? "text"] ?? parseLine) as NonNullable<typeof parse>;
  const text = useParsedText(
    { control, name, validate },
    { optional: input.optional, parse: parse ?? plain, format },
  );
  return <TextInput {...input} {...text} />;
}
