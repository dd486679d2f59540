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
  },
  overrides: [
    {
      // As with Metro's inline requires, a test loads a module only when it first uses it.
      include: ['./src', /node_modules[\\/]react-native-(paper|reanimated)[\\/]/],
      // A test's own imports register Jest hooks, which must happen before it runs.
      exclude: /__tests__/,
      env: { test: { presets: [[PRESET, { lazyImportExportTransform: () => true }]] } },
    },
  ],
};
