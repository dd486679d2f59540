paths:
  /sync/state:
    get:
      operationId: getSyncState
      tags: [Sync]
      summary: Read each readable entity's latest change time, and the recent changes
      parameters:
        - { name: scope, in: query, schema: { type: string, maxLength: 64 } }
        - name: updatedSince
          in: query
          description: An earlier response's `syncedAt`. The response then has `changes`.
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Instant' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/SyncState' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /outbox:
    post:
      operationId: processOutbox
      tags: [Sync]
      summary: Apply record edits in order
      description: >-
        Each item is an OutboxItem, and is validated and committed on its own. The payload of a
        create or update matches the entity's Create or Update schema, such as LeadCreate.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/OutboxBatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/OutboxResult' } }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  SyncState:
    type: object
    required: [scope, resyncRequired, workspaceUpdatedAt, entities]
    properties:
      scope: { type: string, description: Pass it back as the `scope` parameter. }
      resyncRequired:
        type: boolean
        description: The role changed or the database was restored; reload the working set.
      workspaceUpdatedAt: { $ref: 'common.yaml#/schemas/Instant' }
      entities: { type: object, additionalProperties: { type: [string, 'null'] } }
      syncedAt:
        type: string
        description: The workspace's latest change. Pass it on unchanged as the next `updatedSince`.
      changes:
        description: >-
          With `updatedSince`, unless `resyncRequired` is true. It omits an entity that has no
          change for the caller.
        type: object
        additionalProperties: { $ref: '#/schemas/EntityChanges' }
      isFeedBusy:
        type: boolean
        description: >-
          With `changes`. True while the workspace's `updatedSince` and `workingSet` pages are
          queued; a client that can wait should read its backlog later.
  EntityChanges:
    type: object
    required: [records, removedIds, isComplete, hasBulkChanges]
    properties:
      records: { type: array, items: { type: object, additionalProperties: true } }
      removedIds: { type: array, items: { $ref: 'common.yaml#/schemas/Id' } }
      isComplete:
        type: boolean
        description: >-
          False when changes were left out, as bulk work or past 1,000 changes in the response.
          Read those from the entity's list with `updatedSince`.
      hasBulkChanges:
        type: boolean
        description: A commit changed 50 or more of these records, and was left out.
  OutboxBatch:
    type: object
    required: [workspaceId, sentAt, items]
    properties:
      workspaceId: { $ref: 'common.yaml#/schemas/Id' }
      sentAt: { $ref: 'common.yaml#/schemas/Instant' }
      items: { type: array, maxItems: 200, items: { type: object } }
  OutboxItem:
    type: object
    required: [id, entity, op, createdAt, payload]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      entity: { type: string, maxLength: 64 }
      op:
        description: '`restore` takes the `id` of a record in the trash.'
        type: string
        enum: [create, update, delete, restore]
      createdAt: { $ref: 'common.yaml#/schemas/Instant' }
      payload: { type: object, additionalProperties: true }
      baseValues:
        description: For an update, the changed fields' values before the edit.
        type: object
        additionalProperties: true
      baseUpdatedAt:
        description: The `updatedAt` of the record that the user saw. The edit is not older than it.
        $ref: 'common.yaml#/schemas/Instant'
      joinsDuplicate:
        description: >-
          A new contact joins the contact that has its email address, and is not rejected. By
          default it does so when another item of the request refers to it.
        type: boolean
  OutboxResult:
    type: object
    required: [status]
    properties:
      id: { description: The item's id. }
      status: { type: string, enum: [applied, conflict, rejected] }
      record:
        description: Null when the record is deleted or no longer visible.
        type: [object, 'null']
        additionalProperties: true
      error: { $ref: 'common.yaml#/schemas/ApiError' }

enumValues:
  ErrorCode:
    - RECORD_DELETED
    - UNSUPPORTED_OPERATION
    - WORKSPACE_MISMATCH
  TimelineEventType:
    - conflict
