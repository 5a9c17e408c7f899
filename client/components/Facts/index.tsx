import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Cell, { isBlank } from "@/components/Cell";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { space } from "@/constants/theme";
import { useTextScale } from "@/device/display/text-scale";

const LARGEST_SIDE_BY_SIDE = 1.4;

export interface Fact {
  label: string;
  value: ReactNode;
}

export default function Facts({ items }: { items: Fact[] }): ReactNode {
  const inLine = useTextScale() <= LARGEST_SIDE_BY_SIDE;
  return (
    <Stack gap="sm">
      {items
        .filter(({ value }) => !isBlank(value))
        .map(({ label, value }, index) => (
          <Box key={index} style={inLine && styles.fact}>
            {label ? (
              <Text tone="muted" style={inLine && styles.label}>
                {label}
              </Text>
            ) : null}
            <Box style={inLine && styles.value}>
              <Cell weight="medium">{value}</Cell>
            </Box>
          </Box>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", alignItems: "baseline", gap: space.md },
  label: { width: "36%", maxWidth: 180 },
  value: { flex: 1 },
});
