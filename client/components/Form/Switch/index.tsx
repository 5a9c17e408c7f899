import type { ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { useBinding, type Binding, type Unbound } from "@/components/Form/binding";
import type { InputProps } from "@/components/Inputs/parts/props";
import SwitchInput from "@/components/Inputs/SwitchInput";

export default function Switch<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  ...input
}: Binding<Values, Name> & Unbound<InputProps>): ReactNode {
  return <SwitchInput {...input} {...useBinding({ control, name, validate }, () => undefined)} />;
}
