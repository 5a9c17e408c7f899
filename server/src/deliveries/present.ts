import type { FailedDelivery, Proof, ProofNote } from "@tjd/core/contracts/deliveries";
import type { ProofState } from "@tjd/core/deliveries/outcomes";
import { iso } from "@tjd/core/time/iso";
import type { Row } from "../db/schema";
import { fromJson } from "../db/table";
import { presentReceipt } from "../http/device-receipt";
import { presentMadeOn } from "../jobs/versions";

export type Named<Stored> = Stored & Pick<Proof, "byName" | "consignment">;

/** The columns that a proof and a failed delivery share. */
export type CaptureRow = Omit<Row<"failedDeliveries">, "reason">;

export function presentCapture(row: Named<CaptureRow>): Omit<FailedDelivery, "reason"> {
  const { id, jobId, orgId, note, lat, lng, accuracyM, byUserId, byName } = row;
  return {
    id,
    jobId,
    orgId,
    note,
    lat,
    lng,
    accuracyM,
    byUserId,
    byName,
    consignment: row.consignment,
    photoKeys: fromJson(row.photoKeys),
    at: iso(row.at),
    enteredByOffice: row.enteredByOffice === 1,
    ...presentMadeOn(row),
    ...presentReceipt(row),
  };
}

function stateOf(row: Row<"proofs">, notes: ProofNote[]): ProofState {
  const decisions = notes.map((note) => note.kind).filter((kind) => kind !== "correction");
  return decisions.at(-1) ?? (row.refusedReason === null ? "applied" : "conflict");
}

export function presentProof(row: Named<Row<"proofs">>, notes: ProofNote[]): Proof {
  const { receiverName, signatureKey, itemCount, exception, refusedReason } = row;
  return {
    ...presentCapture(row),
    receiverName,
    signatureKey,
    itemCount,
    exception,
    refusedReason,
    state: stateOf(row, notes),
    notes,
  };
}
