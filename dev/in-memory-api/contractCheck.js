import Ajv2020 from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import contract from '../../server/openapi.json';
import { buildResponseSchema, resolveReference } from './responseSchemas';

// With `useDefaults`, validation adds each missing required field to the value.
const ajv = new Ajv2020({
  allErrors: true,
  // Each test file compiles its validators again, and runs them only a few times.
  code: { optimize: false },
  strict: false,
  useDefaults: true,
  validateSchema: false,
  verbose: true,
});
addFormats(ajv);

const ROUTES = Object.entries(contract.paths).map(([template, pathItem]) => ({
  pattern: new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`),
  pathItem,
}));

const validatorsByResponse = new Map();
const validatorsByRequestSchema = new Map();

function cloneJson(value) {
  return JSON.parse(JSON.stringify(value));
}

function findOperation(method, path) {
  const pathItem =
    contract.paths[path] ?? ROUTES.find(({ pattern }) => pattern.test(path))?.pathItem;
  return pathItem?.[method.toLowerCase()];
}

/** Returns Ajv's errors for a JSON request body. */
function validateRequestBody({ method, path, body }) {
  const schema = findOperation(method, path)?.requestBody?.content?.['application/json']?.schema;
  if (!schema || !body) {
    return [];
  }
  if (!validatorsByRequestSchema.has(schema)) {
    const { schemas } = contract.components;
    validatorsByRequestSchema.set(schema, ajv.compile({ ...schema, components: { schemas } }));
  }

  const validateBody = validatorsByRequestSchema.get(schema);
  validateBody(cloneJson(body));
  return validateBody.errors ?? [];
}

/** Returns the contract's 2xx response, or undefined when the contract lacks the route. */
function findSuccessResponse(method, path) {
  const responses = findOperation(method, path)?.responses ?? {};
  return Object.entries(responses).find(([status]) => status.startsWith('2'))?.[1];
}

/** Adds the required fields that `body` lacks, and returns Ajv's errors. */
function completeAndValidateBody(contractResponse, body) {
  if (!validatorsByResponse.has(contractResponse)) {
    const { schema } = resolveReference(contractResponse).content['application/json'];
    // Every success has `meta`, but the contract declares it only where it has content.
    const bodySchema = buildResponseSchema({ ...schema, additionalProperties: true });
    validatorsByResponse.set(contractResponse, ajv.compile(bodySchema));
  }

  const validateBody = validatorsByResponse.get(contractResponse);
  validateBody(body);
  return validateBody.errors ?? [];
}

function describeError({ instancePath, message, params, data }) {
  return params.additionalProperty
    ? `${instancePath}/${params.additionalProperty} is not in the contract`
    : `${instancePath} ${message}, received ${JSON.stringify(data)}`;
}

export function hasListRoute(entity) {
  return Boolean(findSuccessResponse('GET', `/${entity}`));
}

/** Returns a copy of `record` with the required fields of its entity. */
export function completeRecord(entity, record) {
  const body = { data: [cloneJson(record)] };
  const listResponse = findSuccessResponse('GET', `/${entity}`);
  // An outbox command, such as a merge, has no list route.
  if (listResponse) {
    completeAndValidateBody(listResponse, body);
  }
  return body.data[0];
}

export function createContractCheck() {
  const valuesByViolation = new Map();
  const allowedValues = new Set();

  function checkBodies(request, body) {
    const { method, path } = request;
    const successResponse = findSuccessResponse(method, path);
    if (!successResponse) {
      valuesByViolation.set(`${method} ${path}: the route is not in the contract`, path);
      return;
    }

    for (const error of validateRequestBody(request)) {
      valuesByViolation.set(`${method} ${path}: request body ${describeError(error)}`, error.data);
    }

    const contractResponse = body.error ? contract.components.responses.Error : successResponse;
    for (const error of completeAndValidateBody(contractResponse, body)) {
      valuesByViolation.set(`${method} ${path}: ${describeError(error)}`, error.data);
    }
  }

  return {
    /** Middleware that completes each JSON response, and records its violations and its request's. */
    checkResponse(request, response, next) {
      const sendJson = response.json.bind(response);
      response.json = (value) => {
        const body = cloneJson(value);
        checkBodies(request, body);
        return sendJson(body);
      };
      next();
    },

    /** For a test of how the app handles an enum value that only a newer server sends. */
    allowUnknownValue: (value) => allowedValues.add(value),

    listViolations: () =>
      [...valuesByViolation]
        .filter(([, value]) => !allowedValues.has(value))
        .map(([violation]) => violation),
  };
}
