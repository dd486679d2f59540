paths:
  /me:
    get:
      operationId: getProfile
      tags: [Accounts]
      summary: Read the user, the session's membership and its permissions
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Profile' }
        default: { $ref: 'common.yaml#/responses/Error' }
    patch:
      operationId: updateProfile
      tags: [Accounts]
      summary: Change the user's name or notification choices
      description: >-
        A new `displayName` also applies to the user's member record in every workspace.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ProfileUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/User' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /me/delete:
    post:
      operationId: deleteAccount
      tags: [Accounts]
      summary: Delete the account
      description: >-
        The user's member records stay, inactive and without the email address. A wrong `password`
        is 400 INCORRECT_PASSWORD. The last active admin of a workspace gets 409 LAST_ADMIN, with
        one detail for each such workspace: its name in `message` and its id in `recordId`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/AccountDeletion' }
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  MutedNotificationKinds:
    description: >-
      The notification kinds, such as `lead_assigned`, for which the phone shows no alert. The server
      still creates these notifications.
    type: array
    maxItems: 50
    uniqueItems: true
    items: { type: string, pattern: '^[a-z][a-z_]{0,63}$' }
  ProfileUpdate:
    type: object
    additionalProperties: false
    properties:
      displayName: { $ref: 'common.yaml#/schemas/Name' }
      mutedNotificationKinds: { $ref: '#/schemas/MutedNotificationKinds' }
      mutedEmailKinds: { $ref: '#/schemas/MutedNotificationKinds' }
  AccountDeletion:
    type: object
    required: [password]
    additionalProperties: false
    properties:
      password: { $ref: 'auth.yaml#/schemas/CurrentPassword' }
  User:
    type: object
    required: [id, email, displayName, emailVerified, mutedNotificationKinds]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      email: { type: string }
      displayName: { type: string }
      emailVerified: { type: boolean }
      mutedNotificationKinds: { $ref: '#/schemas/MutedNotificationKinds' }
      mutedEmailKinds: { $ref: '#/schemas/MutedNotificationKinds' }
  Profile:
    type: object
    required:
      [
        user,
        workspace,
        member,
        permissions,
        rolesByPermission,
        workspaces,
        deactivatedWorkspaces,
        invitations,
      ]
    properties:
      user: { $ref: '#/schemas/User' }
      workspace: { anyOf: [{ $ref: 'workspaces.yaml#/schemas/Workspace' }, { type: 'null' }] }
      member: { anyOf: [{ $ref: 'members.yaml#/schemas/Member' }, { type: 'null' }] }
      permissions: { type: array, items: { type: string } }
      rolesByPermission:
        type: object
        description: The roles that hold each permission.
        additionalProperties: { type: array, items: { $ref: 'members.yaml#/schemas/Role' } }
      workspaces:
        type: array
        items:
          type: object
          properties:
            id: { $ref: 'common.yaml#/schemas/Id' }
            name: { type: string }
            role: { $ref: 'members.yaml#/schemas/Role' }
            memberId: { $ref: 'common.yaml#/schemas/Id' }
      deactivatedWorkspaces:
        description: >-
          Workspaces in which the user's member is inactive. A phone keeps its unsent edits for
          these, and removes those of a workspace that is in neither list.
        type: array
        items:
          type: object
          properties:
            id: { $ref: 'common.yaml#/schemas/Id' }
            name: { type: string }
      invitations:
        description: Empty until the email address is verified.
        type: array
        items:
          type: object
          properties:
            id: { $ref: 'common.yaml#/schemas/Id' }
            role: { $ref: 'members.yaml#/schemas/Role' }
            invitedByName: { type: string }
            workspaceName: { type: string }
