import { useState, type ReactNode, type Ref } from "react";
import { RefreshControl, ScrollView } from "react-native";
import type { ScrollerProps } from "./scroller-props";

export default function Scroller({
  ref,
  enabled,
  contentStyle,
  onRefresh,
  children,
}: ScrollerProps): ReactNode {
  const [refreshing, setRefreshing] = useState(false);
  const refresh = (): void => {
    setRefreshing(true);
    void Promise.allSettled([onRefresh?.()]).then(() => setRefreshing(false));
  };
  return (
    <ScrollView
      ref={ref as Ref<ScrollView>}
      scrollEnabled={enabled}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />}
      contentContainerStyle={contentStyle}
    >
      {children}
    </ScrollView>
  );
}
