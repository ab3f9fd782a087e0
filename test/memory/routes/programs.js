export function programRoutes() {}
