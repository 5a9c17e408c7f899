import type { ProofNote } from "@tjd/core/contracts/deliveries";
import type { DeliveryException, FailedDeliveryReason } from "@tjd/core/deliveries/outcomes";
import { flag, instant, integer, json, nullable, ref, table, text } from "../../table";
import { positionColumns, receiptColumns } from "./columns";

const captureColumns = {
  id: text(),
  jobId: ref("jobs"),
  /** The firm of whoever recorded it. */
  orgId: ref("organisations"),
  byUserId: ref("users"),
  enteredByOffice: flag(),
  photoKeys: json<string[]>(),
  note: text(),
  at: instant(),
  ...positionColumns,
  ...receiptColumns,
};

const indexes: (keyof typeof captureColumns)[][] = [
  ["jobId", "at", "id"],
  ["orgId", "at", "id"],
  ["byUserId", "at", "id"],
];
const captureOptions = { indexes, appendOnly: true };

export const deliveriesTables = {
  proofs: table(
    {
      ...captureColumns,
      receiverName: text(),
      signatureKey: nullable(text()),
      itemCount: nullable(integer()),
      exception: nullable(text<DeliveryException>()),
      /** Set when it was recorded but not applied. */
      refusedReason: nullable(text()),
    },
    captureOptions,
  ),
  /** Corrections, and the decision on a proof that was refused. */
  proofNotes: table(
    {
      id: text(),
      proofId: ref("proofs"),
      kind: text<ProofNote["kind"]>(),
      text: text(),
      byUserId: ref("users"),
      at: instant(),
    },
    { indexes: [["proofId"], ["byUserId"]], appendOnly: true },
  ),
  failedDeliveries: table(
    { ...captureColumns, reason: text<FailedDeliveryReason>() },
    captureOptions,
  ),
};
