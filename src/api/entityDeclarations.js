import declarationsByEntity from './entities.json';
import fieldRules from './fieldRules.json';

// entities.json is generated from the server's entity declarations.

// A newer server can send an entity that this build does not declare.
const EMPTY_DECLARATION = {
  references: [],
  payloadReferences: [],
  setFields: [],
  keyByObjectSetField: {},
};

function getDeclaration(entity) {
  return { ...EMPTY_DECLARATION, ...declarationsByEntity[entity] };
}

/**
 * Lists the fields, of any entity, whose value can be the id of a record of `targetEntity`.
 * @returns {{ entity: string, field: string, onDelete: string, inheritsHistory?: boolean }[]}
 */
export function listReferencesTo(targetEntity) {
  const isParent = Boolean(getDeclaration(targetEntity).parentType);
  return Object.keys(declarationsByEntity).flatMap((entity) =>
    getDeclaration(entity)
      .references.filter((reference) =>
        reference.typeField ? isParent : reference.entity === targetEntity,
      )
      .map(({ field, onDelete, inheritsHistory }) => ({
        entity,
        field,
        onDelete,
        inheritsHistory,
      })),
  );
}

export function findReference(entity, field) {
  const { references, payloadReferences } = getDeclaration(entity);
  return [...references, ...payloadReferences].find((reference) => reference.field === field);
}

/** Returns the entity whose ids `field` holds in an outbox payload of `entity`. */
export function findReferencedEntity(entity, field) {
  return findReference(entity, field)?.entity;
}

/** Returns "lead" for "leads", and undefined for an entity without a timeline. */
export function findParentType(entity) {
  return getDeclaration(entity).parentType;
}

/** Undefined for an entity whose deletions are final. */
export function findRestorePermission(entity) {
  return getDeclaration(entity).restorePermission;
}

/** Returns "leads" for "lead-merges", and undefined when `entity` is not a command. */
export function findCommandSubject(entity) {
  const { result, payloadReferences } = getDeclaration(entity);
  return result && payloadReferences[0].entity;
}

/** @returns {{ entityName: string, idField: string } | undefined} The record that a command returns. */
export function findCommandResult(entity) {
  return getDeclaration(entity).result;
}

/** Returns the function that identifies an element of `field`, or undefined when it is not a set. */
export function findSetKeyGetter(entity, field) {
  const { setFields, keyByObjectSetField } = getDeclaration(entity);
  if (field in keyByObjectSetField) {
    return (element) => element[keyByObjectSetField[field]];
  }
  return setFields.includes(field) ? (element) => element : undefined;
}

function getSchemaName({ $ref }) {
  return $ref?.split('/').at(-1);
}

function findProperty(schema = {}, field) {
  const { properties, allOf = [] } = schema.$ref ? fieldRules[getSchemaName(schema)] : schema;
  return properties?.[field] ?? allOf.map((part) => findProperty(part, field)).find(Boolean);
}

/** Returns the contract's type of `field` in an outbox payload of `entity`, such as "Amount". */
export function findFieldType(entity, field) {
  const { schemaName } = getDeclaration(entity);
  const property = ['Create', 'Update', 'Delete']
    .map((suffix) => findProperty(fieldRules[schemaName + suffix], field))
    .find(Boolean);
  return property && getSchemaName(property);
}

/** Lists `{ entity, fields, condition, linkFields }` for each entity that relies on settings. */
export function listDependentDeclarations() {
  return Object.entries(declarationsByEntity).flatMap(([entity, { dependent }]) =>
    dependent ? { entity, ...dependent } : [],
  );
}
