import contract from '../../server/openapi.json';

const ZERO_UUID = '00000000-0000-0000-0000-000000000000';

// The patterns of these schemas refuse an empty string.
const DEFAULT_BY_SCHEMA_NAME = {
  Amount: '0.00',
  AmountTotal: '0.00',
  Email: 'someone@example.com',
  Id: ZERO_UUID,
  Month: '2099-01',
  Name: 'Unnamed',
  ParentType: 'lead',
};
const DEFAULT_BY_FORMAT = {
  date: '2099-01-01',
  'date-time': '2099-01-01T00:00:00.000Z',
  uuid: ZERO_UUID,
};
const DEFAULT_BY_TYPE = {
  array: [],
  boolean: false,
  integer: 0,
  number: 0,
  object: {},
  string: '',
};

/** Replaces `$ref` with the component that it names, and adds that name as `title`. */
export function resolveReference({ $ref, ...keywords }) {
  if (!$ref) {
    return keywords;
  }
  const [sectionName, title] = $ref.split('/').slice(-2);
  return { title, ...resolveReference(contract.components[sectionName][title]), ...keywords };
}

function mergeSchemas(first, second) {
  return {
    ...first,
    ...second,
    required: [...(first.required ?? []), ...(second.required ?? [])],
    properties: { ...first.properties, ...second.properties },
  };
}

function flattenSchema(schema) {
  const { allOf = [], ...keywords } = resolveReference(schema);
  return [...allOf.map(flattenSchema), keywords].reduce(mergeSchemas, {});
}

function getDefaultValue({ title, type, format, minimum, enum: values, anyOf = [] }) {
  const types = [type, ...anyOf.map((alternative) => alternative.type)].flat().filter(Boolean);
  if (types.includes('null')) {
    return null;
  }
  return (
    values?.[0] ??
    minimum ??
    DEFAULT_BY_SCHEMA_NAME[title] ??
    DEFAULT_BY_FORMAT[format] ??
    DEFAULT_BY_TYPE[types[0]]
  );
}

/**
 * Returns a self-contained copy of `contractSchema` in which an object refuses undeclared
 * properties, and each required property has a `default`.
 */
export function buildResponseSchema(contractSchema) {
  const { default: _requestDefault, ...schema } = flattenSchema(contractSchema);

  for (const [name, property] of Object.entries(schema.properties)) {
    schema.properties[name] = buildResponseSchema(property);
    if (schema.required.includes(name)) {
      schema.properties[name].default = getDefaultValue(schema.properties[name]);
    }
  }
  if (typeof schema.additionalProperties === 'object') {
    schema.additionalProperties = buildResponseSchema(schema.additionalProperties);
  }
  schema.additionalProperties ??= Object.keys(schema.properties).length === 0;
  schema.items &&= buildResponseSchema(schema.items);
  schema.propertyNames &&= buildResponseSchema(schema.propertyNames);
  schema.anyOf &&= schema.anyOf.map(buildResponseSchema);
  schema.oneOf &&= schema.oneOf.map(buildResponseSchema);
  return schema;
}
