import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { color } from "@/constants/theme";

export default function Divider({ label }: { label?: string }): ReactNode {
  if (!label) return <Box style={styles.rule} />;
  return (
    <Row gap="md">
      <Box style={[styles.rule, styles.half]} />
      <Text tone="muted">{label}</Text>
      <Box style={[styles.rule, styles.half]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: color.rule },
  half: { flex: 1 },
});
