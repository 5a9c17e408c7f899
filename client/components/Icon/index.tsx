import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import { View } from "react-native";
import { inkOf, type InkTone } from "@/components/Text/ink";
import { size as sizes } from "@/constants/theme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: InkTone;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export default function Icon({ name, size = sizes.icon, tone }: IconProps): ReactNode {
  return (
    // The box holds the icon's place while its font loads.
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={inkOf(tone)} />
    </View>
  );
}
