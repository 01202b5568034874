export const awardRoutes = {};
