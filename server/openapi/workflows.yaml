paths:
  /workflows:
    get:
      operationId: listWorkflows
      tags: [Workflows]
      summary: List or pull workflows
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - { name: trigger, in: query, schema: { $ref: '#/schemas/WorkflowTrigger' } }
        - { name: enabled, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Workflow' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /workflows/{id}:
    get:
      operationId: getWorkflow
      tags: [Workflows]
      summary: Read a workflow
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
                  data: { $ref: '#/schemas/Workflow' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  WorkflowTrigger:
    description: >-
      `lead_created` takes the Lead field enums, `stage_changed` the Opportunity ones, and the other
      two the Ticket ones. Conditions and `set_field` also take `customFields.<id>` of that entity.
    type: string
    enum: [lead_created, stage_changed, ticket_created, ticket_resolved]
  LeadWorkflowConditionField:
    type: string
    enum: [source, score, status, tags, ownerId, company, email, phone, firstName, lastName]
  OpportunityWorkflowConditionField:
    description: '`stageId` is the stage that the opportunity entered.'
    type: string
    enum: [stageId, pipelineId, amount, status, tags, ownerId, title]
  TicketWorkflowConditionField:
    type: string
    enum: [priority, type, status, tags, assigneeId, subject]
  LeadWorkflowSettableField:
    description: Status `disqualified` needs an earlier action that sets `disqualifyReason`.
    type: string
    enum: [status, source, company, phone, disqualifyReason]
  OpportunityWorkflowSettableField:
    description: Status `lost` needs an earlier action that sets `lostReason`.
    type: string
    enum: [stageId, status, amount, title, lostReason]
  TicketWorkflowSettableField: { type: string, enum: [priority, type, status, subject] }
  WorkflowNumberField: { type: string, enum: [score, amount] }
  WorkflowChoiceField:
    description: A built-in field that is neither a choice nor a number is text.
    type: string
    enum: [source, status, type, priority, stageId, pipelineId, ownerId, assigneeId]
  WorkflowOperator:
    type: string
    enum: [equals, not_equals, contains, at_least, at_most, present, absent]
  WorkflowTextOperator: { type: string, enum: [contains, equals, not_equals, present, absent] }
  WorkflowNumberOperator:
    description: Also for a custom date field.
    type: string
    enum: [at_least, at_most, equals, not_equals, present, absent]
  WorkflowChoiceOperator:
    description: Also for a custom boolean field.
    type: string
    enum: [equals, not_equals, present, absent]
  WorkflowUnaryOperator: { description: Takes no value., type: string, enum: [present, absent] }
  WorkflowValue: { type: [string, number, boolean, 'null'], maxLength: 255, pattern: '^[^\x00]*$' }
  WorkflowCondition:
    type: object
    required: [field, operator]
    additionalProperties: false
    properties:
      field: { $ref: 'common.yaml#/schemas/Name' }
      operator: { $ref: '#/schemas/WorkflowOperator' }
      value: { $ref: '#/schemas/WorkflowValue' }
  WorkflowActionType: { type: string, enum: [assign, add_tag, send_email, create_task, set_field] }
  WorkflowAction:
    type: object
    required: [type]
    additionalProperties: false
    properties:
      type: { $ref: '#/schemas/WorkflowActionType' }
      memberId: { $ref: 'common.yaml#/schemas/Id' }
      tag: { $ref: 'common.yaml#/schemas/Name' }
      templateId: { $ref: 'common.yaml#/schemas/Id' }
      body: { $ref: 'common.yaml#/schemas/Name' }
      dueInHours: { type: [number, 'null'], minimum: 0, maximum: 8760 }
      field: { $ref: 'common.yaml#/schemas/Name' }
      value: { $ref: '#/schemas/WorkflowValue' }
    allOf:
      - if: { required: [type], properties: { type: { const: assign } } }
        then: { required: [memberId] }
      - if: { required: [type], properties: { type: { const: add_tag } } }
        then: { required: [tag] }
      - if: { required: [type], properties: { type: { const: send_email } } }
        then: { required: [templateId] }
      - if: { required: [type], properties: { type: { const: create_task } } }
        then: { required: [body] }
      - if: { required: [type], properties: { type: { const: set_field } } }
        then: { required: [field, value] }
  WorkflowFields:
    type: object
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      trigger: { $ref: '#/schemas/WorkflowTrigger' }
      conditions:
        description: All must match the record at the time of the event.
        type: array
        maxItems: 20
        items: { $ref: '#/schemas/WorkflowCondition' }
      actions:
        description: They execute in order, and a failure ends the run.
        type: array
        minItems: 1
        maxItems: 20
        items: { $ref: '#/schemas/WorkflowAction' }
      enabled: { type: boolean }
  WorkflowCreate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/WorkflowFields' }]
    required: [name, trigger, actions]
    unevaluatedProperties: false
  WorkflowUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/WorkflowFields' }]
    unevaluatedProperties: false
  Workflow:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/WorkflowFields' }]

enumValues:
  ErrorCode:
    - TEMPLATE_NOT_FOUND
    - WORKFLOW_FIELD_UNAVAILABLE
    - WORKFLOW_OPERATOR_UNAVAILABLE
    - WORKFLOW_VALUE_INVALID
