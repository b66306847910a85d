export const websiteRoutes = {};
