import { memoize } from 'es-toolkit';
import { openApiDocument } from '../../../config/openApiDocument.js';
import { createSchemaAssertion } from './contractSchemas.js';

const NON_FILTER_PARAMETER_NAMES = ['limit', 'cursor', 'updatedSince', 'workingSet', 'fields'];

/** Lists the parameters of the contract's `GET path` that select or order records. */
export function listFilterParameters(path) {
  const { paths, components } = openApiDocument;
  return paths[path].get.parameters
    .map((parameter) => components.parameters[parameter.$ref?.split('/').at(-1)] ?? parameter)
    .filter(({ name }) => !NON_FILTER_PARAMETER_NAMES.includes(name));
}

const getFilterAssertion = memoize((entityName) => {
  const entries = listFilterParameters(`/${entityName}`).map(({ name, schema }) => [name, schema]);
  const properties = {
    ...Object.fromEntries(entries),
    conditions: { $ref: '#/components/schemas/ListConditions' },
  };
  return createSchemaAssertion({
    properties: { filters: { type: 'object', properties, additionalProperties: false } },
  });
});

/** Throws ValidationError unless each of `filters` is a valid parameter of the entity's list. */
export function assertListFilters(entity, filters) {
  getFilterAssertion(entity.name)({ filters });
}
