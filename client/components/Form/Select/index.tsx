import type { ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { needsChoice, useBinding, type Binding, type Unbound } from "@/components/Form/binding";
import type { OptionValue } from "@/components/Inputs/parts/props";
import SelectInput from "@/components/Inputs/SelectInput";
import type { SelectInputProps } from "@/components/Inputs/SelectInput/props";

export default function Select<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  ...input
}: Binding<Values, Name> & Unbound<SelectInputProps<OptionValue>>): ReactNode {
  const bound = useBinding({ control, name, validate }, needsChoice(input));
  return (
    <SelectInput
      {...input}
      {...bound}
      onClear={input.optional ? () => bound.onChange(null) : undefined}
    />
  );
}
