paths:
  /docs:
    get:
      operationId: getApiReference
      tags: [Public]
      summary: Browse this API reference
      security: []
      responses:
        '200': { description: OK, content: { text/html: { schema: { type: string } } } }
  /openapi.json:
    get:
      operationId: getOpenApiDocument
      tags: [Public]
      summary: Download this contract as one document
      security: []
      responses:
        '200': { description: OK, content: { application/json: { schema: { type: object } } } }
