export const inductionsTables = {};
