import { useEffect, useRef, type RefObject } from "react";
import type { ScrollView } from "react-native";

/** A `scrollRef` that brings each new `notice` at the top of a long page into view. */
export function useScrollToTop(notice: object | null): RefObject<ScrollView | null> {
  const page = useRef<ScrollView>(null);
  useEffect(() => {
    if (notice) page.current?.scrollTo({ y: 0 });
  }, [notice]);
  return page;
}
