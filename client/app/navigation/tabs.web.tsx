import type { BottomTabNavigatorProps } from "@react-navigation/bottom-tabs";
import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type NavigationState,
} from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import Scenes from "./scenes";

type TabNavigatorProps = BottomTabNavigatorProps & {
  tabBar(props: { state: NavigationState }): ReactNode;
};

function TabNavigator({ tabBar, ...props }: TabNavigatorProps): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(TabRouter, props);
  return render(
    <>
      <Scenes state={state} descriptors={descriptors} />
      {tabBar({ state })}
    </>,
  );
}

export const Tab = createNavigatorFactory(TabNavigator)();
