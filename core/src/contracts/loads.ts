export const loadsOwnWork = {};
