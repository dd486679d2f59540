// Rebuilds the server's OpenAPI file, and generates the app's API types and field rules from it,
// and the app's copy of the server's entity declarations.
import { writeFile } from 'node:fs/promises';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { contract, entities } from '../server/scripts/buildOpenApi.js';

// It reads the environment that buildOpenApi.js sets.
const { listDependencyFields } = await import('../server/src/services/core/records/dependents.js');

const TYPES_URL = new URL('../src/api/schema.d.ts', import.meta.url);
const FIELD_RULES_URL = new URL('../src/api/fieldRules.json', import.meta.url);
const ENTITIES_URL = new URL('../src/api/entities.json', import.meta.url);

function omitDescription(key, value) {
  return key === 'description' && typeof value === 'string' ? undefined : value;
}

/** Writes one entry a line, which keeps diffs small. */
function formatEntries(entries) {
  const lines = entries.map(
    ([name, value]) => `  "${name}": ${JSON.stringify(value, omitDescription)}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}

/** Leaves out the references inside JSON fields, which the app does not follow. */
function toAppDeclaration(entity) {
  const { schemaName, parentType, result, payloadReferences, setFields, keyByObjectSetField } =
    entity;
  const references = entity.references?.filter((reference) => !reference.key);
  return {
    schemaName,
    parentType,
    result,
    references,
    payloadReferences,
    setFields,
    keyByObjectSetField,
    restorePermission: entity.trash && entity.permissions.delete,
  };
}

/** The fields that the app needs of an entity that can have activities. */
function toParentDeclaration({ parentType, permissions, isSearchable, timeline }) {
  return parentType && { editPermission: permissions.update, isSearchable, timeline };
}

/** What the app needs to name the records that rely on another. */
function toDependentDeclaration(entity) {
  const { condition, linkFields } = entity.dependent;
  return { fields: listDependencyFields(entity), condition, linkFields };
}

function listDeclarationEntries() {
  return entities
    .toSorted((first, second) => first.name.localeCompare(second.name, 'en'))
    .map((entity) => [
      entity.name,
      {
        ...toAppDeclaration(entity),
        ...toParentDeclaration(entity),
        dependent: entity.dependent && toDependentDeclaration(entity),
      },
    ]);
}

await writeFile(FIELD_RULES_URL, formatEntries(Object.entries(contract.components.schemas)));
await writeFile(ENTITIES_URL, formatEntries(listDeclarationEntries()));
await writeFile(TYPES_URL, COMMENT_HEADER + astToString(await generateTypes(contract)));
