import { can } from "@tjd/core/access/roles";
import type { Page } from "@tjd/core/contracts/common";
import type { JobHistoryEntry } from "@tjd/core/contracts/jobs";
import { hasReached, type JobEventKind } from "@tjd/core/jobs/states";
import { sql } from "kysely";
import { employerOf, nameOf } from "../db/names";
import { readPage, type PageOrder } from "../db/paging";
import { prepared } from "../db/prepared";
import type { Db, NewRow, Row } from "../db/schema";
import type { Read } from "../http/context";
import { presentEvent } from "./present";
import type { JobRow } from "./queries";

type HistoryRow = Row<"jobEvents"> & {
  byName: string;
  byOrgId: string;
  byFirmName: string;
  driverName: string | null;
  shiftId: string | null;
  address: string | null;
};

const BY_NAME = nameOf("jobEvents.byUserId", "at", "receivedAt");
const BY_ORG_ID = sql<string>`(select "orgId" from users where users.id = "jobEvents"."byUserId")`;
const BY_FIRM_NAME = employerOf("jobEvents.byUserId", "at", "receivedAt");
const DRIVER_NAME = nameOf<string | null>("jobEvents.driverId", "at", "receivedAt");
// Worked out on reading, as a shift's start may reach the server after the steps taken in it.
const SHIFT_ID = sql<string | null>`(select id from shifts
  where shifts."driverId" = "jobEvents"."driverId" and "startAt" <= "jobEvents".at
    and ("endAt" is null or "endAt" >= "jobEvents".at)
  order by "startAt" desc limit 1)`;
const ADDRESS = sql<string | null>`(select case
    when kind = 'step' and "jobEvents".status = 'at_pickup' then had."pickupAddress"
    when kind = 'step' and "jobEvents".status = 'at_drop' or kind = 'not_delivered' then had."dropAddress"
  end from jobs join "jobVersions" had using ("ownerOrgId", number)
  where jobs.id = "jobEvents"."jobId" and had.version = "jobEvents"."jobVersion"
    and had."assigneeOrgId" = "jobEvents"."orgId")`;

/** Their reasons are about the carrier's own people, such as a driver who is too tired. */
const CARRIERS_AFFAIR: JobEventKind[] = ["declined", "unassigned", "undone"];

const insert = prepared((db, event: NewRow<"jobEvents">) =>
  db.insertInto("jobEvents").values(event),
);

export async function insertEvent(db: Db, event: NewRow<"jobEvents">): Promise<void> {
  await insert.send(db, event);
}

export function latestEvent(
  db: Db,
  jobId: string,
  kind: JobEventKind,
): Promise<Row<"jobEvents"> | undefined> {
  return db
    .selectFrom("jobEvents")
    .selectAll()
    .where("jobId", "=", jobId)
    .where("kind", "=", kind)
    .orderBy("sequence", "desc")
    .limit(1)
    .executeTakeFirst();
}

export async function hasArrivedSince(db: Db, jobId: string, since: number): Promise<boolean> {
  const arrival = await db
    .selectFrom("jobEvents")
    .select("id")
    .where("jobId", "=", jobId)
    .where("kind", "=", "step")
    .where("status", "=", "at_drop")
    .where("at", ">", since)
    .executeTakeFirst();
  return arrival !== undefined;
}

function presentEntry(row: HistoryRow, readerOrgId: string): JobHistoryEntry {
  const isOnTheJob = hasReached(row.status, "at_pickup");
  const isFieldStep = isOnTheJob && row.kind === "step" && row.byUserId === row.driverId;
  const isCarrier = row.orgId === readerOrgId;
  return {
    ...presentEvent(row),
    byName: row.byName,
    byFirmName: row.byOrgId === readerOrgId ? null : row.byFirmName,
    driverName: row.driverName,
    outsideShift: isCarrier && isFieldStep && row.shiftId === null,
    noPosition: isFieldStep && row.lat === null,
    address: row.address,
    // Another firm learns where a driver is only from the pickup on.
    ...(!isCarrier && !isOnTheJob && { lat: null, lng: null, accuracyM: null }),
    ...(!isCarrier && CARRIERS_AFFAIR.includes(row.kind) && { reason: null }),
  };
}

/** One job's history in the order applied, or else the caller's or their firm's, newest first. */
export function listEvents(
  { db, caller }: Read,
  job: JobRow | undefined,
  page: { cursor?: string; limit: number },
): Promise<Page<JobHistoryEntry>> {
  let events = db
    .selectFrom("jobEvents")
    .select(ADDRESS.as("address"))
    .selectAll()
    .select([BY_ORG_ID.as("byOrgId"), BY_FIRM_NAME.as("byFirmName")])
    .select([BY_NAME.as("byName"), DRIVER_NAME.as("driverName"), SHIFT_ID.as("shiftId")]);
  if (job) events = events.where("jobId", "=", job.id);
  if (!can(caller, "watch")) events = events.where("driverId", "=", caller.id);
  // A carrier does not see what passed while another firm had the job.
  if (job?.ownerOrgId !== caller.orgId) events = events.where("orgId", "=", caller.orgId);
  const order: PageOrder = job
    ? { by: "jobEvents.sequence", direction: "asc" }
    : { by: "jobEvents.at", direction: "desc" };
  return readPage(events, order, page, (row) => presentEntry(row, caller.orgId));
}
