export * from './episodesApi.js'
