import { groupBy } from "@tjd/core/group-by";
import { sql } from "kysely";
import { pagesOf, ROWS_A_PAGE, type AnyDb, type AnyRow } from "../any-table";
import type { SchemaEditor } from "../schema-editor";
import { flag, instant, integer, nullable, real, table, text } from "../table";

const terms = {
  assigneeOrgId: text(),
  driverId: nullable(text()),
  vehicleId: nullable(text()),
  trailerIds: text(),
  plannedStart: instant(),
  workMinutes: nullable(integer()),
  customer: text(),
  reference: text(),
  pickupAddress: text(),
  pickupLat: nullable(real()),
  pickupLng: nullable(real()),
  pickupContactName: text(),
  pickupContactPhone: text(),
  dropAddress: text(),
  dropLat: nullable(real()),
  dropLng: nullable(real()),
  dropContactName: text(),
  dropContactPhone: text(),
  timezone: text(),
  windowStart: instant(),
  pickupBy: nullable(instant()),
  deliverFrom: nullable(instant()),
  windowEnd: instant(),
  loadDesc: text(),
  weightKg: real(),
  expectedItemCount: nullable(integer()),
  dangerousGoods: flag(),
  instructions: text(),
};

const TERMS = Object.keys(terms);
const TIMES = ["plannedStart", "windowStart", "pickupBy", "deliverFrom", "windowEnd"];

/** Each of these gave a job its next version. So did a decline, and a decision on a proof. */
const ACTIONS = [
  ...["created", "changed", "unassigned", "undone", "cancelled"],
  ...["offered", "offer accepted", "offer returned"],
];

interface Logged {
  jobId: string;
  action: string;
  at: number;
  userId: string | null;
  orgId: string | null;
  before: string | null;
  after: string | null;
}

async function logOf(db: AnyDb, jobs: AnyRow[]): Promise<Map<unknown, Logged[]>> {
  const ids = sql.join(jobs.map(({ id }) => id));
  const { rows } = await sql<Logged>`select logged.*, users."orgId" from (
      select id, "subjectId" as "jobId", action, at, "userId", "before", "after" from "auditEntries"
      where "subjectId" in (${ids}) and "subjectKind" = 'job' and action in (${sql.join(ACTIONS)})
      union all select id, "jobId", kind, "receivedAt", "byUserId", null, null from "jobEvents"
      where "jobId" in (${ids}) and kind = 'declined'
      union all select note.id, "jobId", kind, note.at, note."byUserId", null, null
      from proofs join "proofNotes" note on "proofId" = proofs.id
      where "jobId" in (${ids}) and kind in ('accepted', 'set_aside')
    ) logged left join users on users.id = "userId" order by logged.at, logged.id`.execute(db);
  return groupBy(rows, ({ jobId }): unknown => jobId);
}

/** The log holds fields as the API showed them. */
function termsIn(logged: string | null): AnyRow {
  const fields = JSON.parse(logged ?? "{}");
  for (const stop of ["pickup", "drop"].filter((name) => fields[name])) {
    const { address, lat, lng } = fields[stop];
    Object.assign(fields, {
      [`${stop}Address`]: address,
      [`${stop}Lat`]: lat,
      [`${stop}Lng`]: lng,
    });
  }
  for (const time of TIMES) fields[time] &&= Date.parse(fields[time]);
  fields.trailerIds &&= JSON.stringify(fields.trailerIds);
  if ("dangerousGoods" in fields) fields.dangerousGoods = Number(fields.dangerousGoods);
  return termsOf(fields);
}

const termsOf = (row: AnyRow): AnyRow =>
  Object.fromEntries(TERMS.filter((term) => term in row).map((term) => [term, row[term]]));

const agrees = (some: AnyRow, whole: AnyRow): boolean =>
  Object.entries(some).every(([term, value]) => whole[term] === value);

function changedBy({ action, orgId, before, after }: Logged, last: AnyRow): AnyRow {
  if (action === "created" || action === "changed") return termsIn(after);
  if (action.startsWith("offer")) {
    return {
      ...{ driverId: null, vehicleId: null, trailerIds: "[]", workMinutes: null },
      plannedStart: last.windowStart,
      assigneeOrgId: action === "offer accepted" ? orgId : last.ownerOrgId,
    };
  }
  const cancelledDraft = action === "cancelled" && JSON.parse(before!).status === "draft";
  return cancelledDraft || action === "declined" || action === "unassigned"
    ? { driverId: null }
    : {};
}

/**
 * Replays a job's log, and trusts the result only if it arrives at the job as it is. Otherwise it
 * keeps what is certain: the first booking, and today's with no author.
 */
function versionsFrom(job: AnyRow, wholeLog: Logged[]): AnyRow[] {
  const { ownerOrgId, number, version, createdAt } = job;
  // A deleted draft may have had the same id.
  const born = wholeLog.map(({ action }) => action).lastIndexOf("created");
  const log = born < 0 ? [] : wholeLog.slice(born);
  const versions: AnyRow[] = [];
  let last: AnyRow = { ownerOrgId, number };
  let isWhole = log.length === version;
  for (const entry of log) {
    isWhole &&= agrees(termsIn(entry.before), last);
    const made = { at: entry.at, byUserId: entry.userId, byOrgId: entry.orgId };
    last = { ...last, ...changedBy(entry, last), ...made, version: versions.length + 1 };
    versions.push(last);
  }
  if (isWhole && agrees(termsOf(job), last)) return versions;

  const unknown = { at: log[1]?.at ?? createdAt, byUserId: null, byOrgId: null };
  const today = { ownerOrgId, number, version, ...termsOf(job), ...unknown };
  return version === 1 ? [today] : [...versions.slice(0, 1), today];
}

/**
 * A driver had the version in force at their record's own time, of those that were theirs. The
 * office works online, so it had the one in force when its record arrived.
 */
function inferVersions(db: AnyDb, records: string, maker: string, time: string): Promise<unknown> {
  const own = (column: string): unknown => sql.id(records, column);
  const known = sql`from jobs join "jobVersions" v
    on v."ownerOrgId" = jobs."ownerOrgId" and v.number = jobs.number where jobs.id = ${own("jobId")}`;
  const made = sql`${known} and v.at <= ${own("receivedAt")}`;
  const held = sql`${made} and v."driverId" = ${own(maker)} and v."vehicleId" is not null`;
  return sql`update ${sql.id(records)} set "jobVersionInferred" = 1, "jobVersion" = coalesce(
    (select max(v.version) ${held} and v.at <= ${own(time)}),
    (select min(v.version) ${held}),
    (select max(v.version) ${made}),
    (select min(v.version) ${known}))`.execute(db);
}

export async function up(schema: SchemaEditor): Promise<void> {
  const { db } = schema;
  await schema.createTables({
    jobVersions: table({
      ownerOrgId: text(),
      number: integer(),
      version: integer(),
      ...terms,
      at: instant(),
      byUserId: nullable(text()),
      byOrgId: nullable(text()),
    })
      .keyedBy("ownerOrgId", "number", "version")
      .appendOnly(),
  });
  const columns = ["ownerOrgId", "number", "version", "createdAt", ...TERMS];
  for await (const jobs of pagesOf(db, "jobs", columns)) {
    const logs = await logOf(db, jobs);
    const rows = jobs.flatMap((job) => versionsFrom(job, logs.get(job.id) ?? []));
    while (rows.length > 0) {
      await db.insertInto("jobVersions").values(rows.splice(0, ROWS_A_PAGE)).execute();
    }
  }
  await schema.addColumn("jobs", "versionAt", nullable(instant()));
  await sql`update jobs set "versionAt" = (select at from "jobVersions" v
    where v."ownerOrgId" = jobs."ownerOrgId" and v.number = jobs.number and v.version = jobs.version)
    where version > 1`.execute(db);

  for (const records of ["jobEvents", "loadChecks", "proofs", "failedDeliveries"]) {
    await schema.addColumn(records, "jobVersion", nullable(integer()));
    await schema.addColumn(records, "jobVersionInferred", nullable(flag()));
    await (records === "loadChecks"
      ? inferVersions(db, records, "driverId", "submittedAt")
      : schema.whileUpdatable(records, () => inferVersions(db, records, "byUserId", "at")));
    await schema.requireColumn(records, "jobVersion");
    await schema.requireColumn(records, "jobVersionInferred");
  }
  await schema.addColumn("jobEvents", "missedChanges", nullable(text()));
}
