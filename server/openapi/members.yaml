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

schemas:
  Role: { type: string, enum: [admin, manager, rep, agent, marketer] }
  MemberUpdate:
    type: object
    additionalProperties: false
    properties:
      role: { $ref: '#/schemas/Role' }
      active: { type: boolean }
  Member:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [displayName, email, role, active]
    properties:
      userId: { $ref: 'common.yaml#/schemas/OptionalId' }
      displayName: { type: string }
      email: { type: string }
      role: { $ref: '#/schemas/Role' }
      active: { type: boolean }
      lastAssignedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
