export const checklistsTables = {};
