export function timelineRoutes() {}
