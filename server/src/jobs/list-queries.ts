import { can } from "@tjd/core/access/roles";
import type { Page } from "@tjd/core/contracts/common";
import type { JobsQuery, JobSummary } from "@tjd/core/contracts/jobs";
import { isFinished } from "@tjd/core/jobs/states";
import { sql, type Compilable, type SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { nameOf, regoOf } from "../db/names";
import { keyset, pageFrom, type PageOrder } from "../db/paging";
import { prepared } from "../db/prepared";
import type { Db, Schema } from "../db/schema";
import type { Read } from "../http/context";
import { finishedJobs, startOfToday } from "./count-queries";
import { presentSummary, SUMMARY_COLUMNS, type SummaryRow } from "./present";
import { holdsWords } from "./search-queries";
import { jobsWithWord, rareWordIn } from "./word-queries";

type Query = z.output<typeof JobsQuery> & { rareWord?: string; finishedFrom?: number };
type Jobs = SelectQueryBuilder<Schema, "jobs", Omit<SummaryRow, "driverName" | "vehicleRego">>;

interface Reader {
  orgId: string;
  /** Set for someone who sees only their own jobs. */
  driverId: string | undefined;
}

// Written as its partial index is, so that the database can match the two.
const NEEDS_ACTION = sql<boolean>`("hasConflict" = 1 or "deliveryProblem" = 'not_delivered')`;
const DRIVER_NAME = nameOf<string | null>("jobs.driverId", "jobs.finishedAt");
const VEHICLE_REGO = regoOf<string | null>("jobs.vehicleId", "jobs.finishedAt");
const NAMES = [DRIVER_NAME.as("driverName"), VEHICLE_REGO.as("vehicleRego")] as const;

function numberSought({ search }: Query): string | undefined {
  return search && /^#(\d{1,9})$/.exec(search)?.[1];
}

function narrowed(jobs: Jobs, query: Query): Jobs {
  const { status, view, search } = query;
  if (status) jobs = jobs.where("status", "=", status);
  if (status === "cancelled") jobs = jobs.where("cancelledAt", "is not", null);
  if (view === "unfinished" || (status && !isFinished(status))) {
    jobs = jobs.where("finishedAt", "is", null);
  }
  if (query.finishedFrom !== undefined) jobs = jobs.where("finishedAt", ">=", query.finishedFrom);
  if (view === "needs_action") jobs = jobs.where(NEEDS_ACTION);
  if (query.driverId) jobs = jobs.where("driverId", "=", query.driverId);
  if (query.vehicleId) jobs = jobs.where("vehicleId", "=", query.vehicleId);
  if (query.from !== undefined) jobs = jobs.where("windowStart", ">=", query.from);
  if (query.to !== undefined) jobs = jobs.where("windowStart", "<", query.to);
  if (!search) return jobs;
  const number = numberSought(query);
  return number ? jobs.where("number", "=", Number(number)) : jobs.where(holdsWords(search));
}

function orderOf({ order }: Query): PageOrder {
  return { by: "jobs.windowStart", direction: order === "latest" ? "desc" : "asc" };
}

function selectPage(db: Db, { orgId, driverId }: Reader, query: Query): Compilable<SummaryRow> {
  const order = orderOf(query);
  let jobs = narrowed(db.selectFrom("jobs").select(SUMMARY_COLUMNS), query);
  if (query.rareWord)
    jobs = jobs.where(sql<boolean>`id in (${jobsWithWord(orgId, query.rareWord)})`);
  if (driverId) {
    const own = jobs.where("driverId", "=", driverId).where("status", "<>", "draft");
    return keyset(own.select(NAMES), order, query);
  }

  // These have their own indexes, so the firm is written as a test that no index can serve.
  if (query.driverId || query.vehicleId || query.rareWord || numberSought(query)) {
    const visible = sql<boolean>`(${orgId} in ("ownerOrgId", "assigneeOrgId")) is true`;
    return keyset(jobs.where(visible).select(NAMES), order, query);
  }

  if (query.finishedFrom !== undefined) {
    const ids = finishedJobs(db, orgId, query.finishedFrom).map((side) => side.select("id"));
    const finished = jobs.where(
      "id",
      "in",
      ids.reduce((all, side) => all.unionAll(side)),
    );
    return keyset(finished.select(NAMES), order, query);
  }

  // An "or" would make the database sort all of the firm's jobs; two index scans stop at a page.
  const onePage = (side: Jobs): Jobs =>
    db.selectFrom(keyset(side, order, query).as("jobs")).selectAll() as unknown as Jobs;
  const carried = jobs.where("assigneeOrgId", "=", orgId);
  let subcontracted = jobs
    .where("ownerOrgId", "=", orgId)
    .whereRef("ownerOrgId", "<>", "assigneeOrgId");
  // No index serves these filters, so the second scan stops where the first one's page does.
  if (query.search || query.status === "delivered") {
    const starts = keyset(carried, order, query).clearSelect().select("windowStart");
    const pageEnd = starts.limit(1).offset(sql.lit(query.limit));
    subcontracted = subcontracted.where(
      order.direction === "desc"
        ? sql<boolean>`"windowStart" >= coalesce(${pageEnd}, 0)`
        : sql<boolean>`"windowStart" <= coalesce(${pageEnd}, ${sql.lit(Number.MAX_SAFE_INTEGER)})`,
    );
  }
  const both = db.selectFrom(onePage(carried).unionAll(onePage(subcontracted)).as("jobs"));
  return keyset(both.selectAll().select(NAMES), order, { limit: query.limit });
}

const jobsPage = prepared(selectPage);

/** Its cost does not grow with the number of jobs stored. */
export async function listJobs(read: Read, query: Query): Promise<Page<JobSummary>> {
  const { db, caller } = read;
  const reader = { orgId: caller.orgId, driverId: can(caller, "watch") ? undefined : caller.id };
  const words = numberSought(query) ? undefined : query.search;
  const rareWord = words && (await rareWordIn(db, caller.orgId, words));
  const finishedFrom = query.view === "finished_today" ? startOfToday(read) : undefined;
  const rows = await jobsPage.rows(db, reader, { ...query, rareWord, finishedFrom });
  return pageFrom(rows, orderOf(query), query, (row) => presentSummary(row, caller));
}
