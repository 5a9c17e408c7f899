import { getFocusedRouteNameFromRoute, type NavigationState } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import Box from "@/components/Box";
import Divider from "@/components/Divider";
import Logo from "@/components/Logo";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { color, size, space } from "@/constants/theme";
import { useLayout } from "@/hooks/layout/use-layout";
import { useText } from "@/locales/en/shell";
import { useUser } from "@/stores/session";
import { useFirm } from "@/stores/workset";
import AreaSwitch from "./area-switch";
import { useMenu, type MenuItem } from "./menu";
import MenuLink from "./menu-link";

/** The item for the topmost open screen that has one: its own, or that of the list it is linked under. */
function activeIn(state: NavigationState, items: MenuItem[]): string | undefined {
  const itemFor = (route: NavigationState["routes"][number]): MenuItem | undefined => {
    const name = getFocusedRouteNameFromRoute(route) ?? route.name;
    const list = /office\/[^/]+(?=\/)/.exec(route.path ?? "")?.[0];
    return items.find((item) => item.name === name || item.path === `/${list}`);
  };
  return (state.routes.map(itemFor).findLast(Boolean) ?? items[0])?.name;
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
  // A sidebar lists everything that More does.
  const tabs = isSidebar ? menu.tabs.slice(0, -1) : menu.tabs;
  const groups = isSidebar ? menu.groups : [];
  const current = activeIn(state, [...menu.tabs, ...menu.groups.flatMap(({ tiles }) => tiles)]);
  const isUnderMore = !isSidebar && !tabs.some(({ name }) => name === current);
  const active = isUnderMore ? tabs.at(-1)?.name : current;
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
      <Box style={[styles.head, isSidebar && styles.sidebarHead]}>
        <Logo size={40} />
        {isSidebar && <Identity />}
      </Box>
      <ScrollView contentContainerStyle={styles.links}>
        {isSidebar && <AreaSwitch />}
        <Stack gap={isSidebar ? "none" : "xs"}>{tabs.map(link)}</Stack>
        {groups.map(({ heading, tiles }) => (
          <Stack key={heading ?? ""} gap="none">
            {heading ? (
              <Text size="caption" weight="semibold" tone="muted" style={styles.heading}>
                {t(`group.${heading}`)}
              </Text>
            ) : (
              <Divider />
            )}
            {tiles.map(link)}
          </Stack>
        ))}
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
    <Box style={styles.window}>
      {isWide && <SideMenu state={state} isSidebar={isDesktop} />}
      <Box style={styles.screens}>{children}</Box>
    </Box>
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
  heading: { paddingHorizontal: space.md, paddingVertical: space.xs },
  links: { gap: space.sm, padding: space.sm },
});
