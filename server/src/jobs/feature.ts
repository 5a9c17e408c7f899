import type { OwnWork } from "@tjd/core/contracts/workset";
import type { Read } from "../http/context";
import type { Feature } from "../http/feature";
import { evidenceRefused } from "../http/run-write";
import { ownWorkSlice } from "../workset/slices";
import { deviceJobs } from "./device-queries";
import { noteFreight, presentReassigned } from "./former-drivers";
import { presentJobs } from "./present";
import { jobRoutes } from "./routes";

async function ownJobs(read: Read): Promise<Pick<OwnWork, "jobs" | "reassignedJobs">> {
  const held = [];
  const reassignedJobs = [];
  for (const job of await deviceJobs(read)) {
    if (job.heldVersion === null) held.push(job);
    else reassignedJobs.push(await presentReassigned(read, job, job.heldVersion));
  }
  return { jobs: await presentJobs(read, held), reassignedJobs };
}

export const jobs: Feature = {
  routes: jobRoutes,
  hooks: [ownWorkSlice.register(ownJobs), evidenceRefused.register(noteFreight)],
};
