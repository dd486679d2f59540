import { openApiDocument } from '../config/openApiDocument.js';

export function getOpenApiDocument(_request, response) {
  response.json(openApiDocument);
}
