paths:
  /workspaces:
    post:
      operationId: createWorkspace
      tags: [Workspaces]
      summary: Create a workspace and become its admin
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/WorkspaceCreate' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Membership' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /workspaces/{id}:
    patch:
      operationId: updateWorkspace
      tags: [Workspaces]
      summary: Change the workspace's details
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/WorkspaceUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Workspace' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /workspaces/{id}/leave:
    post:
      operationId: leaveWorkspace
      tags: [Workspaces]
      summary: Deactivate the caller's own membership
      description: >-
        The last active admin gets 409 LAST_ADMIN.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /workspaces/{id}/delete:
    post:
      operationId: deleteWorkspace
      tags: [Workspaces]
      summary: Delete the workspace and all its data
      description: >-
        Public pages and queued mail stop at once, and a job then removes the rows. Members'
        requests get 403 NOT_A_MEMBER, and their sockets get `accessRevoked`. A `name` other than
        the workspace's is 400 WORKSPACE_NAME_MISMATCH.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/WorkspaceDeletion' }
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  WorkspaceCreate:
    type: object
    required: [name, currency]
    additionalProperties: false
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      currency: { type: string, pattern: '^[A-Z]{3}$' }
      timeZone: { $ref: 'common.yaml#/schemas/Name' }
  WorkspaceUpdate:
    type: object
    additionalProperties: false
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      timeZone: { $ref: 'common.yaml#/schemas/Name' }
      postalAddress: { $ref: 'common.yaml#/schemas/OptionalShortText' }
  WorkspaceDeletion:
    type: object
    required: [name]
    additionalProperties: false
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
  Workspace:
    type: object
    required: [id, name, slug, currency, timeZone, supportAddress, captureAddress]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      slug: { type: string }
      currency: { type: string }
      timeZone: { type: string }
      postalAddress: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      supportAddress: { type: string }
      captureAddress: { type: string }
      createdAt: { $ref: 'common.yaml#/schemas/Instant' }
      updatedAt: { $ref: 'common.yaml#/schemas/Instant' }
  Membership:
    type: object
    required: [workspace, member, accessToken]
    properties:
      workspace: { $ref: '#/schemas/Workspace' }
      member: { $ref: 'members.yaml#/schemas/Member' }
      accessToken: { type: string }

enumValues:
  ErrorCode:
    - WORKSPACE_NAME_MISMATCH
