import type { ReactNode, Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type PressableStateCallbackType,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { color } from "@/constants/theme";

interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Washes the background when pressed or hovered, or fades a control that has its own fill. */
  feedback?: "wash" | "fade";
  ref?: Ref<View>;
}

type State = PressableStateCallbackType & { hovered?: boolean };

export default function Touchable({
  style,
  feedback = "wash",
  role = "button",
  ...rest
}: TouchableProps): ReactNode {
  // A browser presses only buttons with the space bar, but checkboxes and radios need it too.
  const pressOnSpace = role !== "button" &&
    role !== "link" && {
      onKeyDown: (
        event: Parameters<NonNullable<PressableProps["onPress"]>>[0] & { key: string },
      ) => {
        if (event.key !== " " || event.target !== event.currentTarget || rest.disabled) return;
        event.preventDefault();
        rest.onPress?.(event);
      },
    };
  return (
    <Pressable
      role={role}
      {...pressOnSpace}
      style={({ pressed, hovered }: State) => [
        style,
        (hovered || (pressed && feedback === "wash")) && !rest.disabled && styles[feedback],
        pressed && styles.pressed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  wash: { backgroundColor: color.wash },
  fade: { filter: "brightness(0.95)" },
  pressed: { opacity: 0.75 },
});
