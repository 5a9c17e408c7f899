import type { ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { needsChoice, useBinding, type Binding, type Unbound } from "@/components/Form/binding";
import type { OptionValue } from "@/components/Inputs/parts/props";
import SegmentedInput, { type SegmentedInputProps } from "@/components/Inputs/SegmentedInput";

export default function Segmented<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  ...input
}: Binding<Values, Name> & Unbound<SegmentedInputProps<OptionValue>>): ReactNode {
  return (
    <SegmentedInput {...input} {...useBinding({ control, name, validate }, needsChoice(input))} />
  );
}
