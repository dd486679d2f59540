paths:
  /routing-rules:
    get:
      operationId: listRoutingRules
      tags: [Leads]
      summary: List or pull routing rules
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
                  data: { type: array, items: { $ref: '#/schemas/RoutingRule' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /routing-rules/{id}:
    get:
      operationId: getRoutingRule
      tags: [Leads]
      summary: Read a routing rule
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
                  data: { $ref: '#/schemas/RoutingRule' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  RoutingField: { type: string, enum: [any, source, company, emailDomain, tag, minScore] }
  RoutingMode:
    description: A fixed rule assigns every lead to its first active target.
    type: string
    enum: [round_robin, fixed]
  RoutingRuleFields:
    type: object
    properties:
      order: { $ref: 'common.yaml#/schemas/Order' }
      conditionField:
        anyOf:
          - $ref: '#/schemas/RoutingField'
          - $ref: 'scoring-rules.yaml#/schemas/CustomFieldPath'
      conditionValue: { $ref: 'common.yaml#/schemas/ShortText' }
      targetMemberIds:
        type: array
        minItems: 1
        maxItems: 500
        uniqueItems: true
        items: { $ref: 'common.yaml#/schemas/Id' }
      mode: { $ref: '#/schemas/RoutingMode' }
  RoutingRuleCreate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/RoutingRuleFields' }]
    required: [targetMemberIds]
    unevaluatedProperties: false
  RoutingRuleUpdate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/RoutingRuleFields' }]
    unevaluatedProperties: false
  RoutingRule:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/RoutingRuleFields' }]
