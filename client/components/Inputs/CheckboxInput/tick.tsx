import { Checkbox } from "expo-checkbox";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { color, size } from "@/constants/theme";

export default function Tick({ checked }: { checked: boolean }): ReactNode {
  return (
    <Checkbox value={checked} color={checked ? color.ink : color.controlEdge} style={styles.box} />
  );
}

const styles = StyleSheet.create({
  box: { width: size.smallIcon, height: size.smallIcon, margin: 2, borderRadius: 4 },
});
