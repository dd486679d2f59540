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
  /me/sessions:
    get:
      operationId: listSessions
      tags: [Accounts]
      summary: List the user's signed-in devices
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Session' } }
        default: { $ref: 'common.yaml#/responses/Error' }
  /me/sessions/{id}:
    delete:
      operationId: logOutSession
      tags: [Accounts]
      summary: End one of the user's sessions
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /me/email-change:
    post:
      operationId: requestEmailChange
      tags: [Accounts]
      summary: Mail a code to a new email address
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/EmailChange' }
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /me/email-change/resend:
    post:
      operationId: resendEmailChangeCode
      tags: [Accounts]
      summary: Mail a new code to the pending address
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /me/email-change/confirm:
    post:
      operationId: confirmEmailChange
      tags: [Accounts]
      summary: Replace the email address with the one that got the code
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: 'auth.yaml#/schemas/EmailVerification' }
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
  /public/delete-account:
    get:
      operationId: showDeletionPage
      tags: [Public]
      summary: Show the page on which a user deletes the account without the app
      security: []
      responses:
        '200': { description: An HTML page }
    post:
      operationId: submitDeletionPage
      tags: [Public]
      summary: Mail a code to the form's `email`, or with `code` delete the account
      security: []
      responses:
        '200': { description: An HTML page }
        default: { description: The HTML form with the error }

schemas:
  MutedNotificationKinds:
    description: >-
      The notification kinds, such as `lead_assigned`, for which the phone shows no alert. The server
      still creates these notifications.
    type: array
    maxItems: 200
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
      twoStepCode: { $ref: 'two-step.yaml#/schemas/TwoStepCode' }
  EmailChange:
    type: object
    required: [email, password]
    additionalProperties: false
    properties:
      email: { $ref: 'common.yaml#/schemas/Email' }
      password: { $ref: 'auth.yaml#/schemas/CurrentPassword' }
      twoStepCode: { $ref: 'two-step.yaml#/schemas/TwoStepCode' }
  Session:
    type: object
    required: [id, deviceName, isCurrent, createdAt, lastActiveAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      deviceName: { type: [string, 'null'], description: Null after a sign-in without `device`. }
      isCurrent: { type: boolean }
      createdAt: { $ref: 'common.yaml#/schemas/Instant' }
      lastActiveAt: { $ref: 'common.yaml#/schemas/Instant' }
  User:
    type: object
    required: [id, email, displayName, emailVerified, mutedNotificationKinds]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      email: { type: string }
      displayName: { type: string }
      emailVerified: { type: boolean }
      hasTwoStep: { type: boolean }
      recoveryCodeCount: { type: integer, description: The unused recovery codes. }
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
      twoStepRequiredBy:
        description: >-
          The session's workspace, while it requires two-step sign-in and the user lacks it.
          `workspace` is then null, and its routes answer 403 TWO_STEP_SETUP_REQUIRED.
        type: [object, 'null']
        properties:
          id: { $ref: 'common.yaml#/schemas/Id' }
          name: { type: string }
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
            requiresTwoStep: { type: boolean }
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

enumValues:
  ErrorCode:
    - EMAIL_CHANGE_EXPIRED
