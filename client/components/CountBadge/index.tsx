import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Box from "@/components/Box";
import Text from "@/components/Text";
import { color, radius, space } from "@/constants/theme";

const MOST_SHOWN = 99;

export default function CountBadge({
  count,
  style,
}: {
  count?: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  if (!count) return null;
  return (
    <Box style={[styles.badge, style]}>
      <Text size="micro" tone="onDark" maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 16,
    minHeight: 16,
    paddingHorizontal: space.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: color.dangerFill,
  },
});
