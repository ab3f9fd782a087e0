// Packages that give React Native their source, or only ES modules.
const UNCOMPILED = [
  '(@[^/]+/)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'nanoid',
  'path-to-regexp',
  'react-redux',
  'standard-navigation',
  'uuid'
]

export default {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/platform'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    'node_modules/.+\\.[jt]sx?$': '<rootDir>/test/app/libraryTransform.cjs',
    '\\.jsx$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/app/nativeModules.js'],
  // With a cold cache, the first test also compiles the app.
  testTimeout: 120_000
}
