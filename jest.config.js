// These packages publish ES modules or JSX, so Jest must transform them.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@shopify/flash-list',
  'country-to-currency',
  'immer',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  testMatch: ['**/__tests__/**/*.test.{js,jsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: { '^lucide-react-native/icons/': '<rootDir>/dev/testing/iconMock.js' },
  transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.js'],
  // Reading a global in Jest's sandbox is a call into Node. React reads these for each element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Symbol'],
  // The first test of a run also waits for Babel to transform React Native.
  testTimeout: 120_000,
};
