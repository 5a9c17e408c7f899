import { sql, type SelectQueryBuilder } from "kysely";
import type { Db, Row, Schema } from "../db/schema";

const JOB_COLUMNS = [
  "id",
  "number",
  "version",
  "driverSeenVersion",
  "status",
  "customer",
  "driverId",
  "vehicleId",
  "trailerIds",
  "plannedStart",
  "workMinutes",
  "windowStart",
  "windowEnd",
  "weightKg",
  "finishedAt",
] as const;

export type BoardJobRow = Pick<Row<"jobs">, (typeof JOB_COLUMNS)[number]>;

function jobsOf(db: Db, orgId: string): SelectQueryBuilder<Schema, "jobs", BoardJobRow> {
  return db.selectFrom("jobs").select(JOB_COLUMNS).where("assigneeOrgId", "=", orgId);
}

interface Range {
  from: number;
  to: number;
}

/** Scheduled and unfinished. With a crew, only the jobs of any of those drivers, trucks or trailers. */
export function plannedJobs(
  db: Db,
  orgId: string,
  { from, to }: Range,
  crew?: { driverIds: string[]; unitIds: string[] },
): Promise<BoardJobRow[]> {
  return jobsOf(db, orgId)
    .where("finishedAt", "is", null)
    .where("status", "<>", "draft")
    .where("plannedStart", ">=", from)
    .where("plannedStart", "<", to)
    .$if(crew !== undefined, (jobs) =>
      jobs.where((where) =>
        where.or([
          where("driverId", "in", crew!.driverIds),
          ...crew!.unitIds.map((id) =>
            where("vehicleId", "=", id).or(sql.ref("trailerIds"), "like", `%"${id}"%`),
          ),
        ]),
      ),
    )
    .orderBy("plannedStart")
    .orderBy("number")
    .execute();
}

export function deliveredJobs(db: Db, orgId: string, { from, to }: Range): Promise<BoardJobRow[]> {
  return jobsOf(db, orgId)
    .where("status", "=", "delivered")
    .where("plannedStart", ">=", from)
    .where("plannedStart", "<", to)
    .execute();
}

export function earliestDrafts(db: Db, orgId: string, limit: number): Promise<BoardJobRow[]> {
  return jobsOf(db, orgId)
    .where("finishedAt", "is", null)
    .where("status", "=", "draft")
    .where("offeredToOrgId", "is", null)
    .orderBy("windowStart")
    .orderBy("id")
    .limit(limit)
    .execute();
}

export function findBoardJob(db: Db, orgId: string, id: string): Promise<BoardJobRow | undefined> {
  return jobsOf(db, orgId).where("id", "=", id).executeTakeFirst();
}

/** The whole organisation's, unless ids are given. */
export function peopleOf(db: Db, orgId: string, ids?: string[]): Promise<Row<"users">[]> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("orgId", "=", orgId)
    .$if(ids !== undefined, (users) => users.where("id", "in", ids!))
    .orderBy("name")
    .orderBy("id")
    .execute();
}

export function unitsOf(db: Db, orgId: string, ids?: string[]): Promise<Row<"vehicles">[]> {
  return db
    .selectFrom("vehicles")
    .selectAll()
    .where("orgId", "=", orgId)
    .$if(ids !== undefined, (units) => units.where("id", "in", ids!))
    .orderBy("rego")
    .execute();
}

export function openCriticalDefects(
  db: Db,
  orgId: string,
): Promise<Pick<Row<"defects">, "vehicleId" | "text">[]> {
  return db
    .selectFrom("defects")
    .select(["vehicleId", "text"])
    .where("orgId", "=", orgId)
    .where("clearedAt", "is", null)
    .where("critical", "=", 1)
    .orderBy("openedAt")
    .execute();
}
