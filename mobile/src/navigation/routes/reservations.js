export const reservationsRoutes = {};
