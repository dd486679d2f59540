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
  BusinessHours:
    description: In the workspace's time zone. With null, due times count calendar hours.
    type: [object, 'null']
    required: [intervals]
    additionalProperties: false
    properties:
      intervals:
        type: array
        minItems: 1
        maxItems: 42
        items:
          type: object
          required: [weekday, start, end]
          additionalProperties: false
          properties:
            weekday: { type: integer, minimum: 1, maximum: 7, description: Monday is 1. }
            start: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
            end: { type: string, pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)$' }
      holidays: { type: array, maxItems: 366, items: { $ref: 'common.yaml#/schemas/CalendarDate' } }
  TicketAssignment: { type: string, enum: [manual, round_robin, fewest_open] }
  TargetHours: { type: integer, minimum: 1, maximum: 720 }
  TicketDueHours:
    type: object
    required: [urgent, high, normal, low]
    additionalProperties: false
    properties:
      urgent: { $ref: '#/schemas/TargetHours' }
      high: { $ref: '#/schemas/TargetHours' }
      normal: { $ref: '#/schemas/TargetHours' }
      low: { $ref: '#/schemas/TargetHours' }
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
      brandColor: { $ref: 'brand.yaml#/schemas/BrandColor' }
      logoId: { $ref: 'brand.yaml#/schemas/LogoId' }
      name: { $ref: 'common.yaml#/schemas/Name' }
      timeZone: { $ref: 'common.yaml#/schemas/Name' }
      requiresTwoStep: { type: boolean, description: The caller must have two-step sign-in. }
      postalAddress: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      businessHours: { $ref: '#/schemas/BusinessHours' }
      ticketAssignment: { $ref: '#/schemas/TicketAssignment' }
      ticketDueHours: { $ref: '#/schemas/TicketDueHours' }
      firstReplyHours: { type: [integer, 'null'], minimum: 1, maximum: 720 }
      pausesPendingTickets: { type: boolean }
      sendsSurveys: { type: boolean, description: Resolving a ticket sends its survey. }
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
      brandColor: { $ref: 'brand.yaml#/schemas/BrandColor' }
      logoId: { $ref: 'brand.yaml#/schemas/LogoId' }
      brand:
        description: The logo's address, and the brand color with its readable variants.
        type: object
        additionalProperties: { type: [string, 'null'] }
      currencyDigits: { type: integer, description: The decimals to which quotes round. }
      currency: { type: string }
      timeZone: { type: string }
      requiresTwoStep: { type: boolean }
      postalAddress: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      businessHours: { $ref: '#/schemas/BusinessHours' }
      ticketAssignment: { $ref: '#/schemas/TicketAssignment' }
      ticketDueHours: { $ref: '#/schemas/TicketDueHours' }
      firstReplyHours: { type: [integer, 'null'], minimum: 1, maximum: 720 }
      pausesPendingTickets: { type: boolean }
      sendsSurveys: { type: boolean, description: Resolving a ticket sends its survey. }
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
