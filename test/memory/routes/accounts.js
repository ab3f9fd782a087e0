export function accountRoutes() {}
