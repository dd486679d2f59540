const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const EXCLUDED_DIRECTORIES = ['.cache', 'build', 'e2e', 'server'];

/** The pattern is anchored to the project root, since packages have directories of these names. */
function buildDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory).replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
  return new RegExp(`^${escapedPath}([\\\\/]|$)`);
}

/** The form resolvers `require` react-hook-form, which would bundle a second build of it. */
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || moduleName === 'react-hook-form';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    resolveRequest,
    blockList: [
      defaultConfig.resolver.blockList,
      ...EXCLUDED_DIRECTORIES.map(buildDirectoryPattern),
    ],
  },
});
