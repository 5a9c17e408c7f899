export const reportsTables = {};
