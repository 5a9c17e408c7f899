import { isActiveDriver } from "../accounts/queries";
import type { Subject } from "../alerts/causes";
import type { JobRow } from "./queries";

export interface JobFacts extends JobRow {
  driverName: string | null;
  /** Its driver was deactivated, or lost that role. */
  hasFormerDriver: boolean;
  driverLastContactAt: number | null;
}

export const JOB: Subject<JobFacts> = {
  name: "job",
  namedBy: "jobId",
  whenDeleted: "Job deleted",
  watches: {
    // Not `status`, so that a driver's step checks nothing. A cause may ask whether the job is a
    // draft or finished, since one of these changes with that.
    jobs: {
      columns: [
        "assigneeOrgId",
        "offeredToOrgId",
        "driverId",
        "wasDispatched",
        "windowEnd",
        "loadApproval",
        "deliveryProblem",
        "hasConflict",
        "proofId",
        "finishedAt",
      ],
    },
    users: {
      columns: ["deactivatedAt", "role", "extraRoles"],
      bearsOn: (db, ids) =>
        db
          .selectFrom("jobs")
          .select("id")
          .where("driverId", "in", ids)
          .where("finishedAt", "is", null)
          .execute(),
    },
  },
  async load(db, ids) {
    const rows = await db
      .selectFrom("jobs")
      .leftJoin("users", "users.id", "driverId")
      .selectAll("jobs")
      .select(["users.name as driverName", "users.lastContactAt as driverLastContactAt"])
      .select(["role", "extraRoles", "deactivatedAt"])
      .where("jobs.id", "in", ids)
      .execute();
    return rows.map(({ role, extraRoles, deactivatedAt, ...job }) => ({
      ...job,
      hasFormerDriver:
        role !== null && !isActiveDriver({ role, extraRoles: extraRoles!, deactivatedAt }),
    }));
  },
};
