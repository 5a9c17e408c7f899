import type { ReassignedJob } from "@tjd/core/contracts/jobs";
import { setPreferences, usePreferences } from "@/stores/preferences";
import { useUser } from "@/stores/session";
import { useReassignedJobs } from "./use-driver-job";

interface Handovers {
  /** Reassigned jobs whose freight may still be on this driver's truck. */
  waiting: ReassignedJob[];
  markDone(job: ReassignedJob): void;
}

export function useHandovers(): Handovers {
  const userId = useUser().id;
  const { handedOver = [] } = usePreferences(userId);
  const jobs = useReassignedJobs();
  const isDone = (job: ReassignedJob): boolean =>
    handedOver.some(({ id, version }) => id === job.id && version === job.version);
  return {
    waiting: jobs.filter((job) => !job.hasConflict && !isDone(job)),
    markDone: (job) =>
      setPreferences(userId, {
        handedOver: [...jobs.filter(isDone), job].map(({ id, version }) => ({ id, version })),
      }),
  };
}
