export const invoicesProblems = {};
