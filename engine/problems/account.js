export const accountProblems = {};
