export * from './programsApi.js'
