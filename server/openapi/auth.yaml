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

schemas:
  Password: { type: string, minLength: 8, maxLength: 255 }
  CurrentPassword: { type: string, minLength: 1, maxLength: 255 }
  VerificationCode: { type: string, pattern: '^\d{6}$' }
  Registration:
    type: object
    required: [email, password, displayName]
    additionalProperties: false
    properties:
      email: { $ref: 'common.yaml#/schemas/Email' }
      password: { $ref: '#/schemas/Password' }
      displayName: { $ref: 'common.yaml#/schemas/Name' }
  Credentials:
    type: object
    required: [email, password]
    additionalProperties: false
    properties:
      email: { $ref: 'common.yaml#/schemas/Email' }
      password: { $ref: '#/schemas/CurrentPassword' }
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
  PasswordReset:
    type: object
    required: [email, code, password]
    additionalProperties: false
    properties:
      email: { $ref: 'common.yaml#/schemas/Email' }
      code: { $ref: '#/schemas/VerificationCode' }
      password: { $ref: '#/schemas/Password' }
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
