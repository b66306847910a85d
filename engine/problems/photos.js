export const photosProblems = {};
