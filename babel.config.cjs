module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The first is for zod. The worklets plugin must come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin']
}
