// Builds the Android and iOS release bundles into build/ and checks what they contain.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { minifySync } from 'vite';

import { findAutolinkingProblems, findBundleProblems } from './bundleChecks.mjs';

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const PLATFORMS = ['android', 'ios'];

// Babel allocates many short-lived objects, so a larger young generation saves collections.
const NODE_OPTIONS = ['--max-semi-space-size=64'];

const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePath(...segments) {
  return path.resolve(ROOT_DIRECTORY, ...segments);
}

function toProjectRelativePath(filePath) {
  return path.relative(ROOT_DIRECTORY, filePath).replaceAll(path.sep, '/');
}

function readJson(filePath) {
  return JSON.parse(readFileSync(resolvePath(filePath), 'utf8'));
}

/** Returns the command's stdout. */
function runReactNativeCli(cliArguments) {
  const cliPath = resolvePath('node_modules/react-native/cli.js');

  return execFileSync(process.execPath, [...NODE_OPTIONS, cliPath, ...cliArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function listNativePackages() {
  return Object.keys(readJson('package.json').dependencies)
    .filter((name) => name !== 'react-native')
    .filter((name) =>
      readdirSync(resolvePath('node_modules', name)).some((file) => file.endsWith('.podspec')),
    );
}

/** Returns the size in bytes. Vite's minifier takes seconds, and Metro's takes minutes. */
function measureMinifiedSize(source) {
  const { code, errors } = minifySync('index.js', source);
  if (errors.length > 0) {
    throw new Error(`Minification failed: ${errors[0].message}`);
  }
  return Buffer.byteLength(code);
}

function buildBundle(platform) {
  const outputDirectory = resolvePath('build', platform);
  const sourcePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${sourcePath}.map`;
  const bytecodePath = `${sourcePath}.hbc`;

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in Gradle's and Xcode's release builds, where Hermes compiles unminified JavaScript.
    '--minify=false',
    `--bundle-output=${sourcePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  execFileSync(
    resolvePath('node_modules/hermes-compiler/hermesc', HERMESC_BY_HOST[process.platform]),
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, sourcePath],
    { stdio: 'inherit' },
  );

  const source = readFileSync(sourcePath, 'utf8');
  return {
    source,
    modulePaths: readJson(sourceMapPath).sources.map(toProjectRelativePath),
    minifiedByteCount: measureMinifiedSize(source),
    bytecodeByteCount: statSync(bytecodePath).size,
  };
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function reportProblems(platform, problems) {
  for (const problem of problems) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}

const cliConfig = JSON.parse(runReactNativeCli(['config']));
const nativePackages = listNativePackages();
const testLogins = readJson('server/dev/seed/testLogins.json');

for (const platform of PLATFORMS) {
  reportProblems(platform, findAutolinkingProblems(cliConfig, platform, nativePackages));

  const bundle = buildBundle(platform);
  reportProblems(platform, findBundleProblems(bundle, testLogins));

  console.log(
    `${platform}: ${formatMegabytes(bundle.minifiedByteCount)} of minified JavaScript, ` +
      `${formatMegabytes(bundle.bytecodeByteCount)} of Hermes bytecode, ` +
      `${bundle.modulePaths.length} modules, ${nativePackages.length} native packages`,
  );
}
