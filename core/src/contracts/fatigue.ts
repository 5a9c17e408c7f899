export const fatigueOwnWork = {};
