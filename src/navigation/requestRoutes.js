export const requestRoutes = []
