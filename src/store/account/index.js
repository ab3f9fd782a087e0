export * from './accountApi.js'
export * from './liveCode.js'
export * from './shareLanguage.js'
export * from './signOut.js'
