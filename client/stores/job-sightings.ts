import { LIMITS } from "@tjd/core/limits";
import { t } from "@/locales/en/jobs";
import { reportSightings } from "@/sync/operations/jobs";
import { reportFault } from "./engine";
import { enqueue } from "./outbox";
import { getActiveWorkset, onWorksetChange } from "./workset";

/** Tells the office as each new, changed or cancelled job reaches this device. */
export function startJobSightings(): () => void {
  const reported = new Map<string, number>();
  const report = (): void => {
    const jobs = (getActiveWorkset()?.jobs ?? [])
      .filter((job) => !job.onDriverPhone && reported.get(job.id) !== job.version)
      .slice(0, LIMITS.pageItems)
      .map(({ id, version }) => ({ id, version }));
    if (jobs.length === 0) return;
    for (const { id, version } of jobs) reported.set(id, version);
    enqueue(reportSightings, { jobs }, t("sightings")).catch(reportFault);
  };
  report();
  return onWorksetChange(report);
}
