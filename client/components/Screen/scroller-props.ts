import type { ReactNode, Ref } from "react";
import type { ScrollView, StyleProp, ViewStyle } from "react-native";

export type PageScroll = Pick<ScrollView, "scrollTo">;

export interface ScrollerProps {
  ref?: Ref<PageScroll>;
  enabled?: boolean;
  contentStyle: StyleProp<ViewStyle>;
  onRefresh?: () => unknown;
  children: ReactNode;
}
