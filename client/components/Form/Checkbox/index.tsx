import type { ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { useBinding, type Binding, type Unbound } from "@/components/Form/binding";
import CheckboxInput from "@/components/Inputs/CheckboxInput";
import type { InputProps } from "@/components/Inputs/parts/props";
import { t } from "@/locales/en/kit";

export default function Checkbox<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  mustTick,
  ...input
}: Binding<Values, Name> & Unbound<InputProps> & { mustTick?: boolean }): ReactNode {
  const bound = useBinding({ control, name, validate }, (ticked) =>
    mustTick && !ticked ? t("field.mustTick") : undefined,
  );
  return <CheckboxInput {...input} {...bound} />;
}
