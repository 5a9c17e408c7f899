import type { ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { needsChoice, useBinding, type Binding, type Unbound } from "@/components/Form/binding";
import type { OptionValue } from "@/components/Inputs/parts/props";
import RadioInput, { type RadioInputProps } from "@/components/Inputs/RadioInput";

export default function RadioGroup<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  ...input
}: Binding<Values, Name> & Unbound<RadioInputProps<OptionValue>>): ReactNode {
  return <RadioInput {...input} {...useBinding({ control, name, validate }, needsChoice(input))} />;
}
