export const offlineProblems = {};
