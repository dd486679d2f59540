import { readFileSync } from 'node:fs';

/** openapi.yaml with its resource files inlined by `npm run openapi:index`, to shorten start-up. */
export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);
