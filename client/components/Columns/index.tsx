import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Stack from "@/components/Stack";
import { space, type Space } from "@/constants/theme";
import { useTextScale } from "@/device/display/text-scale";
import { useOwnWidth } from "@/hooks/layout/use-own-width";

interface ColumnsProps {
  children: ReactNode;
  weights?: number[];
  /** The columns stack when the narrowest would fall below this. */
  minWidth?: number;
  gap?: Space;
}

export default function Columns({
  children,
  weights,
  minWidth = 280,
  gap = "xl",
}: ColumnsProps): ReactNode {
  const [width, onLayout] = useOwnWidth();
  const textScale = useTextScale();
  const columns = Children.toArray(children);
  const shares = columns.map((_, index) => weights?.[index] ?? 1);
  const room = width - space[gap] * (columns.length - 1);
  const total = shares.reduce((sum, share) => sum + share, 0);
  const fits = (room * Math.min(...shares)) / total >= minWidth * textScale;
  return (
    <View onLayout={onLayout} style={[{ gap: space[gap] }, fits && styles.sideBySide]}>
      {Children.map(columns, (column, index) => (
        <Stack gap={gap} style={fits && { flex: shares[index] }}>
          {column}
        </Stack>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: "row" } });
