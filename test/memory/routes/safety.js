export function safetyRoutes() {}
