import type { DriverJob } from "@tjd/core/contracts/jobs";
import { runOf, type Run } from "@tjd/core/jobs/run";
import { MINUTE } from "@tjd/core/time/units";
import { useFirmZone } from "@/hooks/time/use-firm-zone";
import { useNow } from "@/hooks/time/use-now";
import { useWorkset } from "@/stores/workset";

/** The driver's jobs in the order that they are to be done. */
export function useRun(): Run<DriverJob> {
  const now = useNow(MINUTE);
  const jobs = useWorkset((workset) => workset.jobs);
  const zone = useFirmZone();
  return runOf(jobs, zone, now);
}
