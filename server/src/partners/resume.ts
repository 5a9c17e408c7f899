import { organisationOf } from "../accounts/organisation-queries";
import { raiseAlert } from "../alerts/raise";
import type { Write } from "../http/context";
import { jobTitle } from "../jobs/alerts";
import type { JobRow } from "../jobs/queries";
import { dropLoadWork } from "../loads/voiding";
import { tellPartner, type Deal } from "./alerts";
import { recordAnswer } from "./endings";
import { recordOfferEvent } from "./history";
import { lastReturnedBy, liveOfferOf, updateOffer } from "./offer-queries";

export const WAS_LOADED =
  "Its driver had loaded the freight, and had not heard that the job went back";

/** Ends whatever the owner arranged meanwhile. Another carrier learns nothing of this one. */
async function dropNewPlan(write: Write, job: JobRow): Promise<void> {
  const reason = "Another truck had already loaded it";
  const offer = await liveOfferOf(write.db, job.id);
  await dropLoadWork(write, job.id);
  if (!offer) return;
  await recordAnswer(write, { offer, job }, "withdrawn", reason, null);
  await tellPartner(write, { offer, job }, "job_already_loaded", "was taken back by", reason);
}

/** Settles a job's offers in favour of the firm that turns out to have had its freight. */
export async function giveBackTo(write: Write, job: JobRow, orgId: string): Promise<void> {
  const offer = await lastReturnedBy(write.db, job.id, orgId);
  await dropNewPlan(write, job);
  if (!offer) return;
  await updateOffer(write, offer.id, { status: "accepted", reason: "", lastSeen: null });
  await recordOfferEvent(write, offer, "resumed", WAS_LOADED, null);
}

export async function tellBothOffices(
  write: Write,
  { offer, job }: Deal,
  outcome: string,
): Promise<void> {
  const { db, caller } = write;
  const { name } = await organisationOf(db, caller.orgId);
  const alert = {
    kind: "job_already_loaded",
    refId: offer.id,
    occasion: String(offer.changedAt),
    message: `${caller.name} of ${name} loaded ${jobTitle(job)} without hearing that it had gone back to its owner. ${outcome}`,
  } as const;
  await raiseAlert(write, { ...alert, orgId: offer.fromOrgId, jobId: job.id });
  await raiseAlert(write, {
    ...alert,
    orgId: offer.toOrgId,
    jobId: job.id,
    detail: { offerId: offer.id },
  });
}
