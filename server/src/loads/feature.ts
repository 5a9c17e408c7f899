import type { Feature } from "../http/feature";
import { findVisibleJob } from "../jobs/access";
import { withdrawAuthoritiesBy } from "./authorities";
import { ownLoads } from "./records";
import { loadRoutes } from "./routes";
import { LOAD_PHOTOS } from "./submit";
import { alertOnLongWaits } from "./waiting-alerts";

export const loads: Feature = {
  routes: loadRoutes,
  sweep: alertOnLongWaits,
  ownWork: ownLoads,
  fileReaders: {
    [LOAD_PHOTOS]: async (read, jobId) => (await findVisibleJob(read, jobId)) !== undefined,
  },
  onUserDeactivated: withdrawAuthoritiesBy,
};
