paths:
  /invitations:
    get:
      operationId: listInvitations
      tags: [Workspaces]
      summary: List or pull invitations
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Invitation' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: inviteMember
      tags: [Workspaces]
      summary: Invite an email address
      description: >-
        Fails with `MAIL_LIMIT_REACHED` or `EMAIL_NOT_VERIFIED` past a daily mail limit.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/InvitationCreate' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Invitation' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /invitations/{id}:
    get:
      operationId: getInvitation
      tags: [Workspaces]
      summary: Read an invitation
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
                  data: { $ref: '#/schemas/Invitation' }
        default: { $ref: 'common.yaml#/responses/Error' }
    delete:
      operationId: revokeInvitation
      tags: [Workspaces]
      summary: Revoke an invitation
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /invitations/{id}/resend:
    post:
      operationId: resendInvitation
      tags: [Workspaces]
      summary: Renew an invitation and mail it again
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
                  data: { $ref: '#/schemas/Invitation' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /invitations/{id}/accept:
    post:
      operationId: acceptInvitation
      tags: [Workspaces]
      summary: Join the inviting workspace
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
                  data: { $ref: 'workspaces.yaml#/schemas/Membership' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /invitations/{id}/decline:
    post:
      operationId: declineInvitation
      tags: [Workspaces]
      summary: Decline an invitation, and notify the workspace's admins
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  InvitationCreate:
    type: object
    required: [email, role]
    additionalProperties: false
    properties:
      email: { $ref: 'common.yaml#/schemas/Email' }
      role: { $ref: 'members.yaml#/schemas/Role' }
  Invitation:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [email, role, invitedByName, expiresAt]
    properties:
      email: { type: string }
      role: { $ref: 'members.yaml#/schemas/Role' }
      invitedByName: { type: string }
      expiresAt: { $ref: 'common.yaml#/schemas/Instant' }

enumValues:
  ErrorCode:
    - ALREADY_MEMBER
    - INVITATION_UNAVAILABLE
  NotificationKind:
    - invitation_declined
