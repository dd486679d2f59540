paths:
  /workflow-runs:
    get:
      operationId: listWorkflowRuns
      tags: [Workflows]
      summary: List or pull workflow runs
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: workflowId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: parentId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: status, in: query, schema: { $ref: '#/schemas/WorkflowRunStatus' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/WorkflowRun' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /workflow-runs/{id}:
    get:
      operationId: getWorkflowRun
      tags: [Workflows]
      summary: Read a workflow run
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
                  data: { $ref: '#/schemas/WorkflowRun' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /workflow-runs/{id}/retry:
    post:
      operationId: retryWorkflowRun
      tags: [Workflows]
      summary: Retry a failed run
      description: Queues those of the workflow's current actions that the run has not completed.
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
                  data: { $ref: '#/schemas/WorkflowRun' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  WorkflowRunStatus: { type: string, enum: [queued, succeeded, failed, stopped] }
  WorkflowStep:
    description: One action and its outcome. In a finished run, `pending` means that it never ran.
    type: object
    required: [action, status]
    properties:
      action: { $ref: 'workflows.yaml#/schemas/WorkflowAction' }
      status: { type: string, enum: [pending, succeeded, skipped, failed] }
      skipReason:
        type: string
        enum:
          - already_enrolled
          - automated_mail
          - awaits_confirmation
          - cancelled
          - form_mail_limit
          - lead_closed
          - no_consent
          - no_email
          - suppressed
          - template_disabled
          - undone
      messageId: { type: string, format: uuid, description: The email that the step queued. }
      error: { $ref: 'common.yaml#/schemas/ApiError' }
  WorkflowRun:
    description: >-
      A workflow keeps its last 100 finished runs. A run that changes its record adds one activity,
      with `event.type` `workflow_ran` and the workflow's name as `body`.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [workflowId, parentType, parentId, status, steps]
    properties:
      workflowId: { $ref: 'common.yaml#/schemas/Id' }
      parentType: { type: string, enum: [lead, opportunity, ticket] }
      parentId: { $ref: 'common.yaml#/schemas/Id' }
      parentName: { type: [string, 'null'], description: Null for a deleted record. }
      status: { $ref: '#/schemas/WorkflowRunStatus' }
      stopReason:
        description: '`already_ran`: the workflow has run for the same originating event.'
        type: [string, 'null']
        enum: [already_ran, workflow_disabled, record_deleted, null]
      steps: { type: array, items: { $ref: '#/schemas/WorkflowStep' } }

enumValues:
  ErrorCode:
    - EMAIL_NOT_DELIVERED
    - RUN_NOT_FAILED
    - WORKFLOW_DISABLED
    - WORKFLOW_TRIGGER_CHANGED
  NotificationKind:
    - workflow_alert
    - workflow_failed
  TimelineEventType:
    - workflow_ran
