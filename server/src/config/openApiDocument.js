import { fileURLToPath } from 'node:url';
import { bundle } from '@apidevtools/json-schema-ref-parser';

/** openapi.yaml with its resource files inlined. */
export const openApiDocument = await bundle(
  fileURLToPath(new URL('../../openapi.yaml', import.meta.url)),
);
