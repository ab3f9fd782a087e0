export * from './cacheSlice.js'
