import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import { useLayout } from "./use-layout";

/** A view's width and the `onLayout` that measures it. The page's width stands in until then. */
export function useOwnWidth(): [number, (event: LayoutChangeEvent) => void] {
  const page = useLayout();
  const [width, setWidth] = useState(page.width - 2 * page.gutter);
  // A covered screen measures zero on the web, and must look the same when it is uncovered.
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
