import { userDeactivated } from "../accounts/people";
import type { Write } from "../http/context";
import type { Feature } from "../http/feature";
import { ownWorkSlice } from "../workset/slices";
import { deviceJobs } from "./device-queries";
import { sweepLateJobs } from "./late";
import { jobTitle, tellCarrier } from "./alerts";
import { presentJobs } from "./present";
import { unfinishedJobsOf } from "./queries";
import { jobRoutes } from "./routes";

async function flagStrandedJobs(write: Write, driverId: string): Promise<void> {
  for (const job of await unfinishedJobsOf(write.db, driverId)) {
    await tellCarrier(write, job, {
      kind: "job_driver_inactive",
      occasion: `${driverId} ${write.now}`,
      message: `${jobTitle(job)} needs another driver, as its driver was deactivated.`,
    });
  }
}

export const jobs: Feature = {
  routes: jobRoutes,
  sweep: sweepLateJobs,
  hooks: [
    ownWorkSlice.register(async (read) => ({
      jobs: await presentJobs(read, await deviceJobs(read)),
    })),
    userDeactivated.register(flagStrandedJobs),
  ],
};
