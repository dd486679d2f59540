import OpenApiValidator from 'express-openapi-validator';
import { openApiDocument } from '../config/openApiDocument.js';

/** Response validation checks only `response.json`, and needs plain JSON values. */
function serializeBeforeValidation(_request, response, next) {
  const sendJson = response.json.bind(response);
  response.sendJsonText = (text) => sendJson(JSON.parse(text));
  response.json = (body) => response.sendJsonText(JSON.stringify(body));
  next();
}

/** A response to a request with `fields` can lack the fields that its schema requires. */
function rejectInvalidResponse(error, _body, request) {
  if (!request.query.fields) {
    throw error;
  }
}

export function createContractValidator({ validateResponses }) {
  const validators = OpenApiValidator.middleware({
    // The validator modifies the document that it receives.
    apiSpec: structuredClone(openApiDocument),
    validateApiSpec: validateResponses,
    validateResponses: validateResponses && { onError: rejectInvalidResponse },
    // The default "fast" mode accepts dates such as 2027-02-31.
    ajvFormats: { mode: 'full' },
    // Upload routes run multer after authentication, with their own limits.
    fileUploader: false,
  });
  return validateResponses ? [...validators, serializeBeforeValidation] : validators;
}
