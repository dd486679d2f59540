paths:
  /targets:
    get:
      operationId: listTargets
      tags: [Sales]
      summary: List or pull targets
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: memberId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: month, in: query, schema: { $ref: 'common.yaml#/schemas/Month' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Target' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /targets/{id}:
    get:
      operationId: getTarget
      tags: [Sales]
      summary: Read a target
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
                  data: { $ref: '#/schemas/Target' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  TargetFields:
    description: A member has one target for a month. Creating another one changes its amount.
    type: object
    properties:
      amount: { $ref: 'common.yaml#/schemas/Amount' }
  TargetCreate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/TargetFields' }]
    required: [memberId, month, amount]
    properties:
      memberId: { $ref: 'common.yaml#/schemas/Id' }
      month: { $ref: 'common.yaml#/schemas/Month' }
    unevaluatedProperties: false
  TargetUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/TargetFields' }]
    unevaluatedProperties: false
  Target:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/TargetFields' }]
    properties:
      memberId: { $ref: 'common.yaml#/schemas/Id' }
      month: { $ref: 'common.yaml#/schemas/Month' }
