import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import Text from "@/components/Text";
import { color, maxWidth, radius, shadow, size, space, tones } from "@/constants/theme";
import { useText } from "@/locales/en/kit";
import type { ToastMessage } from "@/stores/toast";

const LOOKS = {
  success: { fill: tones.success.mark, ink: "onDark", icon: "check-circle" },
  info: { fill: color.ink, ink: "onDark", icon: "info" },
  warning: { fill: color.warningFill, ink: undefined, icon: "warning" },
  error: { fill: color.dangerFill, ink: "onDark", icon: "error" },
} as const;

export default function ToastBody({
  tone,
  text,
  onClose,
}: ToastMessage & { onClose: () => void }): ReactNode {
  const t = useText();
  const { fill, ink, icon } = LOOKS[tone];
  return (
    <Box style={[styles.toast, { backgroundColor: fill }]}>
      <Icon name={icon} size={size.smallIcon} tone={ink} />
      <Text weight="bold" tone={ink} grow style={styles.text}>
        {text}
      </Text>
      <IconButton icon="close" label={t("dismiss")} tone={ink} onPress={onClose} />
    </Box>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    width: "90%",
    maxWidth: maxWidth.narrow,
    paddingLeft: space.md,
    borderRadius: radius.button,
    boxShadow: shadow.lifted,
  },
  text: { paddingVertical: space.md },
});
