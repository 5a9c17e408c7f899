export const jobsOwnWork = {};
