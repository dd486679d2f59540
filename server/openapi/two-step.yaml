paths:
  /me/two-step/setup:
    post:
      operationId: startTwoStepSetup
      tags: [Accounts]
      summary: Create an authenticator secret and recovery codes
      description: >-
        Needs a verified email address. They replace the current ones when `/me/two-step/enable`
        confirms them, within an hour.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/IdentityConfirmation' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/TwoStepSetup' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /me/two-step/enable:
    post:
      operationId: enableTwoStep
      tags: [Accounts]
      summary: Confirm the setup with an authenticator code, and end the user's other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/TwoStepActivation' }
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /me/two-step/disable:
    post:
      operationId: disableTwoStep
      tags: [Accounts]
      summary: Turn two-step sign-in off
      description: >-
        A member of a workspace that requires it gets 409 TWO_STEP_ENFORCED.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/IdentityConfirmation' }
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /me/two-step/recovery-codes:
    post:
      operationId: replaceRecoveryCodes
      tags: [Accounts]
      summary: Replace the recovery codes
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/IdentityConfirmation' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/RecoveryCodes' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /two-step-statuses:
    get:
      operationId: listTwoStepStatuses
      tags: [Workspaces]
      summary: List which active members have two-step sign-in
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/TwoStepStatus' } }
        default: { $ref: 'common.yaml#/responses/Error' }
  /members/{id}/reset-two-step:
    post:
      operationId: resetMemberTwoStep
      tags: [Workspaces]
      summary: Turn off another member's two-step sign-in, and end their sessions
      description: >-
        The caller must be an admin of every workspace in which the member is active, or gets 409
        MEMBER_OF_OTHER_WORKSPACE.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  TwoStepCode:
    description: >-
      An authenticator code or a recovery code; each works once. Without it, an account that has
      two-step sign-in gets 400 TWO_STEP_CODE_REQUIRED, and the request can be repeated with it.
    type: string
    maxLength: 40
  IdentityConfirmation:
    type: object
    required: [password]
    additionalProperties: false
    properties:
      password: { $ref: 'auth.yaml#/schemas/CurrentPassword' }
      twoStepCode: { $ref: '#/schemas/TwoStepCode' }
  TwoStepActivation:
    type: object
    required: [code]
    additionalProperties: false
    properties:
      code: { $ref: 'auth.yaml#/schemas/VerificationCode' }
  RecoveryCodes:
    type: object
    required: [recoveryCodes]
    properties:
      recoveryCodes: { type: array, items: { type: string } }
  TwoStepSetup:
    type: object
    allOf: [{ $ref: '#/schemas/RecoveryCodes' }]
    required: [secret, url, qrCodeUrl]
    properties:
      secret: { type: string, description: The TOTP secret in Base32. }
      url: { type: string, description: The `otpauth` link. }
      qrCodeUrl: { type: string, description: A `data` URL of the link's QR code as a PNG. }
  TwoStepStatus:
    type: object
    required: [memberId, displayName, email, hasTwoStep]
    properties:
      memberId: { $ref: 'common.yaml#/schemas/Id' }
      displayName: { type: string }
      email: { type: string }
      hasTwoStep: { type: boolean }

enumValues:
  ErrorCode:
    - INVALID_TWO_STEP_CODE
    - MEMBER_OF_OTHER_WORKSPACE
    - TWO_STEP_CODE_REQUIRED
    - TWO_STEP_ENFORCED
    - TWO_STEP_NOT_ENABLED
    - TWO_STEP_SETUP_EXPIRED
    - TWO_STEP_SETUP_REQUIRED
