import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**'];

const PHONE_GLOBALS = Object.fromEntries(
  [
    '__DEV__',
    'AbortController',
    'FormData',
    'Intl',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'queueMicrotask',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
  ].map((name) => [name, 'readonly']),
);

// Jest and Chromium implement these APIs, so only lint can find a use of them.
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

// A browser ignores a role that React Native rejects. Check its `Role` type before adding one.
const SUPPORTED_ROLES = [
  'alert',
  'button',
  'checkbox',
  'dialog',
  'group',
  'heading',
  'img',
  'link',
  'progressbar',
  'radio',
  'radiogroup',
  'searchbox',
  'switch',
  'tab',
  'tablist',
  'toolbar',
];

const SYNTAX_FAILING_ON_PHONES = [
  {
    selector: 'Property[key.name="notation"][value.value="compact"]',
    message: 'Hermes on iOS does not implement compact number notation.',
  },
  {
    selector: `JSXAttribute[name.name="role"] > Literal[value!=/^(${SUPPORTED_ROLES.join('|')})$/]`,
    message: '`role` must be one of SUPPORTED_ROLES.',
  },
  {
    selector: 'JSXAttribute[name.name="aria-live"]',
    message: 'iOS has no live regions. Call useAnnouncement.',
  },
  {
    selector:
      ':matches(JSXFragment, JSXElement[openingElement.name.name!="Typography"]) > JSXText[value=/\\S/]',
    message: 'React Native renders text only inside Typography.',
  },
  {
    selector:
      'JSXExpressionContainer > LogicalExpression[operator="&&"]:matches([left.name=/[cC]ount$/], [left.property.name=/(^length|[cC]ount)$/])',
    message: 'Compare the number, because 0 would render as text outside Typography.',
  },
];

const PASCAL_CASE_LITERAL = 'Literal[value=/^([A-Z][a-z]+)+$/]';

const ROUTE_NAME_LITERALS = [
  'CallExpression[callee.object.name="navigation"]',
  'CallExpression[callee.name=/(Screen|^useCloseEditor)$/]',
  'Property[key.name=/[sS]creen$/]',
  'Property[key.name="screens"] Property[key.name="name"]',
  'JSXAttribute[name.name=/[sS]creen$/]',
].map((parentSelector) => ({
  selector: `${parentSelector} > ${PASCAL_CASE_LITERAL}`,
  message: 'Use a constant from src/core/routes.js.',
}));

const NATIVE_ONLY_IMPORTS = [
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@react-native-masked-view/masked-view',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-config',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-pager-view',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
  'react-native-webview',
].map((name) => ({ name, message: 'Use the adapter from usePlatform().' }));

const STATUS_BAR_IMPORT = {
  name: 'react-native',
  importNames: ['StatusBar'],
  message: "It has no effect with the iOS 27 SDK. Use the navigator's statusBarStyle.",
};

const PAPER_IMPORTS = {
  name: 'react-native-paper',
  allowImportNames: [
    'ActivityIndicator',
    'Avatar',
    'Badge',
    'configureFonts',
    'DefaultTheme',
    'Divider',
    'PaperProvider',
    'TouchableRipple',
  ],
  message: 'The app has no icon font. Set `settings.icon` on PaperProvider before using an icon.',
};

const BARREL_IMPORTS = [
  { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
  { name: 'date-fns', message: 'Import date-fns/<name>.' },
];

const LOWER_LAYERS = [
  'api',
  'design-system',
  'i18n',
  'lists',
  'platform',
  'preferences',
  'realtime',
  'sync',
  'utils',
];

const FEATURE_NAMES = readdirSync(new URL('src/features', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const SCREEN_ZONES = FEATURE_NAMES.map((name) => ({
  target: `./src/features/${name}`,
  from: FEATURE_NAMES.filter((otherName) => otherName !== name).map(
    (otherName) => `./src/features/${otherName}/screens`,
  ),
  message: "Open another feature's screen by its route name.",
}));

const DEPENDENCY_ZONES = [
  ...SCREEN_ZONES,
  { target: ['./src', './index.js'], from: ['./dev', './e2e', './server'] },
  { target: './src/features', from: ['./src/navigation', './src/app'] },
  { target: './src/core', from: ['./src/features', './src/navigation', './src/app'] },
  {
    target: LOWER_LAYERS.map((layer) => `./src/${layer}`),
    from: ['./src/core', './src/features', './src/navigation', './src/app'],
  },
];

export default [
  { ignores: ['android', 'ios', 'server', 'build', '.cache', 'test-results', '**/*.d.ts'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { import: importPlugin, react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs'] } },
    },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'import/named': 'error',
      'import/namespace': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'id-length': ['error', { exceptions: ['t', 'x', 'y', '_'], properties: 'never' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/**/*.{js,jsx}', 'index.js'],
    ignores: TEST_FILES,
    languageOptions: { globals: PHONE_GLOBALS },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: DEPENDENCY_ZONES }],
      'no-restricted-imports': [
        'error',
        { paths: [...NATIVE_ONLY_IMPORTS, ...BARREL_IMPORTS, PAPER_IMPORTS, STATUS_BAR_IMPORT] },
      ],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-syntax': ['error', ...SYNTAX_FAILING_ON_PHONES, ...ROUTE_NAME_LITERALS],
    },
  },
  {
    files: ['src/platform/**/*.{js,jsx}'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }] },
  },
  {
    files: ['*.config.{js,mjs}', '{bench,dev,e2e,scripts}/**/*.{js,jsx,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{bench,dev/preview,e2e}/**/*.{js,jsx,mjs}'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: TEST_FILES.map((pattern) => `${pattern}/*.{js,jsx}`),
    plugins: { jest },
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: jest.configs['flat/recommended'].rules,
  },
];
