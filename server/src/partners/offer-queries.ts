import type { Page } from "@tjd/core/contracts/common";
import type { JobOffer, JobOfferQuery, OfferedJob } from "@tjd/core/contracts/partners";
import { iso } from "@tjd/core/time/iso";
import type { SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { firmOf } from "../db/names";
import { keyset, pageFrom } from "../db/paging";
import type { Db, NewRow, Row, RowChange, Schema } from "../db/schema";
import { fromJson } from "../db/table";
import type { Read, Scope } from "../http/context";
import { stopsOf } from "../jobs/fields";
import type { JobRow } from "../jobs/queries";
import { historiesOf } from "./history-queries";
import { involves, partnerOf, presentBetween, type PartnerColumns } from "./link-queries";

export type OfferRow = Row<"jobOffers">;

export function offeredJobOf(job: JobRow): OfferedJob {
  const { number, version, status, customer, timezone, loadDesc, weightKg, expectedItemCount } =
    job;
  return {
    number,
    version,
    status,
    customer,
    timezone,
    loadDesc,
    weightKg,
    expectedItemCount,
    ...stopsOf(job),
    windowStart: iso(job.windowStart),
    windowEnd: iso(job.windowEnd),
    pickupBy: iso(job.pickupBy),
    deliverFrom: iso(job.deliverFrom),
    dangerousGoods: job.dangerousGoods === 1,
  };
}

type NamedOffer = OfferRow & PartnerColumns;

const PARTNER_NAME = firmOf("organisations.id", "jobOffers.changedAt");

function visibleOffers({
  db,
  caller,
}: Read): SelectQueryBuilder<Schema, "jobOffers" | "organisations", NamedOffer> {
  return db
    .selectFrom("jobOffers")
    .innerJoin("organisations", (join) => join.on("organisations.id", "=", partnerOf(caller.orgId)))
    .selectAll("jobOffers")
    .select([PARTNER_NAME.as("partnerName"), "abn as partnerAbn"])
    .where(involves(caller.orgId));
}

async function presentOffers({ db, caller }: Read, rows: NamedOffer[]): Promise<JobOffer[]> {
  if (rows.length === 0) return [];
  const jobIds = rows.map(({ jobId }) => jobId);
  const found = await db.selectFrom("jobs").selectAll().where("id", "in", jobIds).execute();
  const jobs = new Map(found.map((job) => [job.id, job]));
  const historyOf = await historiesOf(
    db,
    rows.map(({ id }) => id),
  );
  return rows.map((row) => {
    const { jobId, status, note, reason, lastSeen } = row;
    const job = lastSeen ? fromJson(lastSeen) : offeredJobOf(jobs.get(jobId)!);
    const history = historyOf(row.id);
    return { ...presentBetween(row, caller.orgId), jobId, status, note, reason, job, history };
  });
}

export async function findOffer(read: Read, id: string): Promise<JobOffer | undefined> {
  const rows = await visibleOffers(read).where("jobOffers.id", "=", id).execute();
  return (await presentOffers(read, rows))[0];
}

const SIDES = { sent: "fromOrgId", received: "toOrgId" } as const;

export async function listOffers(
  read: Read,
  query: z.output<typeof JobOfferQuery>,
): Promise<Page<JobOffer>> {
  const { direction, status, jobId } = query;
  let offers = visibleOffers(read);
  if (status) offers = offers.where("status", "=", status);
  if (jobId) offers = offers.where("jobId", "=", jobId);
  const order = { by: "jobOffers.createdAt", direction: "desc" } as const;
  // An "or" would make the database sort all of the firm's offers; two index scans stop at a page.
  const rows: NamedOffer[] = [];
  for (const side of direction ? [SIDES[direction]] : Object.values(SIDES)) {
    rows.push(
      ...(await keyset(offers.where(side, "=", read.caller.orgId), order, query).execute()),
    );
  }
  rows.sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1));
  const page = pageFrom(rows, order, query, (row) => row);
  return { ...page, items: await presentOffers(read, page.items) };
}

/** Any firm's. */
export function offerRowById(db: Db, id: string): Promise<OfferRow | undefined> {
  return db.selectFrom("jobOffers").selectAll().where("id", "=", id).executeTakeFirst();
}

/** A job has at most one offer that is open or accepted. */
export function liveOfferOf(db: Db, jobId: string): Promise<OfferRow | undefined> {
  return db
    .selectFrom("jobOffers")
    .selectAll()
    .where("jobId", "=", jobId)
    .where("lastSeen", "is", null)
    .executeTakeFirst();
}

/** The unfinished jobs that are offered or carried over a link, in the order to lock them. */
export async function openJobIdsOver(db: Db, linkId: string): Promise<string[]> {
  const rows = await db
    .selectFrom("jobOffers")
    .innerJoin("jobs", "jobs.id", "jobId")
    .select("jobId")
    .where("linkId", "=", linkId)
    .where("lastSeen", "is", null)
    .where("finishedAt", "is", null)
    .orderBy("jobId")
    .execute();
  return rows.map(({ jobId }) => jobId);
}

export async function insertOffer(db: Db, offer: NewRow<"jobOffers">): Promise<void> {
  await db.insertInto("jobOffers").values(offer).execute();
}

export async function updateOffer(
  { db, now }: Scope,
  id: string,
  change: RowChange<"jobOffers">,
): Promise<void> {
  await db
    .updateTable("jobOffers")
    .set({ ...change, changedAt: now })
    .where("id", "=", id)
    .execute();
}

/** When the job's present driver reached its pickup, or took its freight over. */
export async function inHandSince(db: Db, job: JobRow): Promise<number | undefined> {
  const event = await db
    .selectFrom("jobEvents")
    .select("at")
    .where("jobId", "=", job.id)
    .where((where) =>
      where("kind", "=", "handover").or(where("kind", "=", "step").and("status", "=", "at_pickup")),
    )
    .orderBy("sequence", "desc")
    .limit(1)
    .executeTakeFirst();
  return event?.at;
}

/** The last offer of a job that a firm had accepted, and that went back to its owner. */
export function lastReturnedBy(
  db: Db,
  jobId: string,
  carrierId: string,
): Promise<OfferRow | undefined> {
  return db
    .selectFrom("jobOffers")
    .selectAll()
    .where("jobId", "=", jobId)
    .where("toOrgId", "=", carrierId)
    .where("status", "=", "returned")
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
}
