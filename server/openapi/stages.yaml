paths:
  /stages:
    get:
      operationId: listStages
      tags: [Sales]
      summary: List or pull stages
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - $ref: 'pipelines.yaml#/parameters/PipelineFilter'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Stage' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /stages/{id}:
    get:
      operationId: getStage
      tags: [Sales]
      summary: Read a stage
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
                  data: { $ref: '#/schemas/Stage' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  Probability: { type: integer, minimum: 0, maximum: 100 }
  StageFields:
    type: object
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      order: { $ref: 'common.yaml#/schemas/Order' }
      probability: { $ref: '#/schemas/Probability' }
  StageCreate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/StageFields' }]
    required: [name, probability]
    description: Without `pipelineId`, the stage joins the first pipeline.
    properties:
      pipelineId: { $ref: 'common.yaml#/schemas/Id' }
    unevaluatedProperties: false
  StageUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/StageFields' }]
    unevaluatedProperties: false
  StageDelete:
    description: >-
      A stage with opportunities of any status needs `destinationStageId`. With 1,000 or more, a job
      moves them, and the stage remains with `replacementStageId` until it is empty.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }]
    properties:
      destinationStageId: { $ref: 'common.yaml#/schemas/OptionalId' }
    unevaluatedProperties: false
  Stage:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/StageFields' }]
    properties:
      pipelineId: { $ref: 'common.yaml#/schemas/Id' }
      replacementStageId:
        description: Set while a deleted stage's opportunities move to this stage.
        allOf: [{ $ref: 'common.yaml#/schemas/OptionalId' }]

enumValues:
  ErrorCode:
    - DESTINATION_REQUIRED
    - DUPLICATE_STAGE
    - LAST_STAGE
