import type { ReactNode } from "react";
import { Pressable, type PressableProps, type PressableStateCallbackType } from "react-native";
import { FEEDBACK } from "./feedback";
import type { TouchableProps } from "./props";
import { pressHandler } from "./second-press";

type State = PressableStateCallbackType & { hovered?: boolean };

/** `Touchable` on React Native's responder system: a phone's, and a browser's where it is dragged. */
export default function ResponderTouchable({
  style,
  feedback = "wash",
  role = "button",
  onPress,
  single,
  ...rest
}: TouchableProps & Pick<PressableProps, "onStartShouldSetResponderCapture">): ReactNode {
  const styleFor = ({ pressed, hovered }: State) =>
    feedback === "none" || rest.disabled
      ? style
      : [
          style,
          (hovered || (pressed && feedback === "wash")) && FEEDBACK[feedback],
          pressed && FEEDBACK.pressed,
        ];
  return (
    <Pressable role={role} style={styleFor} onPress={pressHandler(onPress, single)} {...rest} />
  );
}
