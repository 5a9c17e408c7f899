import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { color } from "@/constants/theme";

export default function Divider({ label }: { label?: string }): ReactNode {
  if (!label) return <View style={styles.rule} />;
  return (
    <Row gap="md">
      <View style={[styles.rule, styles.half]} />
      <Text tone="muted">{label}</Text>
      <View style={[styles.rule, styles.half]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  rule: { height: 1, backgroundColor: color.rule },
  half: { flex: 1 },
});
