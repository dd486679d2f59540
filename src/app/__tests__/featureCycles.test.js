import { dirname, join, sep } from 'node:path';
import { listSourceFiles, listSyntaxNodes } from '../../../dev/testing/sourceFiles';

function getFeatureName(path) {
  const [, layer, name] = path.split(sep);
  return layer === 'features' ? name : undefined;
}

function listFeatureImports(file) {
  const source = getFeatureName(file.path);

  return listSyntaxNodes(file.text)
    .map((node) => node.source?.value)
    .filter((specifier) => specifier?.startsWith('.'))
    .map((specifier) => getFeatureName(join(dirname(file.path), specifier)))
    .filter((target) => target && target !== source)
    .map((target) => ({ path: file.path, source, target }));
}

function isReachable(featureImports, startName, endName) {
  const visitedNames = new Set([startName]);
  for (const name of visitedNames) {
    featureImports
      .filter(({ source }) => source === name)
      .forEach(({ target }) => visitedNames.add(target));
  }
  return visitedNames.has(endName);
}

function listCyclicImports(files) {
  const featureImports = files.flatMap(listFeatureImports);

  return featureImports
    .filter(({ source, target }) => isReachable(featureImports, target, source))
    .map(({ path, target }) => `${path} imports ${target}`);
}

function buildFile(source, target) {
  return {
    path: join('src/features', source, 'index.js'),
    text: `import { useList } from '../${target}/hooks';`,
  };
}

// ESLint's import/no-cycle compares files, so it misses a cycle between directories.
test('has no import cycle between features', () => {
  expect(listCyclicImports(listSourceFiles('src/features'))).toEqual([]);
});

test('reports only the imports that form a cycle', () => {
  const files = [
    buildFile('merge', 'leads'),
    buildFile('leads', 'tasks'),
    buildFile('tasks', 'search'),
    buildFile('search', 'leads'),
  ];

  expect(listCyclicImports(files)).toEqual([
    `${files[1].path} imports tasks`,
    `${files[2].path} imports search`,
    `${files[3].path} imports leads`,
  ]);
});
