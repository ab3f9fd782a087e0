export * from './meetupsApi.js'
