import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { GlyphProps } from "./props";

export default function Glyph(props: GlyphProps): ReactNode {
  return (
    // The box holds the icon's place while its font loads.
    <View aria-hidden style={{ width: props.size, height: props.size }}>
      <MaterialIcons {...props} />
    </View>
  );
}
