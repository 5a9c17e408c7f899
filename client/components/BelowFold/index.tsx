import type { ReactNode } from "react";
import { useAfterPaint } from "@/hooks/layout/use-after-paint";

/**
 * The lower part of a long page. It mounts and changes just after the top has been painted.
 * A form needs `useWholeForm` instead, as a field that has not mounted is not validated.
 */
export default function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint(children, null);
}
