import { SECOND } from "@tjd/core/time/units";
import { useEffect } from "react";
import { syncNow } from "@/stores/outbox";

const FAST_PULL_MS = 5 * SECOND;

/** Pulls often while the driver is waiting for someone's decision. */
export function useFastPull(waiting: boolean): void {
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => void syncNow(), FAST_PULL_MS);
    return () => clearInterval(timer);
  }, [waiting]);
}
