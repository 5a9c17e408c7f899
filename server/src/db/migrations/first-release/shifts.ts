export const shiftsTables = {};
