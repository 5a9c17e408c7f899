import { can } from "@tjd/core/access/roles";
import type { Page } from "@tjd/core/contracts/common";
import type { FailedDelivery, Proof, ProofNote } from "@tjd/core/contracts/deliveries";
import { iso } from "@tjd/core/time/iso";
import { sql, type RawBuilder } from "kysely";
import { nameOf } from "../db/names";
import { readPage } from "../db/paging";
import type { Db, NewRow, Row } from "../db/schema";
import type { Read } from "../http/context";
import type { JobRow } from "../jobs/queries";
import { withConsignments } from "./consignment";
import { presentCapture, presentProof } from "./present";

type Paging = { cursor?: string; limit: number };

/** An office sees its own firm's records, and all of a job that it owns; a driver, only their own. */
function inScope({ caller }: Read, job: JobRow | undefined): RawBuilder<boolean> {
  const tests = [
    job && sql`"jobId" = ${job.id}`,
    job?.ownerOrgId !== caller.orgId && sql`"orgId" = ${caller.orgId}`,
    !can(caller, "watch") && sql`"byUserId" = ${caller.id}`,
  ];
  return sql`${sql.join(tests.filter(Boolean), sql` and `)}`;
}

export async function insertProof(db: Db, proof: NewRow<"proofs">): Promise<void> {
  await db.insertInto("proofs").values(proof).execute();
}

export async function insertProofNote(db: Db, note: NewRow<"proofNotes">): Promise<void> {
  await db.insertInto("proofNotes").values(note).execute();
}

export async function insertFailure(db: Db, failure: NewRow<"failedDeliveries">): Promise<void> {
  await db.insertInto("failedDeliveries").values(failure).execute();
}

/** The last to reach the server. */
export function latestFailure(db: Db, jobId: string): Promise<Row<"failedDeliveries"> | undefined> {
  return db
    .selectFrom("failedDeliveries")
    .selectAll()
    .where("jobId", "=", jobId)
    .orderBy("receivedAt", "desc")
    .orderBy("id", "desc")
    .executeTakeFirst();
}

async function withNotes(db: Db, rows: Row<"proofs">[]): Promise<Proof[]> {
  if (rows.length === 0) return [];
  const found = await db
    .selectFrom("proofNotes")
    .selectAll()
    .select(nameOf("byUserId", "at").as("byName"))
    .where(
      "proofId",
      "in",
      rows.map((row) => row.id),
    )
    .orderBy("at")
    .orderBy("id")
    .execute();
  const notes = new Map<string, ProofNote[]>(rows.map((row) => [row.id, []]));
  for (const { proofId, id, kind, text, byName, at } of found) {
    notes.get(proofId)!.push({ id, kind, text, byName, at: iso(at) });
  }
  return (await withConsignments(db, rows)).map((row) => presentProof(row, notes.get(row.id)!));
}

/** Any firm's: check that the caller may see its job. */
export async function proofsBy(db: Db, field: "id" | "jobId", value: string): Promise<Proof[]> {
  const proofs = db.selectFrom("proofs").selectAll().where(field, "=", value);
  return withNotes(db, await proofs.orderBy("at").execute());
}

export async function listProofs(
  read: Read,
  job: JobRow | undefined,
  page: Paging,
): Promise<Page<Proof>> {
  const proofs = read.db.selectFrom("proofs").selectAll().where(inScope(read, job));
  const order = { by: "proofs.at", direction: "desc" } as const;
  const { items, nextCursor } = await readPage(proofs, order, page, (row) => row);
  return { items: await withNotes(read.db, items), nextCursor };
}

export async function listFailures(
  read: Read,
  job: JobRow | undefined,
  page: Paging,
): Promise<Page<FailedDelivery>> {
  const failures = read.db.selectFrom("failedDeliveries").selectAll();
  const { items, nextCursor } = await readPage(
    failures.where(inScope(read, job)),
    { by: "failedDeliveries.at", direction: "desc" },
    page,
    (row) => row,
  );
  const rows = await withConsignments(read.db, items);
  return { items: rows.map((row) => ({ ...presentCapture(row), reason: row.reason })), nextCursor };
}

export function proofRowById(db: Db, id: string): Promise<Row<"proofs">> {
  return db.selectFrom("proofs").selectAll().where("id", "=", id).executeTakeFirstOrThrow();
}

export function originOf(
  db: Db,
  table: "proofs" | "failedDeliveries",
  id: string,
): Promise<{ jobId: string; orgId: string; byUserId: string } | undefined> {
  return db
    .selectFrom(table)
    .select(["jobId", "orgId", "byUserId"])
    .where("id", "=", id)
    .executeTakeFirst();
}
