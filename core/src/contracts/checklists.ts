export const checklistsFirm = {};
