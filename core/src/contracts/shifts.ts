export const shiftsFirm = {};
export const shiftsOwnWork = {};
