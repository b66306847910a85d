export const websiteProblems = {};
