const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const EXCLUDED_DIRECTORIES = ['.cache', 'build', 'e2e', 'server'];

/** The pattern is anchored to the project root, since packages have directories of these names. */
function buildDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...EXCLUDED_DIRECTORIES.map(buildDirectoryPattern),
    ],
  },
});
