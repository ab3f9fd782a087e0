export const communityRoutes = []
