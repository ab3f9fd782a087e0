export * from './arrivals.js'
export * from './notificationsApi.js'
export * from './permissionApi.js'
