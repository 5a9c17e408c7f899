import type { JobStatus } from "@tjd/core/jobs/states";

export type TabsParams = {
  Home: undefined;
  ActiveJob: undefined;
  RestLog: undefined;
  More: undefined;
  Dashboard: undefined;
  Scheduler: { date?: string; span?: string; by?: string } | undefined;
  Jobs: { status?: JobStatus } | undefined;
  Loads: { list?: "waiting" | "review" } | undefined;
  OfficeMore: undefined;
};
