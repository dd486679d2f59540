paths:
  /stage-changes:
    get:
      operationId: listStageChanges
      tags: [Sales]
      summary: List or pull stage changes
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: opportunityId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/StageChange' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /stage-changes/{id}:
    get:
      operationId: getStageChange
      tags: [Sales]
      summary: Read a stage change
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
                  data: { $ref: '#/schemas/StageChange' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  StageChange:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [opportunityId, toStageId, toStageName, at]
    properties:
      opportunityId: { $ref: 'common.yaml#/schemas/Id' }
      fromStageId: { $ref: 'common.yaml#/schemas/OptionalId' }
      fromStageName: { type: [string, 'null'] }
      toStageId: { $ref: 'common.yaml#/schemas/Id' }
      toStageName: { type: string }
      at: { $ref: 'common.yaml#/schemas/Instant' }
      byMemberId: { $ref: 'common.yaml#/schemas/OptionalId' }
