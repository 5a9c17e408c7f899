import { dashboardApi, Dashboard } from "@tjd/core/contracts/dashboard";
import { listUsers } from "../accounts/queries";
import type { Read } from "../http/context";
import type { Feature } from "../http/feature";
import { route } from "../http/route";
import { countJobs } from "../jobs/count-queries";
import { hasAny } from "./queries";

async function readDashboard(read: Read): Promise<Dashboard> {
  const { db } = read;
  const { orgId } = read.caller;
  const drivers = await listUsers(read, { role: "driver", limit: 1 });
  return {
    jobCounts: await countJobs(read),
    has: {
      vehicle: await hasAny(db, "vehicles", orgId),
      driver: drivers.items.length > 0,
      checklist: await hasAny(db, "checklistTemplates", orgId),
      job: await hasAny(db, "jobVersions", orgId),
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
