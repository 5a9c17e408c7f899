export const deliveriesTables = {};
