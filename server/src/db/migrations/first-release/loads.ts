export const loadsTables = {};
