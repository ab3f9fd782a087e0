export function meetupRoutes() {}
