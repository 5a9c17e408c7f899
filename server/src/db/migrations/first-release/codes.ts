export const codesTables = {};
