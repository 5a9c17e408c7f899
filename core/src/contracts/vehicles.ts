export const vehiclesFirm = {};
