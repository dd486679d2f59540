import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseSync, types } from '@babel/core';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');

const PARSER_OPTIONS = {
  babelrc: false,
  browserslistConfigFile: false,
  configFile: false,
  parserOpts: { createImportExpressions: true, plugins: ['jsx'] },
};

/** Lists the `{ path, text }` of each JavaScript file under `directory`, without tests. */
export function listSourceFiles(directory) {
  return readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true })
    .filter((name) => /\.jsx?$/.test(name) && !name.includes('__tests__'))
    .map((name) => join(directory, name))
    .map((path) => ({ path, text: readFileSync(join(PROJECT_DIRECTORY, path), 'utf8') }));
}

/** Lists every node of a module's Babel syntax tree. */
export function listSyntaxNodes(sourceText) {
  const nodes = [];
  types.traverseFast(parseSync(sourceText, PARSER_OPTIONS), (node) => {
    nodes.push(node);
  });
  return nodes;
}
