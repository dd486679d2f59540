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
        - $ref: 'common.yaml#/parameters/Fields'
        - $ref: 'common.yaml#/parameters/SearchText'
        - $ref: 'companies.yaml#/parameters/CompanyFilter'
        - $ref: 'common.yaml#/parameters/OwnerFilter'
        - $ref: 'pipelines.yaml#/parameters/PipelineFilter'
        - name: status
          in: query
          description: One value, or several separated by commas.
          explode: false
          allowReserved: true
          schema: { type: array, items: { $ref: '#/schemas/OpportunityStatus' } }
        - { name: closeFrom, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
        - name: closeTo
          in: query
          description: Inclusive, like `closeFrom`.
          schema: { $ref: 'common.yaml#/schemas/CalendarDate' }
        - name: lostReason
          in: query
          description: Compared without regard to case.
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Name' }
        - name: sort
          in: query
          description: '`closeDate` is earliest first; `amount` is largest first.'
          schema: { type: string, enum: [newest, closeDate, latestCloseDate, amount] }
        - { name: stageId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: contactId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - name: involvedContactId
          in: query
          description: The main contact or a participant.
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - { name: leadId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - $ref: 'imports.yaml#/parameters/ImportFilter'
        - $ref: 'lists.yaml#/parameters/Conditions'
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
  /opportunities/{id}/history:
    get:
      operationId: getOpportunityHistory
      tags: [Sales]
      summary: List the changes of amount, close date, owner and status, newest first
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
                  data: { $ref: '#/schemas/OpportunityHistory' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  OpportunityHistory:
    type: object
    required: [historyStartedAt, changes]
    properties:
      historyStartedAt: { $ref: 'common.yaml#/schemas/Instant' }
      changes:
        type: array
        items:
          type: object
          required: [id, field, at]
          properties:
            id: { type: string }
            field: { type: string, enum: [amount, closeDate, ownerId, status] }
            at: { $ref: 'common.yaml#/schemas/Instant' }
            oldValue: { type: [string, 'null'] }
            newValue: { type: [string, 'null'] }
            byMemberId: { $ref: 'common.yaml#/schemas/OptionalId' }
            cause: { type: [string, 'null'], description: 'Such as `workflow` or `quote`.' }
  OpportunityStatus: { type: string, enum: [open, won, lost] }
  Participants:
    description: The people on an opportunity beside its main contact. A `role` is free text.
    type: array
    maxItems: 50
    items:
      type: object
      required: [contactId]
      additionalProperties: false
      properties:
        contactId: { $ref: 'common.yaml#/schemas/Id' }
        role: { $ref: 'common.yaml#/schemas/OptionalShortText' }
  OpportunityFields:
    type: object
    properties:
      contactId: { $ref: 'common.yaml#/schemas/Id' }
      companyId: { $ref: 'common.yaml#/schemas/OptionalId' }
      participants: { $ref: '#/schemas/Participants' }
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
      erasedAt: { $ref: 'privacy.yaml#/schemas/ErasureTime' }
      leadId: { $ref: 'common.yaml#/schemas/OptionalId' }
      importId: { $ref: 'common.yaml#/schemas/OptionalId' }
      otherLeadIds:
        description: Further leads that were converted into it.
        type: array
        items: { $ref: 'common.yaml#/schemas/Id' }
      probability:
        description: The stage's probability when the record is read; 100 when won and 0 when lost.
        type: integer
      contactName: { type: string, description: The contact's name when the record is read. }
      contactCompany: { type: [string, 'null'] }
      pipelineId: { $ref: 'common.yaml#/schemas/Id' }
      stageEnteredAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      hasOpenComplaint:
        description: Its main contact or its company has an unresolved complaint.
        type: boolean
      slippedFromDate:
        description: The close date before the postponement at `slippedAt`.
        type: [string, 'null']
        format: date
      slippedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      plannedCloseDate:
        description: The close date that winning or losing replaced, and that reopening restores.
        type: [string, 'null']
        format: date
      externalIds: { type: object, additionalProperties: { type: string } }

enumValues:
  TimelineEventType:
    - opportunity_assigned
    - opportunity_lost
    - opportunity_reopened
    - opportunity_won
  NotificationKind:
    - opportunity_assigned
    - opportunity_lost
    - opportunity_reopened
    - opportunity_won
