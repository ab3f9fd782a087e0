export const episodeRoutes = []
