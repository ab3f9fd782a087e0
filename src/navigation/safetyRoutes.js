export const safetyRoutes = []
