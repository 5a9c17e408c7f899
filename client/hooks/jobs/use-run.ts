import type { DriverJob } from "@tjd/core/contracts/jobs";
import { activeJobOf, runOf, type Run } from "@tjd/core/jobs/run";
import { MINUTE } from "@tjd/core/time/units";
import { useFirmZone } from "@/hooks/time/use-firm-zone";
import { useNow } from "@/hooks/time/use-now";
import { useWorkset } from "@/stores/workset";

/** The driver's jobs in the order that they are to be done, and the one in hand. */
export function useRun(): Run<DriverJob> & { active: DriverJob | undefined } {
  const now = useNow(MINUTE);
  const jobs = useWorkset((workset) => workset.jobs);
  const zone = useFirmZone();
  const run = runOf(jobs, zone, now);
  return { ...run, active: activeJobOf(run.current, zone, now) };
}
