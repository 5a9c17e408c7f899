import { z } from "zod";
import { JOB_STATUSES } from "../jobs/states";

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
