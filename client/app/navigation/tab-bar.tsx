import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Box from "@/components/Box";
import { color, size, space } from "@/constants/theme";
import { useLayout } from "@/hooks/layout/use-layout";
import { useText } from "@/locales/en/shell";
import { useMenu } from "./menu";
import MenuLink from "./menu-link";

export default function TabBar({ activeName }: { activeName?: string }): ReactNode {
  const t = useText();
  const { tabs } = useMenu();
  const { bottom } = useSafeAreaInsets();
  if (useLayout().isWide) return null;
  return (
    <Box role="navigation" aria-label={t("menu")} style={[styles.bar, { marginBottom: bottom }]}>
      {tabs.map((item) => (
        <MenuLink key={item.name} item={item} shape="block" isActive={item.name === activeName} />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
    minHeight: size.tabBar,
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.page,
  },
});
