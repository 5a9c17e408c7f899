export type PartnersParams = {
  Partners: undefined;
};
