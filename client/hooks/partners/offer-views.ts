/** Each view of the queue, as the server's list is asked for it. */
export const OFFER_VIEWS = {
  waiting: { direction: "received", status: "offered" },
  received: { direction: "received" },
  sent: { direction: "sent" },
} as const;

export type OfferView = keyof typeof OFFER_VIEWS;
