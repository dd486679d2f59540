paths:
  /opportunities:
    get:
      operationId: listOpportunities
      tags: [Sales]
      summary: List or pull opportunities
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - { name: status, in: query, schema: { $ref: '#/schemas/OpportunityStatus' } }
        - { name: ownerId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: stageId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: contactId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: leadId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Opportunity' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /opportunities/{id}:
    get:
      operationId: getOpportunity
      tags: [Sales]
      summary: Read an opportunity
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
                  data: { $ref: '#/schemas/Opportunity' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  OpportunityStatus: { type: string, enum: [open, won, lost] }
  OpportunityFields:
    type: object
    properties:
      contactId: { $ref: 'common.yaml#/schemas/Id' }
      title: { $ref: 'common.yaml#/schemas/Name' }
      amount: { $ref: 'common.yaml#/schemas/Amount' }
      stageId: { $ref: 'common.yaml#/schemas/Id' }
      closeDate: { $ref: 'common.yaml#/schemas/CalendarDate' }
      ownerId: { $ref: 'common.yaml#/schemas/OptionalId' }
      status: { $ref: '#/schemas/OpportunityStatus' }
      lostReason: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      tags: { $ref: 'common.yaml#/schemas/Tags' }
      customFields: { $ref: 'common.yaml#/schemas/CustomFieldValues' }
  OpportunityCreate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/OpportunityFields' }]
    required: [contactId, title, closeDate]
    unevaluatedProperties: false
  OpportunityUpdate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/OpportunityFields' }]
    unevaluatedProperties: false
  Opportunity:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/OpportunityFields' }]
    required: [probability]
    properties:
      leadId: { $ref: 'common.yaml#/schemas/OptionalId' }
      probability:
        description: The stage's probability when the record is read; 100 when won and 0 when lost.
        type: integer
      externalIds: { type: object, additionalProperties: { type: string } }
