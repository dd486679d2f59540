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
        - $ref: 'common.yaml#/parameters/Fields'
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
      The first three take the Lead field enums, the next three the Opportunity ones, and the last
      three the Ticket ones. Conditions and `set_field` also take `customFields.<id>` of that entity.
      A schema such as `DealWonTrigger` lists the condition fields that a trigger adds or limits.
    type: string
    enum:
      - lead_created
      - lead_status_changed
      - form_submitted
      - stage_changed
      - deal_won
      - deal_lost
      - ticket_created
      - ticket_resolved
      - survey_answered
  LeadCreatedTrigger:
    type: object
    properties:
      score: { $ref: 'leads.yaml#/schemas/Score' }
      status: { type: string, enum: [new, contacted, qualified, disqualified] }
  LeadStatusChangedTrigger:
    type: object
    properties:
      score: { $ref: 'leads.yaml#/schemas/Score' }
  FormSubmittedTrigger:
    description: '`formId` is the capture source of a web form, landing page or social lead form.'
    type: object
    properties:
      score: { $ref: 'leads.yaml#/schemas/Score' }
      formId: { $ref: 'common.yaml#/schemas/Id' }
  StageChangedTrigger: { type: object, properties: { status: { type: string, enum: [open] } } }
  DealWonTrigger: { type: object, properties: { status: { type: string, enum: [won] } } }
  DealLostTrigger: { type: object, properties: { status: { type: string, enum: [lost] } } }
  TicketCreatedTrigger:
    { type: object, properties: { status: { type: string, enum: [new, open] } } }
  TicketResolvedTrigger:
    { type: object, properties: { status: { type: string, enum: [resolved] } } }
  SurveyAnsweredTrigger:
    type: object
    properties:
      rating: { type: integer, minimum: 1, maximum: 5 }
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
  WorkflowNumberField: { type: string, enum: [score, amount, rating] }
  WorkflowChoiceField:
    description: A built-in field that is neither a choice nor a number is text.
    type: string
    enum: [source, status, type, priority, stageId, pipelineId, ownerId, assigneeId, formId]
  WorkflowRequiredField:
    description: Never empty.
    type: string
    enum:
      [source, score, status, stageId, pipelineId, amount, title, priority, type, formId, rating]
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
  WorkflowActionType:
    { type: string, enum: [assign, add_tag, send_email, create_task, set_field, notify, enroll] }
  WorkflowAction:
    description: '`notify` takes an optional `body`, and without `memberId` notifies the owner.'
    type: object
    required: [type]
    additionalProperties: false
    properties:
      type: { $ref: '#/schemas/WorkflowActionType' }
      memberId: { $ref: 'common.yaml#/schemas/Id' }
      tag: { $ref: 'common.yaml#/schemas/Name' }
      templateId: { $ref: 'common.yaml#/schemas/Id' }
      sequenceId: { $ref: 'common.yaml#/schemas/Id' }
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
      - if: { required: [type], properties: { type: { const: enroll } } }
        then: { required: [sequenceId] }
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
        description: They execute in order. A failure notifies the admins, and the rest still run.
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
    - WORKFLOW_NEVER_RUNS
    - WORKFLOW_OPERATOR_UNAVAILABLE
    - WORKFLOW_VALUE_INVALID
  NotificationKind:
    - workflow_disabled
