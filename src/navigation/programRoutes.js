export const programRoutes = []
