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

schemas:
  User:
    type: object
    required: [id, email, displayName, emailVerified]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      email: { type: string }
      displayName: { type: string }
      emailVerified: { type: boolean }
  Profile:
    type: object
    required: [user, workspace, member, permissions, workspaces, invitations]
    properties:
      user: { $ref: '#/schemas/User' }
      workspace: { anyOf: [{ $ref: 'workspaces.yaml#/schemas/Workspace' }, { type: 'null' }] }
      member: { anyOf: [{ $ref: 'members.yaml#/schemas/Member' }, { type: 'null' }] }
      permissions: { type: array, items: { type: string } }
      workspaces:
        type: array
        items:
          type: object
          properties:
            id: { $ref: 'common.yaml#/schemas/Id' }
            name: { type: string }
            role: { $ref: 'members.yaml#/schemas/Role' }
            memberId: { $ref: 'common.yaml#/schemas/Id' }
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
