import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const PROJECT_DIRECTORY = resolve(__dirname, '../..');

/** Lists the `{ path, text }` of each JavaScript file under `directory`, without tests. */
export function listSourceFiles(directory) {
  return readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true })
    .filter((name) => /\.jsx?$/.test(name) && !name.includes('__tests__'))
    .map((name) => join(directory, name))
    .map((path) => ({ path, text: readFileSync(join(PROJECT_DIRECTORY, path), 'utf8') }));
}

/** Lists the distinct values of the first capture group of `pattern` in `files`. */
export function listMatches(files, pattern) {
  const matches = files.flatMap(({ text }) => [...text.matchAll(pattern)]);
  return [...new Set(matches.map(([, value]) => value))];
}
