import type { ReactNode } from "react";
import { StyleSheet, type Role, type StyleProp, type ViewStyle } from "react-native";
import Box from "@/components/Box";
import { useTextScale } from "@/device/display/text-scale";
import Touchable from ".";

const TITLE_MIN_WIDTH = 140;

interface SurfaceProps {
  onPress?: () => void;
  role?: Role;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/**
 * A card or row that opens on a tap anywhere. It may hold buttons, so it cannot be one itself:
 * keyboards and screen readers use the `SurfaceTitle` inside it.
 */
export function Surface({ onPress, role, ...rest }: SurfaceProps): ReactNode {
  if (!onPress) return <Box role={role} {...rest} />;
  return (
    <Touchable
      role={role ?? "group"}
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      {...rest}
    />
  );
}

export function SurfaceTitle({
  onPress,
  besideOthers,
  children,
}: Pick<SurfaceProps, "onPress" | "children"> & { besideOthers?: boolean }): ReactNode {
  const flexBasis = TITLE_MIN_WIDTH * useTextScale();
  const style = besideOthers && [styles.besideOthers, { flexBasis }];
  if (!onPress) return <Box style={style}>{children}</Box>;
  return (
    <Touchable feedback="none" onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ besideOthers: { flexGrow: 1, flexShrink: 1 } });
