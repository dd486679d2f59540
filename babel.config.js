const { version: runtimeVersion } = require('@babel/runtime/package.json');

const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  // The worklets plugin must follow every plugin that transforms functions.
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: {
      // Without the version, Babel copies each helper newer than 7.0 into every module that uses it.
      presets: [[PRESET, { enableBabelRuntime: runtimeVersion }]],
      // Metro does not tree-shake, so this plugin imports Paper's components one by one.
      plugins: ['react-native-paper/babel'],
    },
    // Jest would otherwise load every Paper component for each test file.
    test: { plugins: ['react-native-paper/babel'] },
  },
};
