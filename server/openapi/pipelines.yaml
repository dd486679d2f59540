paths:
  /pipelines:
    get:
      operationId: listSalesPipelines
      tags: [Sales]
      summary: List or pull pipelines
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/SalesPipeline' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /pipelines/{id}:
    get:
      operationId: getSalesPipeline
      tags: [Sales]
      summary: Read a pipeline
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/SalesPipeline' }
        default: { $ref: 'common.yaml#/responses/Error' }

parameters:
  PipelineFilter: { name: pipelineId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }

schemas:
  SalesPipelineFields:
    type: object
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      order: { $ref: 'common.yaml#/schemas/Order' }
  SalesPipelineCreate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/SalesPipelineFields' }]
    required: [name]
    unevaluatedProperties: false
  SalesPipelineUpdate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/SalesPipelineFields' }]
    unevaluatedProperties: false
  SalesPipeline:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/SalesPipelineFields' }]
    properties:
      isDeleting:
        type: boolean
        description: True while a job moves the opportunities out of a deleted pipeline.
  SalesPipelineDelete:
    description: A pipeline with opportunities needs `destinationStageId`, a stage of another one.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }]
    properties:
      destinationStageId: { $ref: 'common.yaml#/schemas/OptionalId' }
    unevaluatedProperties: false

enumValues:
  ErrorCode:
    - DUPLICATE_PIPELINE
    - LAST_PIPELINE
