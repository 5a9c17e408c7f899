export const fatigueTables = {};
