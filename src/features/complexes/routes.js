export const complexRoutes = {};
