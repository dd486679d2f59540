const MINIFIED_LIMIT_BYTES = 6_000_000;
const FORBIDDEN_MODULE_PATTERN = /^dev\/|(^|\/)node_modules\/react-native-web\//;

// Paper's Babel plugin falls back to this module for an import that it cannot resolve.
const PAPER_INDEX_PATH = 'node_modules/react-native-paper/lib/module/index.js';

/**
 * Returns one message for each reason that `bundle` must not be released.
 *
 * @param {{ source: string, modulePaths: string[], minifiedByteCount: number }} bundle
 *   `modulePaths` are relative to the project root.
 * @param {{ password: string, users: { email: string }[] }} testLogins
 */
export function findBundleProblems({ source, modulePaths, minifiedByteCount }, testLogins) {
  const credentials = [testLogins.password, ...testLogins.users.map((user) => user.email)];

  const problems = [
    ...modulePaths
      .filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath))
      .map((modulePath) => `bundle contains the development module ${modulePath}`),
    ...credentials
      .filter((credential) => source.includes(credential))
      .map((credential) => `bundle contains the test credential "${credential}"`),
  ];

  if (modulePaths.includes(PAPER_INDEX_PATH)) {
    problems.push(`bundle contains every Paper component through ${PAPER_INDEX_PATH}`);
  }

  if (minifiedByteCount >= MINIFIED_LIMIT_BYTES) {
    problems.push(
      `minified bundle must be under ${MINIFIED_LIMIT_BYTES} bytes, received ${minifiedByteCount}`,
    );
  }

  return problems;
}

/** `cliConfig` is the output of `react-native config`, which Gradle and CocoaPods link from. */
export function findAutolinkingProblems(cliConfig, platform, nativePackages) {
  if (!cliConfig.project[platform]) {
    return ['react-native config found no native project'];
  }

  return nativePackages
    .filter((name) => !cliConfig.dependencies[name]?.platforms[platform])
    .map((name) => `${name} is not autolinked`);
}
