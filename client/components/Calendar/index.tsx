import type { ReactNode } from "react";
import Skeleton from "@/components/Skeleton";
import { size } from "@/constants/theme";
import { useChunk } from "@/hooks/navigation/use-chunk";
import type { DayPickerProps } from "./calendars";

// The calendar library is large, so it loads only when a calendar is first shown.
const load = () => import("./calendars");

function useCalendars(): Awaited<ReturnType<typeof load>> | undefined {
  const { chunk, fault } = useChunk(load);
  if (fault) throw fault;
  return chunk;
}

export default function Calendar(props: DayPickerProps): ReactNode {
  const calendars = useCalendars();
  return calendars ? <calendars.Month {...props} /> : <Skeleton count={1} height={340} />;
}

export function WeekStrip(props: DayPickerProps): ReactNode {
  const calendars = useCalendars();
  return calendars ? (
    <calendars.WeekStrip {...props} />
  ) : (
    <Skeleton count={1} height={size.target} />
  );
}
