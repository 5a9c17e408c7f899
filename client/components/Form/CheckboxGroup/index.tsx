import type { ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { useBinding, type Binding, type Unbound } from "@/components/Form/binding";
import Grid from "@/components/Grid";
import CheckboxInput from "@/components/Inputs/CheckboxInput";
import Group from "@/components/Inputs/parts/group";
import type { ChoiceProps, OptionValue } from "@/components/Inputs/parts/props";
import { t } from "@/locales/en/kit";

export default function CheckboxGroup<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  validate,
  options,
  minWidth = Infinity,
  ...group
}: Binding<Values, Name> &
  Unbound<ChoiceProps<OptionValue>> & {
    /** Puts as many across as fit at this width. Default: one. */
    minWidth?: number;
  }): ReactNode {
  const { value, onChange, error, focusRef } = useBinding({ control, name, validate }, (values) =>
    group.optional || values?.length ? undefined : t("field.chooseSome"),
  );
  const ticked: OptionValue[] = value ?? [];
  return (
    <Group {...group} role="group" error={error}>
      <Grid minWidth={minWidth} gap="none">
        {options.map((option, index) => (
          <CheckboxInput
            key={String(option.value)}
            label={option.label}
            hint={option.hint}
            disabled={group.disabled}
            focusRef={index === 0 ? focusRef : undefined}
            value={ticked.includes(option.value)}
            onChange={(on) =>
              onChange(
                on ? [...ticked, option.value] : ticked.filter((other) => other !== option.value),
              )
            }
          />
        ))}
      </Grid>
    </Group>
  );
}
