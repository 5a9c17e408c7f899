import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { AreaContext } from "@/hooks/navigation/use-area";
import type { Area } from "@/stores/preferences";
import { useUser } from "@/stores/session";
import Container from "./container";
import { linkingFor, pathsOf } from "./links";
import { MenuContext, menuFor, useMenu } from "./menu";
import { NO_HEADER, screensOf, Stack, STACK_OPTIONS } from "./navigators";
import type { ScreenDefinition } from "./screen-definition";
import SideMenuLayout from "./side-menu";
import TabBar from "./tab-bar";
import { TABS, withTabs } from "./tab-router";
import WorksetGate from "./workset-gate";

// Off by default in a browser, where the Tab key would then reach the controls of a covered tab.
if (Platform.OS === "web") enableScreens();

const Tab = createBottomTabNavigator();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={NO_HEADER}
      tabBar={({ state }) => <TabBar activeName={state.routes[state.index]?.name} />}
    >
      {screensOf(Tab.Screen, useMenu().tabs)}
    </Tab.Navigator>
  );
}

interface AreaNavigatorProps {
  area: Area;
  screens: ScreenDefinition[];
  /** Runs beside every screen of the area. */
  children?: ReactNode;
}

/** Tabs, with a stack of screens over them. A link to any screen opens it with the tabs beneath. */
export default function AreaNavigator({
  area,
  screens,
  children,
}: AreaNavigatorProps): ReactElement {
  const user = useUser();
  const menu = useMemo(() => menuFor(area, screens, user), [area, screens, user]);
  const linking = useMemo(() => {
    const paths = { [TABS]: { screens: pathsOf(menu.tabs) }, ...pathsOf(menu.pushed) };
    return linkingFor({ initialRouteName: TABS, screens: paths }, () => ({
      routes: [{ name: TABS }],
    }));
  }, [menu]);
  return (
    <AreaContext value={menu}>
      <MenuContext value={menu}>
        <Container linking={linking}>
          <WorksetGate>
            <Stack.Navigator
              screenOptions={STACK_OPTIONS}
              UNSTABLE_router={withTabs}
              layout={({ state, children }) => (
                <SideMenuLayout state={state}>{children}</SideMenuLayout>
              )}
            >
              <Stack.Screen name={TABS} component={Tabs} />
              {screensOf(Stack.Screen, menu.pushed)}
            </Stack.Navigator>
            {children}
          </WorksetGate>
        </Container>
      </MenuContext>
    </AreaContext>
  );
}
