import { refuse, type Refusal } from "../refusals";

export const LINK_ANSWERS = ["active", "rejected", "revoked"] as const;
export const LINK_STATUSES = ["pending", ...LINK_ANSWERS] as const;
export type LinkAnswer = (typeof LINK_ANSWERS)[number];
export type LinkStatus = (typeof LINK_STATUSES)[number];

interface Link {
  fromOrgId: string;
  toOrgId: string;
  status: LinkStatus;
}

export function otherFirm(between: Omit<Link, "status">, orgId: string): string {
  return between.fromOrgId === orgId ? between.toOrgId : between.fromOrgId;
}

/** Why a firm cannot ask again, while it has a pending or active link with `partnerName`. */
export function refuseSecondLink(link: Link, orgId: string, partnerName: string): Refusal {
  if (link.status === "active") return refuse("link_exists", partnerName);
  return refuse(link.fromOrgId === orgId ? "link_requested" : "link_awaits_you", partnerName);
}

/** The firm that was asked accepts or rejects. Either firm revokes, a request included. */
export function checkLinkAnswer(link: Link, orgId: string, to: LinkAnswer): Refusal | null {
  const isOpen = link.status === "pending" || (link.status === "active" && to === "revoked");
  if (!isOpen) return refuse("link_answered", link.status);
  return to === "revoked" || link.toOrgId === orgId ? null : refuse("link_not_yours_to_answer");
}
