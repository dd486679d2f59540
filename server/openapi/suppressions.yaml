paths:
  /suppressions:
    get:
      operationId: listSuppressions
      tags: [Marketing]
      summary: List or pull addresses that get no marketing mail
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - $ref: 'common.yaml#/parameters/SearchText'
        - { name: reason, in: query, schema: { $ref: '#/schemas/SuppressionReason' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Suppression' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /suppressions/{id}:
    get:
      operationId: getSuppression
      tags: [Marketing]
      summary: Read a suppression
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
                  data: { $ref: '#/schemas/Suppression' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  SuppressionReason: { type: string, enum: [unsubscribed, complained, bounced, manual] }
  SuppressionFields:
    type: object
    properties:
      email: { $ref: 'common.yaml#/schemas/Email' }
  SuppressionCreate:
    description: An address that is already listed is refused with ALREADY_SUPPRESSED.
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/SuppressionFields' }]
    required: [email]
    unevaluatedProperties: false
  Suppression:
    description: An unsubscribe or a complaint cannot be deleted (SUPPRESSION_NOT_DELETABLE).
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/SuppressionFields' }]
    required: [reason]
    properties:
      reason: { $ref: '#/schemas/SuppressionReason' }

enumValues:
  ErrorCode:
    - ALREADY_SUPPRESSED
    - SUPPRESSION_NOT_DELETABLE
