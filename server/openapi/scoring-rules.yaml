paths:
  /scoring-rules:
    get:
      operationId: listScoringRules
      tags: [Leads]
      summary: List or pull scoring rules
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
                  data: { type: array, items: { $ref: '#/schemas/ScoringRule' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /scoring-rules/{id}:
    get:
      operationId: getScoringRule
      tags: [Leads]
      summary: Read a scoring rule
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
                  data: { $ref: '#/schemas/ScoringRule' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  ScoringField:
    { type: string, enum: [firstName, lastName, email, phone, company, source, status, tags] }
  ScoringOperator: { type: string, enum: [equals, contains, present] }
  CustomFieldPath: { type: string, pattern: '^customFields\.[0-9a-f-]{36}$' }
  ScoringRuleFields:
    type: object
    properties:
      field: { anyOf: [{ $ref: '#/schemas/ScoringField' }, { $ref: '#/schemas/CustomFieldPath' }] }
      operator: { $ref: '#/schemas/ScoringOperator' }
      value: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      points: { type: integer, minimum: -50, maximum: 50 }
  ScoringRuleCreate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/ScoringRuleFields' }]
    required: [field, operator, points]
    unevaluatedProperties: false
  ScoringRuleUpdate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/ScoringRuleFields' }]
    unevaluatedProperties: false
  ScoringRule:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/ScoringRuleFields' }]
