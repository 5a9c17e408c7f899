import type { Organisation } from "@tjd/core/contracts/accounts";
import type { Job } from "@tjd/core/contracts/jobs";
import type { JobOffer, PartnerLink } from "@tjd/core/contracts/partners";
import type { LinkAnswer } from "@tjd/core/partners/links";
import type { OfferAnswer } from "@tjd/core/partners/offers";
import type { Person } from "../testing/person";

export async function requestLink(admin: Person, otherAdmin: Person): Promise<PartnerLink> {
  const { code } = await otherAdmin.get<Organisation>("/organisation");
  return admin.post("/partner-links", { code });
}

export function answerLink(
  admin: Person,
  link: { id: string },
  status: LinkAnswer,
): Promise<PartnerLink> {
  return admin.patch(`/partner-links/${link.id}`, { status });
}

export async function linkFirms(admin: Person, otherAdmin: Person): Promise<PartnerLink> {
  return answerLink(otherAdmin, await requestLink(admin, otherAdmin), "active");
}

/** Offers a draft to the firm that `partner` belongs to. */
export function offerJob(
  dispatcher: Person,
  job: { id: string },
  partner: Person,
  note?: string,
): Promise<JobOffer> {
  return dispatcher.post("/job-offers", { jobId: job.id, toOrgId: partner.user.orgId, note });
}

export function answerOffer(
  dispatcher: Person,
  offer: { id: string },
  status: OfferAnswer,
  reason?: string,
): Promise<JobOffer> {
  return dispatcher.patch(`/job-offers/${offer.id}`, { status, reason });
}

/** A linked firm's dispatcher accepts a draft, and schedules it for their own driver and truck. */
export async function subcontractJob(
  owner: Person,
  job: { id: string },
  carrier: { dispatcher: Person; driver: { id: string }; truck: { id: string } },
): Promise<JobOffer> {
  const { dispatcher, driver, truck } = carrier;
  const offer = await answerOffer(dispatcher, await offerJob(owner, job, dispatcher), "accepted");
  await dispatcher.patch<Job>(`/jobs/${job.id}`, { driverId: driver.id, vehicleId: truck.id });
  return offer;
}
