import type { LoadApproval } from "@tjd/core/jobs/states";
import { JOB_TERMS } from "@tjd/core/jobs/versions";
import { lockRow } from "../db/lock";
import { prepared } from "../db/prepared";
import type { Db, NewRow, Row, RowChange } from "../db/schema";
import type { Work, Write } from "../http/context";
import { insertVersion } from "./version-queries";
import { indexWords } from "./word-queries";

export type JobRow = Row<"jobs">;

export function jobRowById(db: Db, id: string): Promise<JobRow | undefined> {
  return db.selectFrom("jobs").selectAll().where("id", "=", id).executeTakeFirst();
}

function hold(work: Work, job: JobRow): JobRow {
  work.heldRows.set(job.id, job);
  return job;
}

/** Any firm's job: check the caller's rights over it next. */
export async function lockJob(work: Work, id: string): Promise<JobRow | undefined> {
  const job = await lockRow(work, "jobs", id);
  return job && hold(work, job);
}

/** Also locks the organisation's counter until the transaction ends. */
export async function takeJobNumber(db: Db, orgId: string): Promise<number> {
  const { lastNumber } = await db
    .insertInto("jobCounters")
    .values({ orgId, lastNumber: 1 })
    .onConflict((clash) =>
      clash
        .column("orgId")
        .doUpdateSet((row) => ({ lastNumber: row("jobCounters.lastNumber", "+", 1) })),
    )
    .returning("lastNumber")
    .executeTakeFirstOrThrow();
  return lastNumber;
}

export async function insertJob(write: Write, values: NewRow<"jobs">): Promise<JobRow> {
  const { db } = write;
  const job = await db.insertInto("jobs").values(values).returningAll().executeTakeFirstOrThrow();
  await insertVersion(write, job);
  await indexWords(db, job);
  return job;
}

export type JobChange = Omit<RowChange<"jobs">, "version"> & {
  version?: never;
  /** For news that the driver must get though the booking and plan stand, such as a cancellation. */
  isNewVersion?: boolean;
};

const update = prepared((db, { id, ...change }: RowChange<"jobs"> & { id: string }) =>
  db.updateTable("jobs").set(change).where("id", "=", id),
);

export function nextVersion({ env }: Work, job: JobRow): number {
  return Math.max(job.version + 1, env.epoch.firstJobVersion);
}

/** The only way to change a locked job. A change of booking, carrier or plan adds a version. */
export async function updateJob(
  work: Work | Write,
  job: Pick<JobRow, "id">,
  { isNewVersion = false, ...change }: JobChange,
): Promise<JobRow> {
  const addsVersion = isNewVersion || JOB_TERMS.some((term) => change[term] !== undefined);
  const before = (work.heldRows.get(job.id) ?? (await lockJob(work, job.id))) as JobRow;
  const version = addsVersion ? nextVersion(work, before) : before.version;
  const columns = { ...change, id: job.id, version };
  if (addsVersion) columns.versionAt = work.now;
  await update.send(work.db, columns);
  const changed = Object.entries(columns).filter(([, value]) => value !== undefined);
  const updated = hold(work, { ...before, ...Object.fromEntries(changed) });
  if (addsVersion) await insertVersion(work, updated);
  if (change.searchText || change.assigneeOrgId) await indexWords(work.db, updated);
  return updated;
}

export function setLoadApproval(
  work: Work,
  jobId: string,
  loadApproval: LoadApproval,
): Promise<JobRow> {
  return updateJob(work, { id: jobId }, { loadApproval });
}

export async function deleteJob(db: Db, id: string): Promise<void> {
  await db.deleteFrom("jobs").where("id", "=", id).execute();
}

export async function everHeld(db: Db, jobId: string, driverId: string): Promise<boolean> {
  const drivers = await db
    .selectFrom("jobEvents")
    .select("driverId")
    .where("jobId", "=", jobId)
    .execute();
  return drivers.some((event) => event.driverId === driverId);
}

export async function countJobsStarting(
  db: Db,
  holder: { assigneeOrgId: string; driverId?: string },
  day: { from: number; to: number; exceptId: string },
): Promise<number> {
  const { count } = await db
    .selectFrom("jobs")
    .select((rows) => rows.fn.countAll<number>().as("count"))
    .where((where) => where.and(holder))
    .where("plannedStart", ">=", day.from)
    .where("plannedStart", "<", day.to)
    .where("id", "<>", day.exceptId)
    .executeTakeFirstOrThrow();
  return count;
}

export function unfinishedJobsOf(db: Db, driverId: string): Promise<JobRow[]> {
  return db
    .selectFrom("jobs")
    .selectAll()
    .where("driverId", "=", driverId)
    .where("finishedAt", "is", null)
    .orderBy("id")
    .execute();
}
