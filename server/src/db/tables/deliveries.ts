import type { ProofNote } from "@tjd/core/contracts/deliveries";
import type { DeliveryException, FailedDeliveryReason } from "@tjd/core/deliveries/outcomes";
import { flag, instant, integer, json, nullable, ref, table, text } from "../table";
import { madeOnColumns, positionColumns, receiptColumns } from "./columns";

const captures = table({
  id: text(),
  jobId: ref("jobs"),
  /** The firm of whoever recorded it. */
  orgId: ref("organisations"),
  byUserId: ref("users"),
  enteredByOffice: flag(),
  /** The units of the driver's shift. With none, those planned in `jobVersion` stand. */
  vehicleId: nullable(text()),
  trailerIds: nullable(json<string[]>()),
  photoKeys: json<string[]>(),
  note: text(),
  at: instant(),
  ...madeOnColumns,
  ...positionColumns,
  ...receiptColumns,
})
  .appendOnly()
  .index("byJob", ["jobId", "at", "id"])
  .index("byTime", ["orgId", "at", "id"])
  .index("byUser", ["byUserId", "at", "id"]);

export const deliveriesTables = {
  proofs: captures.with({
    receiverName: text(),
    signatureKey: nullable(text()),
    itemCount: nullable(integer()),
    exception: nullable(text<DeliveryException>()),
    /** Set when it was recorded but not applied. */
    refusedReason: nullable(text()),
  }),
  /** Corrections, and the decision on a proof that was refused. */
  proofNotes: table({
    id: text(),
    proofId: ref("proofs"),
    kind: text<ProofNote["kind"]>(),
    text: text(),
    byUserId: ref("users"),
    at: instant(),
  })
    .appendOnly()
    .index("byProof", ["proofId"])
    .index("byUser", ["byUserId"]),
  failedDeliveries: captures.with({ reason: text<FailedDeliveryReason>() }),
};
