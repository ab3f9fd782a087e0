const { createTransformer } = require('babel-jest')

// As under Metro, a module loads when it is first used, which spares most of every library.
module.exports = createTransformer({
  configFile: false,
  presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }]],
  plugins: ['@babel/plugin-transform-export-namespace-from']
})
