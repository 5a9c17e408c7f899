import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import type { ScreenDefinition } from "./screen-definition";
import { screenLayoutFor, type ScreenLayout } from "./screen-layout";

export const Stack = createNativeStackNavigator();

/** `Screen` draws every header, so the navigators draw none. */
export const NO_HEADER = { headerShown: false } as const;

/** From iOS 26 a rightward drag anywhere goes back, which would take swipes and signatures. */
export const STACK_OPTIONS = { ...NO_HEADER, fullScreenGestureEnabled: false } as const;

interface NavigatorScreenProps {
  name: string;
  component: ComponentType;
  options: { title: string };
  layout: ScreenLayout;
}

/** A screen list as the children of a navigator. */
export function screensOf(
  NavigatorScreen: (props: NavigatorScreenProps) => null,
  screens: ScreenDefinition[],
): ReactElement[] {
  return screens.map(({ name, path, component, title }) => (
    <NavigatorScreen
      key={name}
      name={name}
      component={component as ComponentType}
      options={{ title }}
      layout={screenLayoutFor(path)}
    />
  ));
}
