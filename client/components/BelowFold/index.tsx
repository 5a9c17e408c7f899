import type { ReactNode } from "react";
import { useIsPainted } from "@/hooks/use-is-painted";

/**
 * The lower part of a long page. It mounts just after the top is painted, so the page opens sooner.
 * A form needs `useWholeForm` instead, as a field that has not mounted is not validated.
 */
export default function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useIsPainted() && children;
}
