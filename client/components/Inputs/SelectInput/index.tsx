import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import Icon from "@/components/Icon";
import Frame, { UNDER_LABEL } from "@/components/Inputs/parts/frame";
import type { OptionValue } from "@/components/Inputs/parts/props";
import { color, radius } from "@/constants/theme";
import { typeScale } from "@/constants/typography";
import { useText } from "@/locales/en/kit";
import type { SelectInputProps } from "./props";

const MOST_WITHOUT_SEARCH = 12;

// Only the library's inner row takes a tap, so the padding goes on the text in it.
const { marginTop, paddingRight, ...padding } = UNDER_LABEL;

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
  const chosen = options.find((option) => option.value === value);
  const open = (): void => {
    Keyboard.dismiss();
    setFocused(true);
  };
  return (
    <Frame {...frame} focused={focused}>
      <Dropdown
        // The label hides the text inside it from a screen reader.
        accessibilityLabel={`${frame.accessibilityLabel ?? frame.label}, ${chosen?.label ?? emptyLabel}`}
        // Under its field, the list can get as little as 100 points of room.
        mode="modal"
        inverted={false}
        backgroundColor={color.scrim}
        data={items}
        labelField="label"
        valueField="value"
        value={chosen ?? null}
        onChange={(item: (typeof items)[number]) =>
          item.value === null ? onClear?.() : onChange(item.value)
        }
        onFocus={open}
        onBlur={() => setFocused(false)}
        disable={frame.disabled}
        placeholder={emptyLabel}
        search={options.length > MOST_WITHOUT_SEARCH}
        // Without a listener the library drops the search whenever the form draws again.
        onChangeText={() => undefined}
        searchPlaceholder={t("field.search")}
        searchPlaceholderTextColor={color.placeholder}
        autoScroll={false}
        activeColor={color.wash}
        renderRightIcon={() => <Icon name="expand-more" />}
        style={{ marginTop, paddingRight }}
        containerStyle={styles.list}
        placeholderStyle={[styles.text, padding, styles.placeholder]}
        selectedTextStyle={[styles.text, padding]}
        itemTextStyle={styles.text}
        inputSearchStyle={styles.text}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  list: { minWidth: 280, maxHeight: "60%", borderRadius: radius.input, overflow: "hidden" },
  text: { ...typeScale.lead, color: color.ink },
  placeholder: { color: color.placeholder },
});
