import type { Subject } from "../alerts/causes";
import type { JobRow } from "./queries";

export interface JobFacts extends JobRow {
  driverName: string | null;
  driverDeactivatedAt: number | null;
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
      columns: ["deactivatedAt"],
      bearsOn: (db, ids) =>
        db
          .selectFrom("jobs")
          .select("id")
          .where("driverId", "in", ids)
          .where("finishedAt", "is", null)
          .execute(),
    },
  },
  load: (db, ids) =>
    db
      .selectFrom("jobs")
      .leftJoin("users", "users.id", "driverId")
      .selectAll("jobs")
      .select([
        "users.name as driverName",
        "users.deactivatedAt as driverDeactivatedAt",
        "users.lastContactAt as driverLastContactAt",
      ])
      .where("jobs.id", "in", ids)
      .execute(),
};
