paths:
  /health:
    get:
      operationId: getHealth
      tags: [Public]
      summary: Check that the server reaches its database
      security: []
      responses:
        '200': { description: OK }
        default: { $ref: 'common.yaml#/responses/Error' }
