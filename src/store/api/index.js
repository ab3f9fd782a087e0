export * from './api.js'
export * from './pagedList.js'
export * from './request.js'
