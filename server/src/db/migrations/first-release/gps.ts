export const gpsTables = {};
