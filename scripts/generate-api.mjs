// Generates the app's API types and field rules from the server's OpenAPI file.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { bundle } from '@apidevtools/json-schema-ref-parser';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const CONTRACT_URL = new URL('../server/openapi.yaml', import.meta.url);
const TYPES_URL = new URL('../src/api/schema.d.ts', import.meta.url);
const FIELD_RULES_URL = new URL('../src/api/fieldRules.json', import.meta.url);

function omitDescription(key, value) {
  return key === 'description' && typeof value === 'string' ? undefined : value;
}

/** Writes one schema a line, which keeps diffs small. */
function formatSchemas(schemas) {
  const lines = Object.entries(schemas).map(
    ([name, schema]) => `  "${name}": ${JSON.stringify(schema, omitDescription)}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}

const contract = await bundle(fileURLToPath(CONTRACT_URL));
await writeFile(FIELD_RULES_URL, formatSchemas(contract.components.schemas));
await writeFile(TYPES_URL, COMMENT_HEADER + astToString(await generateTypes(contract)));
