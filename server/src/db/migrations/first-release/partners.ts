export const partnersTables = {};
