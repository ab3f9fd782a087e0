export function requestRoutes() {}
