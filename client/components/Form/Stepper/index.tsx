import { checkRange } from "@tjd/core/fields/numbers";
import type { ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { isEmpty, useBinding, type Binding, type Unbound } from "@/components/Form/binding";
import StepperInput, {
  STEPPER_MAX,
  type StepperInputProps,
} from "@/components/Inputs/StepperInput";
import { t } from "@/locales/en/kit";

export default function Stepper<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  ...input
}: Binding<Values, Name> & Unbound<StepperInputProps>): ReactNode {
  const bound = useBinding({ control, name, validate }, (value) => {
    if (isEmpty(value)) return input.optional ? undefined : t("field.required");
    const checked = checkRange(value, { min: input.min, max: input.max ?? STEPPER_MAX });
    return checked.ok ? undefined : checked.problem;
  });
  return <StepperInput {...input} {...bound} />;
}
