import { organisationOf } from "../accounts/organisation-queries";
import { raiseAlert, type NewAlert } from "../alerts/raise";
import { newId } from "../db/ids";
import type { Write } from "../http/context";
import { jobTitle } from "../jobs/alerts";
import type { JobRow } from "../jobs/queries";
import type { OfferRow } from "./offer-queries";

export interface Deal {
  offer: OfferRow;
  job: JobRow;
}

/** `what` goes between the job and the firm: "Job 12 (Acme) was declined by Coastal Freight". */
async function sentence(
  write: Write,
  job: JobRow,
  what: string,
  orgId: string,
  reason: string,
): Promise<string> {
  const { name } = await organisationOf(write.db, orgId);
  return `${jobTitle(job)} ${what} ${name}${reason ? `: ${reason}` : "."}`;
}

/** Leads to the offer, as the partner may not be able to open the job. */
export async function tellPartner(
  write: Write,
  { offer, job }: Deal,
  kind: NewAlert["kind"],
  what: string,
  reason = "",
): Promise<void> {
  await raiseAlert(write, {
    kind,
    orgId: offer.toOrgId,
    refId: offer.id,
    occasion: newId(),
    detail: { offerId: offer.id },
    message: await sentence(write, job, what, offer.fromOrgId, reason),
  });
}

export async function tellOfferer(
  write: Write,
  { offer, job }: Deal,
  kind: NewAlert["kind"],
  what: string,
  reason = "",
): Promise<void> {
  await raiseAlert(write, {
    kind,
    orgId: offer.fromOrgId,
    refId: job.id,
    occasion: newId(),
    jobId: job.id,
    message: await sentence(write, job, what, offer.toOrgId, reason),
  });
}
