paths:
  /audit-events:
    get:
      operationId: listAuditEvents
      tags: [Governance]
      summary: List who changed, deleted, exported or signed in, newest first
      description: >-
        What only follows a record into or out of the trash, such as its notes, is listed under its
        own `recordId` and nowhere else.
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - name: cursor
          in: query
          description: The previous page's `meta.nextCursor`.
          schema: { type: string, pattern: '^\d{1,18}$' }
        - { name: recordId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: memberId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: apiKeyId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - name: op
          in: query
          description: One value, or several separated by commas.
          explode: false
          allowReserved: true
          schema: { type: array, items: { $ref: '../openapi.yaml#/components/schemas/AuditOp' } }
        - name: before
          in: query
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
                  data: { type: array, items: { $ref: '#/schemas/AuditEvent' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  AuditActor:
    type: object
    required: [type, id, name]
    properties:
      type: { type: string, enum: [member, api_key, system] }
      id: { $ref: 'common.yaml#/schemas/OptionalId' }
      cause:
        description: For the system, such as `workflow`, `import`, `integration` or `capture`.
        type: [string, 'null']
      name:
        description: The name of the member, key, workflow or integration, or the import's file.
        type: [string, 'null']
  AuditChange:
    type: object
    required: [field, label, valueType, oldValue, newValue, oldText, newText]
    properties:
      field: { type: string, description: A custom field is `customFields.<id>`. }
      label: { type: string }
      valueType:
        description: Such as `amount`, `date`, `date-time` or `enum`.
        type: [string, 'null']
      oldValue: {}
      newValue: {}
      oldText: { type: string, description: 'The value for people, with names in place of ids.' }
      newText: { type: string }
  AuditEvent:
    type: object
    required: [id, entity, recordId, op, changes, actor, at, editedAt, recordTitle]
    properties:
      id: { type: string }
      entity:
        description: An entity's name, or another subject such as `workspaces` or `reports`.
        type: string
      recordId: { $ref: 'common.yaml#/schemas/OptionalId' }
      op: { $ref: '../openapi.yaml#/components/schemas/AuditOp' }
      changes:
        description: An export has its filters, and a sign-in its device, as new values.
        type: array
        items: { $ref: '#/schemas/AuditChange' }
      actor: { $ref: '#/schemas/AuditActor' }
      at: { $ref: 'common.yaml#/schemas/Instant' }
      editedAt:
        description: Earlier than `at` for an edit that was made offline.
        $ref: 'common.yaml#/schemas/Instant'
      recordTitle: { type: [string, 'null'] }
      recordKind: { type: [string, 'null'], description: The record's `kind`. }
      parentTitle: { type: [string, 'null'], description: Such as the deal of a note. }
      isRecordDeleted: { type: boolean }

enumValues:
  AuditOp:
    - create
    - delete
    - device_signed_out
    - email_changed
    - erase
    - export
    - password_changed
    - password_reset
    - recovery_code_used
    - recovery_codes_replaced
    - restore
    - sign_in
    - sign_in_failed
    - two_step_disabled
    - two_step_enabled
    - two_step_reset
    - undo
    - update
