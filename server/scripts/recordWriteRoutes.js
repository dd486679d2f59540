// Describes each outbox operation as a REST route, from its entity's declaration and schemas.
import { isEqual, lowerCase, omit } from 'es-toolkit';
import { listNewIdFields } from '../src/services/core/records/entityRegistry.js';

const RECORD_ID_PARAMETER = { $ref: '#/components/parameters/RecordId' };
const IDEMPOTENCY_KEY_PARAMETER = { $ref: '#/components/parameters/IdempotencyKey' };
const ERROR_RESPONSE = { $ref: '#/components/responses/Error' };
const EMPTY_RESPONSE = { $ref: '#/components/responses/Empty' };

function buildSchemaReference(schemaName) {
  return { $ref: `#/components/schemas/${schemaName}` };
}

function buildJsonContent(schema) {
  return { 'application/json': { schema } };
}

function buildRecordResponse(description, { schemaName }) {
  const properties = { data: buildSchemaReference(schemaName) };
  return {
    description,
    content: buildJsonContent({ type: 'object', required: ['data'], properties }),
  };
}

/** Returns an outbox payload's schema without `id`, and with `optionalFields` not required. */
function removeIdRequirements({ allOf = [], required = [], ...schema }, optionalFields = []) {
  const parts = allOf.filter((part) => !isEqual(part, buildSchemaReference('RecordReference')));
  return {
    ...schema,
    ...(parts.length > 0 && { allOf: parts }),
    required: required.filter((field) => !optionalFields.includes(field)),
  };
}

function describeCreate(entity, payloadSchema, resultEntity) {
  const idFields = listNewIdFields(entity);
  const schema = removeIdRequirements(payloadSchema, idFields);
  const idProperties = idFields.map((field) => [
    field,
    { ...buildSchemaReference('Id'), description: 'By default, the server generates it.' },
  ]);
  const properties = { ...schema.properties, ...Object.fromEntries(idProperties) };

  return {
    parameters: [IDEMPOTENCY_KEY_PARAMETER],
    requestBody: { required: true, content: buildJsonContent({ ...schema, properties }) },
    responses: { 201: buildRecordResponse('Created', resultEntity), default: ERROR_RESPONSE },
  };
}

function describeUpdate(entity, payloadSchema) {
  return {
    parameters: [RECORD_ID_PARAMETER, IDEMPOTENCY_KEY_PARAMETER],
    requestBody: { required: true, content: buildJsonContent(removeIdRequirements(payloadSchema)) },
    responses: { 200: buildRecordResponse('OK', entity), default: ERROR_RESPONSE },
  };
}

function describeDelete(_entity, { properties = {} } = {}) {
  const queryParameters = Object.entries(omit(properties, ['id'])).map(([name, schema]) => ({
    name,
    in: 'query',
    schema,
  }));
  return {
    parameters: [RECORD_ID_PARAMETER, IDEMPOTENCY_KEY_PARAMETER, ...queryParameters],
    responses: { 200: EMPTY_RESPONSE, default: ERROR_RESPONSE },
  };
}

const ROUTE_BY_OP = {
  create: { method: 'post', pathSuffix: '', verb: 'Create', describe: describeCreate },
  update: { method: 'patch', pathSuffix: '/{id}', verb: 'Update', describe: describeUpdate },
  delete: { method: 'delete', pathSuffix: '/{id}', verb: 'Delete', describe: describeDelete },
};

function formatNounWithArticle(schemaName) {
  const noun = lowerCase(schemaName);
  return /^[aeiou]/.test(noun) ? `an ${noun}` : `a ${noun}`;
}

/**
 * @param {object} contract The bundled resource files.
 * @returns {{ path: string, method: string, operation: object }[]}
 */
export function listRecordWriteRoutes({ paths, components: { schemas } }, entities) {
  function describeRoute(entity, op) {
    const { method, pathSuffix, verb, describe } = ROUTE_BY_OP[op];
    const path = `/${entity.name}${pathSuffix}`;
    if (paths[path]?.[method]) {
      throw new Error(`A resource file redefines ${method} ${path}, the route of op "${op}"`);
    }

    const resultEntity = entities.find(({ name }) => name === entity.result?.entityName) ?? entity;
    const operation = {
      operationId: op + entity.schemaName,
      tags: paths[`/${resultEntity.name}`].get.tags,
      summary: `${verb} ${formatNounWithArticle(entity.schemaName)}`,
      ...describe(entity, schemas[entity.schemaName + verb], resultEntity),
    };
    return { path, method, operation };
  }

  return entities.flatMap((entity) =>
    Object.keys(entity.operations ?? {}).map((op) => describeRoute(entity, op)),
  );
}
