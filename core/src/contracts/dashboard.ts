import { z } from "zod";
import { JOB_STATUSES } from "../jobs/states";
import type { Endpoints } from "./endpoint";

export const Dashboard = z.object({
  /** Every unfinished job, and those delivered or cancelled today. */
  jobCounts: z.record(z.enum(JOB_STATUSES), z.number()),
  /** What a new organisation has set up so far. */
  has: z.object({
    vehicle: z.boolean(),
    driver: z.boolean(),
    checklist: z.boolean(),
    job: z.boolean(),
  }),
});
export type Dashboard = z.infer<typeof Dashboard>;

export const dashboardApi = {
  summary: {
    method: "GET",
    path: "/dashboard",
    summary: "Job counts by status, and what the organisation has set up so far",
    answer: Dashboard,
  },
} as const satisfies Endpoints;
