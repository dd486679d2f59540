paths:
  /held-mails:
    get:
      operationId: listHeldMails
      tags: [Support]
      summary: List or pull mail that waits for review
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - name: mailbox
          in: query
          schema: { $ref: 'forwarding-routes.yaml#/schemas/ForwardingMailbox' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/HeldMail' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /held-mails/{id}:
    get:
      operationId: getHeldMail
      tags: [Support]
      summary: Read a held mail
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
                  data: { $ref: '#/schemas/HeldMail' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /held-mails/{id}/release:
    post:
      operationId: releaseHeldMail
      tags: [Support]
      summary: Deliver a held mail to its mailbox as a person's mail
      description: A job processes it, and sends no automatic answer.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  HeldMailReason:
    {
      type: string,
      enum: [auto_reply, bulk, notification, blocked_sender, suspected_spam, marked_spam],
    }
  HeldMail:
    description: Automated mail that did not become a lead, or support spam. It is deleted after 30 days.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [mailbox, reason, name, address, subject, excerpt]
    properties:
      mailbox: { $ref: 'forwarding-routes.yaml#/schemas/ForwardingMailbox' }
      reason: { $ref: '#/schemas/HeldMailReason' }
      name: { type: string }
      address: { type: [string, 'null'] }
      subject: { type: string }
      excerpt: { type: string, description: The start of its text. }

enumValues:
  NotificationKind:
    - mail_held
