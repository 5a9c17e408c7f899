import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Logo from "@/components/Logo";
import { color, space } from "@/constants/theme";
import { useText } from "@/locales/en/shell";

export default function Opening(): ReactElement {
  const t = useText();
  return (
    <View style={styles.page}>
      <Logo />
      <ActivityIndicator color={color.focus} aria-label={t("opening")} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxl,
    backgroundColor: color.page,
  },
});
