import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import Icon from "@/components/Icon";
import Frame, { UNDER_LABEL } from "@/components/Inputs/parts/frame";
import type { OptionValue } from "@/components/Inputs/parts/props";
import { color, radius } from "@/constants/theme";
import { typeScale } from "@/constants/typography";
import { useText } from "@/locales/en/kit";
import type { SelectInputProps } from "./props";

const MOST_WITHOUT_SEARCH = 12;

export default function SelectInput<Value extends OptionValue>({
  options,
  value,
  onChange,
  onClear,
  placeholder,
  ...frame
}: SelectInputProps<Value>): ReactNode {
  const t = useText();
  const [focused, setFocused] = useState(false);
  const emptyLabel = placeholder ?? t(onClear ? "field.none" : "field.choose");
  const items: { value: Value | null; label: string }[] = onClear
    ? [{ value: null, label: emptyLabel }, ...options]
    : [...options];
  return (
    <Frame {...frame} focused={focused}>
      <Dropdown
        accessibilityLabel={frame.accessibilityLabel ?? frame.label}
        data={items}
        labelField="label"
        valueField="value"
        value={options.find((option) => option.value === value) ?? null}
        onChange={(item: (typeof items)[number]) =>
          item.value === null ? onClear?.() : onChange(item.value)
        }
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        disable={frame.disabled}
        placeholder={emptyLabel}
        search={options.length > MOST_WITHOUT_SEARCH}
        searchPlaceholder={t("field.search")}
        searchPlaceholderTextColor={color.placeholder}
        autoScroll={false}
        activeColor={color.wash}
        renderRightIcon={() => <Icon name="expand-more" />}
        style={UNDER_LABEL}
        containerStyle={styles.list}
        placeholderStyle={[styles.text, styles.placeholder]}
        selectedTextStyle={styles.text}
        itemTextStyle={styles.text}
        inputSearchStyle={styles.text}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radius.input, overflow: "hidden" },
  text: { ...typeScale.lead, color: color.ink },
  placeholder: { color: color.placeholder },
});
