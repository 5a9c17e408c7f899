import { isFinished } from "@tjd/core/jobs/states";
import { checkReturn, isSubcontracted, type OfferAnswer } from "@tjd/core/partners/offers";
import { toJson } from "../db/table";
import type { Write } from "../http/context";
import type { JobMoved } from "../jobs/after-move";
import { tellDrivers } from "../jobs/alerts";
import { lockJob, updateJob, type JobChange, type JobRow } from "../jobs/queries";
import { recordMove } from "../jobs/record-move";
import { releaseLoad } from "../loads/voiding";
import { tellOfferer, tellPartner, type Deal } from "./alerts";
import { recordOfferEvent } from "./history";
import { liveLinkBetween } from "./link-queries";
import { liveOfferOf, offeredJobOf, openJobIdsOver, updateOffer } from "./offer-queries";

const LINK_REVOKED = "The link was revoked";
const NO_LONGER_LOADED = `${LINK_REVOKED}, and the load is no longer approved. Check that the freight is off the truck`;

/** A job crosses between firms with nothing of the last one's plan. */
export function withoutPlan(job: JobRow): JobChange {
  return {
    driverId: null,
    vehicleId: null,
    trailerIds: toJson<string[]>([]),
    plannedStart: job.windowStart,
    workMinutes: null,
  };
}

/** Records an answer, and takes the offer out of the partner's queue. */
export async function recordAnswer(
  write: Write,
  deal: Deal,
  status: OfferAnswer,
  reason = "",
  byUserId: string | null = write.caller.id,
): Promise<void> {
  const { offer, job } = deal;
  const lastSeen = status === "accepted" ? null : toJson(offeredJobOf(job));
  await updateOffer(write, offer.id, { status, reason, lastSeen });
  if (job.offeredToOrgId) await updateJob(write, job, { offeredToOrgId: null });
  await recordOfferEvent(write, offer, status, reason, byUserId);
}

/** Ends an offer that nobody accepted, and tells the firm that did not end it. */
export async function closeOffer(
  write: Write,
  deal: Deal,
  status: "declined" | "withdrawn",
  reason?: string,
): Promise<void> {
  await recordAnswer(write, deal, status, reason);
  await (write.caller.orgId === deal.offer.fromOrgId
    ? tellPartner(write, deal, "job_changed", "was withdrawn by", reason)
    : tellOfferer(write, deal, "job_declined", "will not be carried by", reason));
}

/** Gives an accepted job back to its owner as a draft. The carrier keeps what it recorded. */
export async function returnJob(
  write: Write,
  deal: Deal,
  reason: string,
  byUserId: string | null = write.caller.id,
): Promise<void> {
  const { offer, job: before } = deal;
  const move = { status: "draft", kind: "returned", reason } as const;
  const { job } = await recordMove(write, before, move, withoutPlan(before));
  await releaseLoad(write, job.id);
  await tellDrivers(write, before, job, null);
  await updateJob(write, job, { assigneeOrgId: job.ownerOrgId });

  await recordAnswer(write, { offer, job }, "returned", reason, byUserId);
  await tellOfferer(write, deal, "job_declined", "is back with you from", reason);
  if (!byUserId || write.caller.orgId === offer.fromOrgId) {
    await tellPartner(write, deal, "job_changed", "went back to", reason);
  }
}

/** A revoked link withdraws its open offers and returns its jobs that are not yet loaded. */
export async function endOffersOver(write: Write, linkId: string): Promise<void> {
  for (const jobId of await openJobIdsOver(write.db, linkId)) {
    const job = (await lockJob(write, jobId))!;
    const offer = await liveOfferOf(write.db, jobId);
    if (offer?.linkId !== linkId) continue;
    if (offer.status === "offered")
      await closeOffer(write, { offer, job }, "withdrawn", LINK_REVOKED);
    else if (!checkReturn(job.status)) await returnJob(write, { offer, job }, LINK_REVOKED);
  }
}

/** Only its load kept a job with a former partner, so without that it goes back to its owner. */
export async function returnIfUnlinked(write: Write, job: JobRow): Promise<void> {
  if (!isSubcontracted(job) || checkReturn(job.status)) return;
  const link = await liveLinkBetween(write.db, job.ownerOrgId, job.assigneeOrgId);
  const offer = link?.status !== "active" && (await liveOfferOf(write.db, job.id));
  if (offer) await returnJob(write, { offer, job }, NO_LONGER_LOADED, null);
}

export async function withdrawOfferOfFinished(write: Write, { job }: JobMoved): Promise<void> {
  const offer =
    isFinished(job.status) && job.offeredToOrgId && (await liveOfferOf(write.db, job.id));
  if (offer) await closeOffer(write, { offer, job }, "withdrawn", `The job was ${job.status}`);
}
