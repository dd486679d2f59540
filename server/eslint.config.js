import js from '@eslint/js';
import vitest from '@vitest/eslint-plugin';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import { UNLISTED_ERROR_CODE } from './eslint.errorCodes.js';

// The areas of src/services, lowest row first. An area imports only from the rows before its own.
export const AREA_ROWS = [
  ['core'],
  ['customers', 'mail', 'vendors'],
  ['sales', 'support'],
  ['marketing'],
  ['automation', 'accounts'],
  ['insights', 'dataTransfer', 'governance'],
];

const AREA_ZONES = AREA_ROWS.flatMap((areas, rowIndex) => {
  const lowerAreas = AREA_ROWS.slice(0, rowIndex).flat();
  return areas.map((area) => ({
    target: `./src/services/${area}`,
    from: './src/services',
    except: [area, ...lowerAreas],
    message: `"${area}" imports only from lower rows. Register a listener in a manifest instead.`,
  }));
});

// Dependencies point one way: routes -> controllers -> services -> models.
const DEPENDENCY_ZONES = [
  { target: ['./src', './index.js'], from: ['./bench', './dev', './tests'] },
  { target: './src/routes', from: './src/models' },
  {
    target: './src/controllers',
    from: ['./src/routes', './src/models', './src/services/core/records/transactions.js'],
  },
  {
    target: './src/services',
    from: ['./src/features', './src/routes', './src/controllers', './src/middleware'],
  },
  { target: './src/services', from: './src/queues', except: ['jobQueue.js'] },
  { target: './src/models', from: ['./src/routes', './src/controllers', './src/services'] },
];

export default [
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.nodeBuiltin },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...DEPENDENCY_ZONES, ...AREA_ZONES] },
      ],
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'id-length': ['error', { exceptions: ['x', 'y', '_'], properties: 'never' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['src/**/*.js'], rules: { 'no-restricted-syntax': ['error', UNLISTED_ERROR_CODE] } },
  { files: ['tests/**/*.js'], ...vitest.configs.recommended },
  // No module imports a test file, so it cannot be in a cycle. The rule would still rebuild the
  // whole import graph for each one.
  { files: ['**/*.test.js'], rules: { 'import/no-cycle': 'off' } },
];
