export * from './refreshUser.js'
export * from './sessionSlice.js'
