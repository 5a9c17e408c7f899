import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import type { LayerProps } from "./layer-props";

// Not a Modal: iOS cannot present one while it presents the picker.
export default function Layer({ label, children }: LayerProps): ReactNode {
  useEffect(() => {
    Keyboard.dismiss();
    const back = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => back.remove();
  }, []);
  return (
    <View accessibilityViewIsModal aria-label={label} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
