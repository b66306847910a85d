export const channelsProblems = {};
