import type { AriaAttributes, Ref } from "react";
import type { View, ViewProps } from "react-native";

type AriaName = keyof AriaAttributes & keyof ViewProps;

/** The props that mean the same to a phone's view and to a browser's element. */
export type SharedProps = Pick<
  ViewProps,
  AriaName | "role" | "id" | "tabIndex" | "testID" | "accessible" | "children"
>;

export interface BoxProps extends SharedProps {
  style?: ViewProps["style"];
  ref?: Ref<View>;
}
