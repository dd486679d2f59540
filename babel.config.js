module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin must be the last plugin.
  plugins: ['react-native-worklets/plugin'],
};
