export const scanProblems = {};
