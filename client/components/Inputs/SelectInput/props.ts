import type { ChoiceProps, OptionValue } from "@/components/Inputs/parts/props";

export interface SelectInputProps<Value extends OptionValue> extends ChoiceProps<Value> {
  placeholder?: string;
  /** Offers the placeholder as a choice that empties the field. */
  onClear?: () => void;
}
