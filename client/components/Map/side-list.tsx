import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useLayout } from "@/hooks/layout/use-layout";

interface SideListProps {
  label: string;
  height: number;
  children: ReactNode;
}

/** A map's facts as text. On a wide screen it scrolls by itself, so that the map stays in view. */
export default function SideList({ label, height, children }: SideListProps): ReactNode {
  const { isWide } = useLayout();
  return (
    <View role="group" aria-label={label}>
      {isWide ? (
        <ScrollView style={{ maxHeight: height }} nestedScrollEnabled>
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}
