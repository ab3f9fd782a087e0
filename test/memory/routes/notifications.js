export function notificationRoutes() {}
