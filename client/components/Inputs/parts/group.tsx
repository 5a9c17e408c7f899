import type { ReactNode } from "react";
import { type StyleProp, type ViewStyle } from "react-native";
import Box from "@/components/Box";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useText } from "@/locales/en/kit";
import Message from "./message";
import type { InputProps } from "./props";

interface GroupProps extends InputProps {
  role: "radiogroup" | "group";
  hideLabel?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Several controls under one label. */
export default function Group({
  role,
  label,
  hint,
  error,
  optional,
  hideLabel,
  accessibilityLabel,
  style,
  children,
}: GroupProps): ReactNode {
  const t = useText();
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text size="lead" weight="medium">
          {optional ? t("field.optional", { label }) : label}
        </Text>
      )}
      <Box role={role} aria-label={accessibilityLabel ?? label} style={style}>
        {children}
      </Box>
      <Message hint={hint} error={error} />
    </Stack>
  );
}
