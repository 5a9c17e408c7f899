import type { Feature } from "../http/feature";
import { ownWorkSlice } from "../workset/slices";
import { deviceJobs } from "./device-queries";
import { presentJobs } from "./present";
import { jobRoutes } from "./routes";

export const jobs: Feature = {
  routes: jobRoutes,
  hooks: [
    ownWorkSlice.register(async (read) => ({
      jobs: await presentJobs(read, await deviceJobs(read)),
    })),
  ],
};
