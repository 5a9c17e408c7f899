export const vehiclesTables = {};
