import { useDeferredValue, type ReactNode } from "react";

/** The lower part of a long page. It mounts just after the top is painted, so the page opens sooner. */
export default function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
