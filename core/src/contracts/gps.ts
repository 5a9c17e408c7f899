export const gpsOwnWork = {};
