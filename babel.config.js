module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro does not tree-shake, so this leaves out unused Paper components.
    production: {plugins: ['react-native-paper/babel']},
  },
};
