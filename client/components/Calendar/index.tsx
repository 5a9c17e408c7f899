import { lazy, Suspense, type ReactNode } from "react";
import Skeleton from "@/components/Skeleton";
import { size } from "@/constants/theme";
import type { DayPickerProps } from "./calendars";

// The calendar library is large, so it loads only when a calendar is first shown.
const Month = lazy(async () => ({ default: (await import("./calendars")).Month }));
const Week = lazy(async () => ({ default: (await import("./calendars")).WeekStrip }));

export default function Calendar(props: DayPickerProps): ReactNode {
  return (
    <Suspense fallback={<Skeleton count={1} height={340} />}>
      <Month {...props} />
    </Suspense>
  );
}

export function WeekStrip(props: DayPickerProps): ReactNode {
  return (
    <Suspense fallback={<Skeleton count={1} height={size.target} />}>
      <Week {...props} />
    </Suspense>
  );
}
