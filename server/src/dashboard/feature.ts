import { dashboardApi, Dashboard } from "@tjd/core/contracts/dashboard";
import { JOB_STATUSES, type JobStatus } from "@tjd/core/jobs/states";
import { dateIn, instantAt } from "@tjd/core/time/calendar";
import { listUsers } from "../accounts/queries";
import type { Read } from "../http/context";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { countJobs, hasAny } from "./queries";

async function readDashboard(read: Read): Promise<Dashboard> {
  const {
    db,
    now,
    caller: { orgId, timezone },
  } = read;
  const jobCounts = Object.fromEntries(JOB_STATUSES.map((status) => [status, 0])) as Record<
    JobStatus,
    number
  >;
  for (const { status, count } of await countJobs(
    db,
    orgId,
    instantAt(timezone, dateIn(timezone, now)),
  )) {
    jobCounts[status] += count;
  }
  const drivers = await listUsers(read, { role: "driver", limit: 1 });
  return {
    jobCounts,
    has: {
      vehicle: await hasAny(db, "vehicles", orgId),
      driver: drivers.items.length > 0,
      checklist: await hasAny(db, "checklistTemplates", orgId),
      job: await hasAny(db, "jobCounters", orgId),
    },
  };
}

export const dashboard: Feature = {
  routes: [
    route(dashboardApi.summary, {
      access: ["watch"],
      handle: readDashboard,
    }),
  ],
};
