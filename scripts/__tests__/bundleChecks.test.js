import { findAutolinkingProblems, findBundleProblems } from '../bundleChecks.mjs';

const TEST_LOGINS = { password: 'demo-password', users: [{ email: 'admin@demo.example' }] };

const VALID_BUNDLE = {
  source: 'registerApp();',
  modulePaths: ['index.js', 'src/app/App.jsx', 'node_modules/library/dev/index.js'],
  minifiedByteCount: 4_999_999,
};

test('accepts a release bundle under the size limit', () => {
  expect(findBundleProblems(VALID_BUNDLE, TEST_LOGINS)).toEqual([]);
});

test.each([
  [{ modulePaths: ['dev/FakeBilling.js'] }, 'dev/FakeBilling.js'],
  [{ modulePaths: ['node_modules/react-native-web/dist/index.js'] }, 'react-native-web'],
  [{ modulePaths: ['node_modules/react-native-paper/lib/module/index.js'] }, 'every Paper'],
  [{ source: 'signIn("demo-password")' }, 'demo-password'],
  [{ source: 'signIn("admin@demo.example")' }, 'admin@demo.example'],
  [{ minifiedByteCount: 6_000_000 }, 'received 6000000'],
])('rejects a bundle with %j', (overrides, expectedText) => {
  const problems = findBundleProblems({ ...VALID_BUNDLE, ...overrides }, TEST_LOGINS);

  expect(problems).toEqual([expect.stringContaining(expectedText)]);
});

test.each([
  ['android', []],
  ['ios', ['library is not autolinked']],
])('on %s, reports %j for a package that links only on Android', (platform, expectedProblems) => {
  const cliConfig = {
    project: { android: {}, ios: {} },
    dependencies: { library: { platforms: { android: {}, ios: null } } },
  };

  expect(findAutolinkingProblems(cliConfig, platform, ['library'])).toEqual(expectedProblems);
});
