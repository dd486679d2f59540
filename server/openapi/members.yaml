paths:
  /members:
    get:
      operationId: listMembers
      tags: [Workspaces]
      summary: List or pull members
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: role, in: query, schema: { $ref: '#/schemas/Role' } }
        - { name: active, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Member' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /members/{id}:
    get:
      operationId: getMember
      tags: [Workspaces]
      summary: Read a member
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
                  data: { $ref: '#/schemas/Member' }
        default: { $ref: 'common.yaml#/responses/Error' }
    patch:
      operationId: updateMember
      tags: [Workspaces]
      summary: Change a member's role or active state
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/MemberUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Member' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /members/{id}/open-records:
    get:
      operationId: countOpenRecords
      tags: [Workspaces]
      summary: Count the open records that a member owns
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
                  data: { $ref: '#/schemas/OpenRecordCounts' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /members/{id}/reassignment:
    get:
      operationId: getReassignmentStatus
      tags: [Workspaces]
      summary: Tell whether a member's open records are still being moved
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
                  data: { $ref: '#/schemas/ReassignmentStatus' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /members/{id}/reassign:
    post:
      operationId: reassignOpenRecords
      tags: [Workspaces]
      summary: Move a member's open records to another member, or unassign them
      description: >-
        Works for an active or inactive member. It returns the counts at once, and a job then moves
        the records. A task on a record that the target may not read becomes unassigned. Records
        that the target may no longer edit when the job starts keep their owner. At the end the
        target gets one `records_reassigned` notification, whose `title` is the former owner's name.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/Reassignment' }
      responses:
        '202':
          description: Accepted
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/OpenRecordCounts' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  Role: { type: string, enum: [admin, manager, rep, agent, marketer] }
  MemberUpdate:
    type: object
    additionalProperties: false
    properties:
      role: { $ref: '#/schemas/Role' }
      active: { type: boolean }
  OpenRecordCounts:
    description: One entry for each entity with open records. The `activities` are open tasks.
    type: array
    items:
      type: object
      required: [entity, recordCount, assignableRoles]
      properties:
        entity: { type: string }
        recordCount: { type: integer }
        assignableRoles:
          description: The roles that can take these records.
          type: array
          items: { $ref: '#/schemas/Role' }
  ReassignmentStatus:
    description: Open records can remain after the job, if it skipped them or they arrived later.
    type: object
    required: [isRunning, openRecordCounts]
    properties:
      isRunning: { type: boolean, description: A reassignment is queued or running. }
      openRecordCounts: { $ref: '#/schemas/OpenRecordCounts' }
  Reassignment:
    type: object
    required: [targetMemberId]
    additionalProperties: false
    properties:
      targetMemberId: { $ref: 'common.yaml#/schemas/OptionalId' }
      entities:
        description: The entities to move, such as `leads`; by default, all.
        type: array
        minItems: 1
        maxItems: 20
        items: { type: string, maxLength: 64 }
  Member:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [displayName, email, role, active]
    properties:
      userId: { $ref: 'common.yaml#/schemas/OptionalId' }
      displayName: { type: string }
      email: { type: string, description: Empty after the user deleted the account. }
      role: { $ref: '#/schemas/Role' }
      active: { type: boolean }
      isAway: { type: boolean }
      lastAssignedAt:
        $ref: 'common.yaml#/schemas/OptionalInstant'
        description: When routing last chose the member. It moves neither `version` nor the change feed.

enumValues:
  ErrorCode:
    - ACCOUNT_DELETED
    - LAST_ADMIN
    - MEMBER_NOT_ASSIGNABLE
  NotificationKind:
    - member_account_deleted
    - member_left
    - records_reassigned
