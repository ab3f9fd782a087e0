export * from './runtimeSlice.js'
export * from './signals.js'
export * from './useServerNow.js'
