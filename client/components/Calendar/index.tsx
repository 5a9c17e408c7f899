import { lazy, Suspense, type ReactNode } from "react";
import Skeleton from "@/components/Skeleton";
import type { MonthProps } from "./month";

// The calendar library is large, so it loads only when a calendar is first opened.
const Month = lazy(() => import("./month"));

export default function Calendar(props: MonthProps): ReactNode {
  return (
    <Suspense fallback={<Skeleton count={1} height={340} />}>
      <Month {...props} />
    </Suspense>
  );
}
