import type { OfferedJob } from "@tjd/core/contracts/partners";
import type { LinkStatus } from "@tjd/core/partners/links";
import type { OfferEventKind, OfferStatus } from "@tjd/core/partners/offers";
import { instant, json, nullable, ref, table, text } from "../table";

const betweenColumns = {
  id: text(),
  fromOrgId: ref("organisations"),
  toOrgId: ref("organisations"),
  createdAt: instant(),
  changedAt: instant(),
};

export const partnersTables = {
  partnerLinks: table({
    ...betweenColumns,
    /** The two ids in order, so that a pair has one live link whichever of them asked. */
    pair: text(),
    status: text<LinkStatus>(),
  })
    .unique("liveByPair", ["pair"], `"status" in ('pending', 'active')`)
    .index("sent", ["fromOrgId", "status"])
    .index("received", ["toOrgId", "status"]),
  /** An offer changes only under its job's lock. */
  jobOffers: table({
    ...betweenColumns,
    linkId: ref("partnerLinks"),
    jobId: ref("jobs"),
    status: text<OfferStatus>(),
    note: text(),
    reason: text(),
    /** The job as it was when the offer ended. What becomes of it is not the partner's to see. */
    lastSeen: nullable(json<OfferedJob>()),
  })
    .index("sentByJob", ["jobId", "fromOrgId", "createdAt", "id"])
    .index("receivedByJob", ["jobId", "toOrgId", "createdAt", "id"])
    .index("byLink", ["linkId"])
    .index("sent", ["fromOrgId", "createdAt", "id"])
    .index("received", ["toOrgId", "createdAt", "id"])
    .index("sentByStatus", ["fromOrgId", "status", "createdAt", "id"])
    .index("receivedByStatus", ["toOrgId", "status", "createdAt", "id"]),
  offerEvents: table({
    id: text(),
    offerId: ref("jobOffers"),
    kind: text<OfferEventKind>(),
    at: instant(),
    /** Null when nobody chose it. */
    byUserId: nullable(ref("users")),
    text: text(),
  })
    .appendOnly()
    .index("byOffer", ["offerId", "at", "id"]),
};
