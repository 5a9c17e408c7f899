export const complianceTables = {};
