import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { radius, size, space } from "@/constants/theme";
import Message from "./message";
import type { InputProps } from "./props";

interface OptionRowProps extends InputProps {
  role: "checkbox" | "radio" | "switch";
  checked: boolean;
  onPress: () => void;
  /** The tick, dot or switch. The whole row is the control. */
  mark: ReactNode;
}

export default function OptionRow({
  role,
  label,
  hint,
  error,
  checked,
  disabled,
  accessibilityLabel,
  focusRef,
  onPress,
  mark,
}: OptionRowProps): ReactNode {
  return (
    <Box>
      <Touchable
        ref={focusRef}
        role={role}
        aria-checked={checked}
        aria-label={accessibilityLabel ?? label}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={onPress}
        style={[styles.row, role === "switch" && styles.markAtRight]}
      >
        <Box aria-hidden style={[styles.mark, disabled && styles.faded]}>
          {mark}
        </Box>
        <Stack gap="none" grow>
          <Text size="lead" tone={disabled ? "muted" : undefined}>
            {label}
          </Text>
          {hint ? <Text tone="muted">{hint}</Text> : null}
        </Stack>
      </Touchable>
      <Message error={error} />
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.button,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.input,
  },
  markAtRight: { flexDirection: "row-reverse" },
  mark: { pointerEvents: "none" },
  faded: { opacity: 0.4 },
});
