import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import type { Action } from "@/components/Button";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { size, space, tones, type Tone } from "@/constants/theme";
import { dotted } from "@/utils/dotted";

interface StripProps {
  tone: Tone;
  icon?: IconName;
  parts: (string | undefined)[];
  action?: Action;
}

export default function Strip({ tone, icon, parts, action }: StripProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} size={size.tinyIcon} tone={tone} />}
      <Text size="caption" weight="semibold" tone={tone} align="center">
        {dotted(parts)}
      </Text>
      {action && (
        <Text size="caption" weight="bold" tone={tone} style={styles.link}>
          {action.label}
        </Text>
      )}
    </>
  );
  return (
    <Box role="status" style={{ backgroundColor: tones[tone].fill }}>
      {action ? (
        <Touchable
          feedback="fade"
          onPress={() => action.onPress()}
          style={[styles.strip, styles.pressable]}
        >
          {content}
        </Touchable>
      ) : (
        <Box style={styles.strip}>{content}</Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  pressable: { minHeight: size.target },
  link: { flexShrink: 0, textDecorationLine: "underline" },
});
