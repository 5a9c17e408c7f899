export type PartnersParams = {
  Partners: undefined;
  Offers: undefined;
  Offer: { offerId: string };
};
