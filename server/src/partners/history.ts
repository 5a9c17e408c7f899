import type { OfferEventKind } from "@tjd/core/partners/offers";
import { newId } from "../db/ids";
import type { Write } from "../http/context";
import { auditForBoth } from "../jobs/shared-audit";
import { insertOfferEvent } from "./history-queries";
import type { OfferRow } from "./offer-queries";

/** The audit log's words for the entries whose text is a note. Any other's is a reason. */
const NOTE_ACTIONS: Partial<Record<OfferEventKind, string>> = {
  offered: "offered",
  note_changed: "note to partner changed",
};

/** Adds to an offer's history, and to both firms' audit logs. */
export async function recordOfferEvent(
  write: Write,
  offer: OfferRow,
  kind: OfferEventKind,
  text: string,
  byUserId: string | null = write.caller.id,
): Promise<void> {
  const { db, caller, now } = write;
  const offerId = offer.id;
  await insertOfferEvent(db, { id: newId(), offerId, kind, text, byUserId, at: now });
  const noteAction = NOTE_ACTIONS[kind];
  await auditForBoth({ ...write, caller: { ...caller, id: byUserId } }, offer, {
    action: noteAction ?? `offer ${kind}`,
    subjectKind: "job",
    subjectId: offer.jobId,
    after: { offerId, [noteAction ? "note" : "reason"]: text },
  });
}
