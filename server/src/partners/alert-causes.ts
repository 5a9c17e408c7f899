import type { Cause } from "../alerts/causes";
import { jobTitle } from "../jobs/alerts";
import { LINK, OFFER, type LinkFacts, type OfferFacts } from "./alert-queries";

export const linkRequested: Cause<"partner_request", LinkFacts> = {
  kind: "partner_request",
  subject: LINK,
  find({ status, toOrgId: orgId, fromName }) {
    const message = `${fromName} asks to link with you, so that you can offer each other jobs.`;
    return {
      alerts: status === "pending" ? [{ orgId, message }] : [],
      otherwise: `Link ${status === "active" ? "accepted" : status}`,
    };
  },
};

/** Leads to the offer, as the partner cannot open the job. */
export const offerWaiting: Cause<"job_offer", OfferFacts> = {
  kind: "job_offer",
  subject: OFFER,
  find(offer) {
    const { id: offerId, status, toOrgId: orgId, fromName } = offer;
    const message = `${jobTitle(offer)} is offered to you by ${fromName}.`;
    return {
      alerts: status === "offered" ? [{ orgId, message, detail: { offerId } }] : [],
      otherwise: `Offer ${status}`,
    };
  },
};
