import type { Page } from "@tjd/core/contracts/common";
import type { LoadCounts, LoadQueueQuery, QueuedLoad } from "@tjd/core/contracts/loads";
import { iso } from "@tjd/core/time/iso";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { nameOf } from "../db/names";
import { readPage } from "../db/paging";
import type { Schema } from "../db/schema";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";

/** Nobody waits at a dock for a job that has ended, but its photos may still need a review. */
function queued({ db, caller }: Read): SelectQueryBuilder<Schema, "loadChecks" | "jobs", object> {
  return db
    .selectFrom("loadChecks")
    .innerJoin("jobs", "jobs.id", "jobId")
    .where("loadChecks.orgId", "=", caller.orgId)
    .where("queue", "is not", null)
    .where((where) => where.or([where("queue", "=", "review"), where("finishedAt", "is", null)]));
}

/** A column of `jobs`, as the driver of the outer query's check had it. */
export function asChecked(
  term: "customer" | "pickupAddress",
  version = "loadChecks.jobVersion",
): RawBuilder<string> {
  return sql`coalesce((select had.${sql.ref(term)} from "jobVersions" had
    where had."ownerOrgId" = jobs."ownerOrgId" and had.number = jobs.number
      and had.version = ${sql.ref(version)}), jobs.${sql.ref(term)})`;
}

export function listQueue(
  read: Read,
  query: z.output<typeof LoadQueueQuery>,
): Promise<Page<QueuedLoad>> {
  const loads = queued(read)
    .selectAll("loadChecks")
    .select([
      "jobs.number as jobNumber",
      asChecked("customer").as("customer"),
      asChecked("pickupAddress").as("pickupAddress"),
      nameOf("loadChecks.driverId", "submittedAt", "receivedAt").as("driverName"),
    ])
    .where("queue", "=", query.list);
  return readPage(loads, { by: "loadChecks.receivedAt", direction: "asc" }, query, (row) => ({
    ...row,
    submittedAt: iso(row.submittedAt),
    receivedAt: iso(row.receivedAt),
    regos: fromJson(row.regos),
    photoKeys: fromJson(row.photoKeys),
    failures: fromJson(row.failures),
  }));
}

export function countQueues(read: Read): Promise<LoadCounts> {
  return queued(read)
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere("queue", "=", "waiting").as("waiting"),
      fn.countAll<number>().filterWhere("queue", "=", "review").as("review"),
    ])
    .executeTakeFirstOrThrow();
}
