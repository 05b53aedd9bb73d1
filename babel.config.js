module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  env: {
    // Metro does not tree-shake, so this leaves out unused Paper components.
    production: {plugins: ['react-native-paper/babel']},
  },
};
