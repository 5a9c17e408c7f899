import { groupBy } from "@tjd/core/group-by";
import type { Db, Row } from "../db/schema";
import { fromJson } from "../db/table";

type RefusedRow = Row<"refusedRecords">;
type JobRecord = Pick<RefusedRow, "id" | "jobId">;

/** The records that lead up to a delivery, and where each is stored once it applies. */
const TABLES = {
  job_event: "jobEvents",
  load_check: "checklistResponses",
  load_code: "loadDecisions",
  load_self_approval: "loadDecisions",
  failed_delivery: "failedDeliveries",
} as const;
export type TripKind = keyof typeof TABLES;

export const isTripKind = (kind: string): kind is TripKind => kind in TABLES;

export function idOnceApplied({ id, request }: RefusedRow): string {
  return (fromJson(request).id as string | undefined) ?? id;
}

export function recordsHolding(db: Db, kind: TripKind, ids: string[]): Promise<JobRecord[]> {
  return db.selectFrom(TABLES[kind]).select(["id", "jobId"]).where("id", "in", ids).execute();
}

async function appliedOfKind(db: Db, kind: string, ids: string[]): Promise<JobRecord[]> {
  if (isTripKind(kind)) return recordsHolding(db, kind, ids);
  if (kind !== "proof_of_delivery") return [];
  return db
    .selectFrom("proofNotes")
    .innerJoin("proofs", "proofs.id", "proofId")
    .select(["proofs.id", "jobId"])
    .where("proofId", "in", ids)
    .where("kind", "=", "accepted")
    .execute();
}

/** Those that have applied since: sent again, or taken with an accepted delivery. */
export async function appliedAmong(db: Db, records: RefusedRow[]): Promise<Set<RefusedRow>> {
  const applied = new Set<RefusedRow>();
  for (const [kind, ofKind] of groupBy(records, (record) => record.kind)) {
    const found = await appliedOfKind(db, kind, ofKind.map(idOnceApplied));
    const jobIds = new Map(found.map(({ id, jobId }) => [id, jobId]));
    for (const record of ofKind) {
      if (jobIds.get(idOnceApplied(record)) === record.jobId) applied.add(record);
    }
  }
  return applied;
}
