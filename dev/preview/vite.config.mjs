import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The libraries ship their own browser files; the app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

// Some React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' };

const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.jsx?$/, exclude: /\.cache/ },
      code: /['"]worklet['"]|useAnimated[A-Z]\w+\(|useDerivedValue\(|Gesture\.[A-Z]/,
    },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }],
        ],
      });
      return { code, map };
    },
  },
};

export default defineConfig(({ mode }) => {
  const globals = { __DEV__: String(mode !== 'production'), global: 'globalThis' };

  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: fileURLToPath(new URL('../../.cache/vite', import.meta.url)),
    plugins: [workletsPlugin, react()],
    define: globals,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: { host: '127.0.0.1', strictPort: true },
  };
});
