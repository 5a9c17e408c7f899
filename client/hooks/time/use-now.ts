import { SECOND } from "@tjd/core/time/units";
import { useEffect, useReducer } from "react";
import { now } from "@/device/clock";

/** The time as of this render, which comes at least every `everyMs`. */
export function useNow(everyMs: number = SECOND): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  // Not held in state: a record saved since the last tick would seem to lie in the future.
  return now();
}
