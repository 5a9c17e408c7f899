import { useDeferredValue, type ReactNode } from "react";

/**
 * The lower part of a long page. It mounts just after the top is painted, so the page opens sooner.
 * Keep form fields out of it: a field that has not mounted is not validated.
 */
export default function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
