import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { color, radius, size, space } from "@/constants/theme";
import { useText } from "@/locales/en/kit";
import Message from "./message";
import type { InputProps } from "./props";

const LABEL_ROOM = 23;

/** Stretches a one-line control up under the label, so that the whole frame takes a tap. */
export const UNDER_LABEL = {
  marginTop: -LABEL_ROOM,
  paddingTop: LABEL_ROOM,
  paddingBottom: space.sm,
  paddingLeft: space.md,
  paddingRight: space.md,
} as const;

interface FrameProps extends InputProps {
  focused: boolean;
  messageId?: string;
  hideLabel?: boolean;
  hideMessage?: boolean;
  left?: ReactNode;
  right?: ReactNode;
  children: ReactNode;
}

/** The outline that text fields and pickers share, with the label inside it. */
export default function Frame({
  label,
  hint,
  error,
  optional,
  disabled,
  focused,
  messageId,
  hideLabel,
  hideMessage,
  left,
  right,
  children,
}: FrameProps): ReactNode {
  const t = useText();
  return (
    <Stack gap="xs">
      <Box
        style={[
          styles.frame,
          disabled && styles.disabled,
          Boolean(error) && styles.wrong,
          focused && styles.focused,
        ]}
      >
        {left}
        <Box style={styles.control}>
          {!hideLabel && (
            <Text
              aria-hidden
              size="caption"
              weight="medium"
              tone={error ? "danger" : focused ? "brand" : "muted"}
              style={styles.label}
            >
              {optional ? t("field.optional", { label }) : label}
            </Text>
          )}
          {children}
        </Box>
        {right}
      </Box>
      {!hideMessage && <Message id={messageId} hint={hint} error={error} />}
    </Stack>
  );
}

// The second pixel of a strong edge is a shadow, so that nothing moves when it appears.
const strongEdge = (edge: string) => ({ borderColor: edge, boxShadow: `0 0 0 1px ${edge}` });

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.button,
    borderWidth: 1,
    borderColor: color.controlEdge,
    borderRadius: radius.input,
    backgroundColor: color.page,
  },
  focused: strongEdge(color.focus),
  wrong: strongEdge(color.error),
  disabled: { borderColor: color.edge, backgroundColor: color.card },
  control: { flex: 1 },
  label: { paddingTop: 7, paddingHorizontal: space.md, pointerEvents: "none" },
});
