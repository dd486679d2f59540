paths:
  /bulk-jobs:
    get:
      operationId: listBulkJobs
      tags: [Organizing]
      summary: List the member's 20 latest started bulk jobs
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/BulkJob' } }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createBulkJob
      tags: [Organizing]
      summary: Select every record that matches the filters, as a draft bulk job
      description: It replaces the member's earlier draft for the entity, and expires after a day.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [entity, filters]
              additionalProperties: false
              properties:
                entity: { $ref: 'lists.yaml#/schemas/ListEntity' }
                filters: { $ref: 'lists.yaml#/schemas/ListFilters' }
                previousDraftId:
                  type: string
                  format: uuid
                  description: >-
                    The replaced draft, whose records stay selected. Rejected with SELECTION_CHANGED
                    unless it is the member's current draft for the entity.
      responses:
        '200': { $ref: '#/responses/BulkJob' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /bulk-jobs/{id}/start:
    post:
      operationId: startBulkJob
      tags: [Organizing]
      summary: Apply an action to each record of a draft
      description: >-
        The job skips a record that refuses the action, or that no longer matches the filters.
        Repeating the request changes nothing.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, action, expectedCount]
              additionalProperties: false
              properties:
                name: { $ref: 'common.yaml#/schemas/Name' }
                action: { $ref: '#/schemas/BulkAction' }
                addedIds: { $ref: '#/schemas/BulkRecordIds' }
                excludedIds: { $ref: '#/schemas/BulkRecordIds' }
                expectedCount:
                  description: Any other final number of records is refused as SELECTION_CHANGED.
                  type: integer
                  minimum: 1
      responses:
        '200': { $ref: '#/responses/BulkJob' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /bulk-jobs/{id}/stop:
    post:
      operationId: stopBulkJob
      tags: [Organizing]
      summary: Stop a running bulk job; changed records stay changed
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: '#/responses/BulkJob' }
        default: { $ref: 'common.yaml#/responses/Error' }

responses:
  BulkJob:
    description: OK
    content:
      application/json:
        schema:
          type: object
          required: [data]
          properties:
            data: { $ref: '#/schemas/BulkJob' }

schemas:
  BulkRecordIds: { type: array, maxItems: 10000, items: { $ref: 'common.yaml#/schemas/Id' } }
  BulkAction:
    description: >-
      `update` takes the entity's update fields as `values`; `add_tags` and `remove_tags` take
      `values.tags`; `disqualify`, for leads, takes `values.disqualifyReason`.
    type: object
    required: [type]
    additionalProperties: false
    properties:
      type: { $ref: '../openapi.yaml#/components/schemas/BulkActionType' }
      values: { type: object, additionalProperties: true }
  BulkJob:
    type: object
    required:
      [id, entity, name, state, recordCount, appliedCount, skippedCount, skippedGroups, createdAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      entity: { $ref: 'lists.yaml#/schemas/ListEntity' }
      name: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      state: { type: string, enum: [draft, running, completed, stopped] }
      recordCount: { type: integer }
      appliedCount: { type: integer }
      skippedCount: { type: integer }
      skippedGroups:
        type: array
        items:
          type: object
          required: [errorCode, recordCount, records]
          properties:
            errorCode: { $ref: '../openapi.yaml#/components/schemas/ErrorCode' }
            recordCount: { type: integer }
            records:
              description: Up to 50 of them that the member can read.
              type: array
              items:
                type: object
                required: [id, title]
                properties:
                  id: { $ref: 'common.yaml#/schemas/Id' }
                  title: { type: string }
      createdAt: { $ref: 'common.yaml#/schemas/Instant' }

enumValues:
  BulkActionType:
    - add_tags
    - delete
    - remove_tags
    - update
  ErrorCode:
    - FILTER_MISMATCH
    - SELECTION_CHANGED
  NotificationKind:
    - batch_task_failing
    - bulk_job_completed
    - bulk_job_incomplete
    - companies_assigned
    - contacts_assigned
    - leads_assigned
    - opportunities_assigned
    - tickets_assigned
