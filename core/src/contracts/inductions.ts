export const inductionsFirm = {};
export const inductionsOwnWork = {};
