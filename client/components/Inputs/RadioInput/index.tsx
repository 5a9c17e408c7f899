import type { ReactNode } from "react";
import Icon from "@/components/Icon";
import Group from "@/components/Inputs/parts/group";
import OptionRow from "@/components/Inputs/parts/option-row";
import type { ChoiceProps, OptionValue } from "@/components/Inputs/parts/props";

export interface RadioInputProps<Value extends OptionValue> extends ChoiceProps<Value> {
  hideLabel?: boolean;
}

export default function RadioInput<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...group
}: RadioInputProps<Value>): ReactNode {
  return (
    <Group {...group} role="radiogroup">
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <OptionRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            hint={option.hint}
            checked={chosen}
            disabled={group.disabled}
            focusRef={index === 0 ? group.focusRef : undefined}
            onPress={() => onChange(option.value)}
            mark={
              chosen ? (
                <Icon name="radio-button-checked" />
              ) : (
                <Icon name="radio-button-unchecked" tone="muted" />
              )
            }
          />
        );
      })}
    </Group>
  );
}
