import Ajv2020 from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { memoize } from 'es-toolkit';
import { openApiDocument } from '../../../config/openApiDocument.js';
import { ValidationError } from '../../../errors.js';

const { schemas } = openApiDocument.components;

const ajv = new Ajv2020({ strict: false, validateSchema: false });
addFormats(ajv);
ajv.addSchema({ components: { schemas } }, 'contract');

const getValidator = memoize((schemaName) =>
  ajv.getSchema(`contract#/components/schemas/${schemaName}`),
);

export function hasSchema(schemaName) {
  return schemaName in schemas;
}

export function getContractSchema(schemaName) {
  return schemas[schemaName];
}

export function getEnumValues(schemaName) {
  return schemas[schemaName].enum;
}

export function matchesSchema(schemaName, value) {
  return getValidator(schemaName)(value);
}

/** Throws ValidationError for the first field that does not match the OpenAPI schema. */
export function assertMatchesSchema(schemaName, values) {
  assertValid(getValidator(schemaName), schemaName, values);
}

/** Returns `assertMatches(values)` for a JSON schema, which can refer to the contract's schemas. */
export function createSchemaAssertion(schema) {
  const validateValues = ajv.compile({ ...schema, components: { schemas } });
  return (values) => assertValid(validateValues, 'values', values);
}

function assertValid(validateValues, schemaName, values) {
  if (validateValues(values)) {
    return;
  }

  const [{ instancePath, params, message }] = validateValues.errors;
  const property =
    params.missingProperty ?? params.unevaluatedProperty ?? params.additionalProperty;
  const field = [...instancePath.split('/'), property].filter(Boolean).join('.');
  throw new ValidationError('VALIDATION_FAILED', field, `${field || schemaName}: ${message}`);
}

function resolveSchema(schema) {
  return schema?.$ref ? resolveSchema(schemas[schema.$ref.split('/').at(-1)]) : schema;
}

function collectProperties(schema) {
  const { allOf = [], properties } = resolveSchema(schema);
  return Object.assign({}, ...allOf.map(collectProperties), properties);
}

export const listSchemaProperties = memoize((schemaName) =>
  Object.keys(collectProperties(schemas[schemaName])),
);

export function findPropertySchema(schemaName, propertyName) {
  return resolveSchema(collectProperties(schemas[schemaName])[propertyName]);
}
