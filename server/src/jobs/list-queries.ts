import { can } from "@tjd/core/access/roles";
import type { Page } from "@tjd/core/contracts/common";
import type { JobsQuery, JobSummary } from "@tjd/core/contracts/jobs";
import { isFinished } from "@tjd/core/jobs/states";
import { sql, type SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { keyset, readPage, type PageOrder } from "../db/paging";
import type { Schema } from "../db/schema";
import type { Read } from "../http/context";
import { presentSummary, SUMMARY_COLUMNS, type SummaryRow } from "./present";
import { holdsWords } from "./search-queries";

type Query = z.output<typeof JobsQuery>;
type Jobs = SelectQueryBuilder<Schema, "jobs", Omit<SummaryRow, "driverName" | "vehicleRego">>;

// Written as its partial index is, so that the database can match the two.
const NEEDS_ACTION = sql<boolean>`("hasConflict" = 1 or "deliveryProblem" = 'not_delivered')`;
const DRIVER_NAME = sql<string | null>`(select name from users where id = jobs."driverId")`;
const VEHICLE_REGO = sql<string | null>`(select rego from vehicles where id = jobs."vehicleId")`;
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
  if (view === "needs_action") jobs = jobs.where(NEEDS_ACTION);
  if (query.driverId) jobs = jobs.where("driverId", "=", query.driverId);
  if (query.vehicleId) jobs = jobs.where("vehicleId", "=", query.vehicleId);
  if (query.from !== undefined) jobs = jobs.where("windowStart", ">=", query.from);
  if (query.to !== undefined) jobs = jobs.where("windowStart", "<", query.to);
  if (!search) return jobs;
  const number = numberSought(query);
  return number ? jobs.where("number", "=", Number(number)) : jobs.where(holdsWords(search));
}

/** One query, whose cost does not grow with the number of jobs stored. */
export function listJobs({ db, caller }: Read, query: Query): Promise<Page<JobSummary>> {
  const order: PageOrder = {
    by: "jobs.windowStart",
    direction: query.order === "latest" ? "desc" : "asc",
  };
  const present = (row: SummaryRow): JobSummary => presentSummary(row, caller);
  const jobs = narrowed(db.selectFrom("jobs").select(SUMMARY_COLUMNS), query);
  if (!can(caller, "watch")) {
    const own = jobs.where("driverId", "=", caller.id).where("status", "<>", "draft");
    return readPage(own.select(NAMES), order, query, present);
  }

  // These have their own indexes, so the firm is written as a test that no index can serve.
  if (query.driverId || query.vehicleId || numberSought(query)) {
    const visible = sql<boolean>`(${caller.orgId} in ("ownerOrgId", "assigneeOrgId")) is true`;
    return readPage(jobs.where(visible).select(NAMES), order, query, present);
  }

  // An "or" would make the database sort all of the firm's jobs; two index scans stop at a page.
  const onePage = (side: Jobs): Jobs =>
    db.selectFrom(keyset(side, order, query).as("jobs")).selectAll() as unknown as Jobs;
  const carried = jobs.where("assigneeOrgId", "=", caller.orgId);
  const subcontracted = jobs
    .where("ownerOrgId", "=", caller.orgId)
    .whereRef("ownerOrgId", "<>", "assigneeOrgId");
  const both = db.selectFrom(onePage(carried).unionAll(onePage(subcontracted)).as("jobs"));
  return readPage(both.selectAll().select(NAMES), order, { limit: query.limit }, present);
}
