import { getFocusedRouteNameFromRoute, type NavigationState } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import Divider from "@/components/Divider";
import Logo from "@/components/Logo";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { color, size, space } from "@/constants/theme";
import { useLayout } from "@/hooks/use-layout";
import { useText } from "@/locales/en/shell";
import { useUser } from "@/stores/session";
import { useFirm } from "@/stores/workset";
import AreaSwitch from "./area-switch";
import { useMenu, type MenuItem } from "./menu";
import MenuLink from "./menu-link";

/** The topmost open screen that the menu lists, or else the tab beneath. */
function activeIn(state: NavigationState, items: MenuItem[]): string | undefined {
  const open = state.routes.map((route) => getFocusedRouteNameFromRoute(route) ?? route.name);
  return open.findLast((name) => items.some((item) => item.name === name)) ?? items[0]?.name;
}

function Identity(): ReactElement {
  const firmName = useFirm((firm) => firm.organisation.name);
  return (
    <Stack gap="none" grow>
      <Text weight="bold" lines={1}>
        {firmName}
      </Text>
      <Text size="caption" tone="muted" lines={1}>
        {useUser().name}
      </Text>
    </Stack>
  );
}

function SideMenu({
  state,
  isSidebar,
}: {
  state: NavigationState;
  isSidebar: boolean;
}): ReactElement {
  const t = useText();
  const menu = useMenu();
  const tiles = isSidebar ? menu.tiles : [];
  const active = activeIn(state, [...menu.tabs, ...tiles]);
  const link = (item: MenuItem) => (
    <MenuLink
      key={item.name}
      item={item}
      shape={isSidebar ? "row" : "block"}
      isActive={item.name === active}
    />
  );
  return (
    <SafeAreaView
      role="navigation"
      aria-label={t("menu")}
      edges={["top", "bottom", "left"]}
      style={styles.menu}
    >
      <View style={[styles.head, isSidebar && styles.sidebarHead]}>
        <Logo size={40} />
        {isSidebar && <Identity />}
      </View>
      <ScrollView contentContainerStyle={styles.links}>
        {isSidebar && <AreaSwitch />}
        <Stack gap={isSidebar ? "none" : "xs"}>{menu.tabs.map(link)}</Stack>
        {tiles.length > 0 && <Divider />}
        <Stack gap="none">{tiles.map(link)}</Stack>
      </ScrollView>
    </SafeAreaView>
  );
}

/** On a wide window the tab bar becomes a rail, and then a sidebar, beside every screen. */
export default function SideMenuLayout({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement {
  const { isWide, isDesktop } = useLayout();
  return (
    <View style={styles.window}>
      {isWide && <SideMenu state={state} isSidebar={isDesktop} />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: "row", backgroundColor: color.page },
  screens: { flex: 1, minWidth: 0 },
  menu: { borderRightWidth: 1, borderColor: color.rule, maxWidth: size.sidebar },
  head: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
    minHeight: size.wideHeader,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
  sidebarHead: { width: size.sidebar, paddingHorizontal: space.lg },
  links: { gap: space.sm, padding: space.sm },
});
