paths:
  /auth/register:
    post:
      operationId: registerUser
      tags: [Accounts]
      summary: Create an account and mail a verification code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/Registration' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/SessionTokens' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /auth/login:
    post:
      operationId: logInUser
      tags: [Accounts]
      summary: Start a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/Credentials' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/SessionTokens' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      tags: [Accounts]
      summary: Rotate the tokens, and optionally switch workspace
      description: >-
        A refresh token stays valid until one issued from it is used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/RefreshRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/SessionTokens' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /auth/logout:
    post:
      operationId: endSession
      tags: [Accounts]
      summary: End a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/RefreshRequest' }
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /auth/verify-email:
    post:
      operationId: verifyEmail
      tags: [Accounts]
      summary: Verify the email address
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/EmailVerification' }
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /auth/resend-verification:
    post:
      operationId: resendVerificationCode
      tags: [Accounts]
      summary: Mail a new verification code
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /auth/forgot-password:
    post:
      operationId: requestPasswordReset
      tags: [Accounts]
      summary: Mail a password reset code
      description: >-
        A repeated request mails the same code. Past a limit it succeeds without another mail.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PasswordResetRequest' }
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /auth/reset-password:
    post:
      operationId: resetPassword
      tags: [Accounts]
      summary: Set a new password, end all sessions and start one
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PasswordReset' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/SessionTokens' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /auth/change-password:
    post:
      operationId: changePassword
      tags: [Accounts]
      summary: Set a new password and end the user's other sessions
      description: >-
        A wrong `currentPassword` is 400 INCORRECT_PASSWORD.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PasswordChange' }
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /auth/logout-all:
    post:
      operationId: logOutEverywhere
      tags: [Accounts]
      summary: End every session of the user, including this one
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /auth/logout-others:
    post:
      operationId: logOutOtherSessions
      tags: [Accounts]
      summary: End every session of the user except this one
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  Password: { type: string, minLength: 8, maxLength: 255 }
  CurrentPassword: { type: string, minLength: 1, maxLength: 255 }
  VerificationCode: { type: string, pattern: '^\d{6}$' }
  PublicCode:
    description: The mail's 6-digit code, or its 20-digit code, which also works past a rate limit.
    type: string
    pattern: '^(\d{6}|\d{20})$'
  Device:
    description: A device that has signed in before has its own limit of wrong passwords and codes.
    type: object
    required: [id, name]
    additionalProperties: false
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      name: { $ref: 'common.yaml#/schemas/Name' }
  Registration:
    type: object
    required: [email, password, displayName]
    additionalProperties: false
    properties:
      email: { $ref: 'common.yaml#/schemas/Email' }
      password: { $ref: '#/schemas/Password' }
      displayName: { $ref: 'common.yaml#/schemas/Name' }
      device: { $ref: '#/schemas/Device' }
  Credentials:
    type: object
    required: [email, password]
    additionalProperties: false
    properties:
      email: { $ref: 'common.yaml#/schemas/Email' }
      password: { $ref: '#/schemas/CurrentPassword' }
      twoStepCode: { $ref: 'two-step.yaml#/schemas/TwoStepCode' }
      device: { $ref: '#/schemas/Device' }
  RefreshRequest:
    type: object
    required: [refreshToken]
    additionalProperties: false
    properties:
      refreshToken: { type: string, maxLength: 255 }
      workspaceId: { $ref: 'common.yaml#/schemas/Id' }
      switchesWorkspace:
        description: With false, the token is for `workspaceId` but the session keeps its workspace.
        type: boolean
  EmailVerification:
    type: object
    required: [code]
    additionalProperties: false
    properties:
      code: { $ref: '#/schemas/VerificationCode' }
  PasswordResetRequest:
    type: object
    required: [email]
    additionalProperties: false
    properties:
      email: { $ref: 'common.yaml#/schemas/Email' }
      device: { $ref: '#/schemas/Device' }
  PasswordReset:
    type: object
    required: [email, code, password]
    additionalProperties: false
    properties:
      email: { $ref: 'common.yaml#/schemas/Email' }
      code: { $ref: '#/schemas/PublicCode' }
      password: { $ref: '#/schemas/Password' }
      twoStepCode: { $ref: 'two-step.yaml#/schemas/TwoStepCode' }
      device: { $ref: '#/schemas/Device' }
  PasswordChange:
    type: object
    required: [currentPassword, newPassword]
    additionalProperties: false
    properties:
      currentPassword: { $ref: '#/schemas/CurrentPassword' }
      newPassword: { $ref: '#/schemas/Password' }
  SessionTokens:
    type: object
    required: [accessToken, refreshToken]
    properties:
      accessToken:
        { type: string, description: 'Lasts 15 minutes. Claims: sub, workspaceId, role.' }
      refreshToken: { type: string, description: Lasts 30 days. }
      user: { $ref: 'profile.yaml#/schemas/User' }

enumValues:
  ErrorCode:
    - EMAIL_NOT_VERIFIED
    - EMAIL_TAKEN
    - INCORRECT_PASSWORD
    - INVALID_CODE
    - INVALID_CREDENTIALS
    - NOT_A_MEMBER
    - SESSION_EXPIRED
    - UNAUTHENTICATED
