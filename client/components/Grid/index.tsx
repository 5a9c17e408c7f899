import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Box from "@/components/Box";
import { space, type Space } from "@/constants/theme";
import { useTextScale } from "@/device/display/text-scale";
import { useOwnWidth } from "@/hooks/layout/use-own-width";

interface GridProps {
  children: ReactNode;
  minWidth?: number;
  gap?: Space;
  /** Puts fewer across if that leaves no row short. */
  even?: boolean;
}

export default function Grid({ children, minWidth = 140, gap = "md", even }: GridProps): ReactNode {
  const [width, onLayout] = useOwnWidth();
  const textScale = useTextScale();
  const cells = Children.toArray(children);
  let across = Math.max(1, Math.floor(width / (minWidth * textScale + space[gap])));
  while (even && cells.length % across !== 0) across--;
  const cell = { width: `${100 / across}%`, padding: space[gap] / 2 } as const;
  return (
    <View onLayout={onLayout} style={[styles.grid, { margin: -space[gap] / 2 }]}>
      {Children.map(cells, (child) => (
        <Box style={cell}>{child}</Box>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: "row", flexWrap: "wrap" } });
