import { useId, useState, type CSSProperties, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Icon from "@/components/Icon";
import Frame, { UNDER_LABEL } from "@/components/Inputs/parts/frame";
import type { OptionValue } from "@/components/Inputs/parts/props";
import { color, size, space } from "@/constants/theme";
import { typeScale } from "@/constants/typography";
import { useText } from "@/locales/en/kit";
import type { SelectInputProps } from "./props";

// The browser's own picker: the dropdown library has no list roles and ignores the arrow keys.
export default function SelectInput<Value extends OptionValue>({
  options,
  value,
  onChange,
  onClear,
  placeholder,
  focusRef,
  ...frame
}: SelectInputProps<Value>): ReactNode {
  const t = useText();
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const chosen = options.find((option) => option.value === value);

  const choose = (text: string): void => {
    const option = options.find((candidate) => String(candidate.value) === text);
    if (option) onChange(option.value);
    else onClear?.();
  };
  const arrow = (
    <Box style={styles.arrow}>
      <Icon name="expand-more" />
    </Box>
  );
  return (
    <Frame {...frame} focused={focused} messageId={messageId} right={arrow}>
      <select
        ref={focusRef}
        aria-label={frame.accessibilityLabel ?? frame.label}
        aria-invalid={Boolean(frame.error)}
        aria-describedby={frame.error || frame.hint ? messageId : undefined}
        disabled={frame.disabled}
        value={chosen ? String(chosen.value) : ""}
        onChange={(event) => choose(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...select, color: chosen ? color.ink : color.placeholder }}
      >
        {(!chosen || onClear) && !options.some((option) => option.value === "") && (
          <option value="" disabled={!onClear}>
            {placeholder ?? t(onClear ? "field.none" : "field.choose")}
          </option>
        )}
        {options.map((option) => (
          <option
            key={String(option.value)}
            value={String(option.value)}
            style={{ color: color.ink }}
          >
            {option.label}
          </option>
        ))}
      </select>
    </Frame>
  );
}

const select: CSSProperties = {
  ...(typeScale.lead as CSSProperties),
  ...UNDER_LABEL,
  position: "relative",
  width: "100%",
  paddingRight: size.target,
  appearance: "none",
  border: 0,
  outline: 0,
  background: "none",
  textOverflow: "ellipsis",
  cursor: "pointer",
};

const styles = StyleSheet.create({
  arrow: { position: "absolute", right: space.md, pointerEvents: "none" },
});
