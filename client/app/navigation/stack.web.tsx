import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from "@react-navigation/native";
import type { NativeStackNavigatorProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import Scenes from "./scenes";

function StackNavigator(props: NativeStackNavigatorProps): ReactElement {
  const { state, descriptors, render } = useNavigationBuilder(StackRouter, props);
  return render(<Scenes state={state} descriptors={descriptors} />);
}

export const Stack = createNavigatorFactory(StackNavigator)();
