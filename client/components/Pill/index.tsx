import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import { radius, space, tones, type Tone } from "@/constants/theme";
import { styleTable } from "@/utils/style-table";

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export default function Pill({ label, tone = "neutral", icon }: PillProps): ReactNode {
  return (
    // The outer row keeps the pill to its label's width, in a column as in a row.
    <Box style={styles.holder}>
      <Box style={[styles.pill, fills[tone]]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text size="caption" weight="semibold" tone={tone}>
          {label}
        </Text>
      </Box>
    </Box>
  );
}

const fills = styleTable(tones, ({ fill }) => ({ backgroundColor: fill }));
const styles = StyleSheet.create({
  holder: { flexDirection: "row", maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.button,
  },
});
