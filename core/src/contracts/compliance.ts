export const complianceOwnWork = {};
