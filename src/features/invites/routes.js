export const inviteRoutes = {};
