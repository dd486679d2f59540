paths:
  /messages:
    post:
      operationId: sendMessage
      tags: [Support]
      summary: Email the person of a ticket, lead, contact or opportunity
      description: >-
        A repeated `id` returns the stored message and sends nothing. By default `to` is the
        person, and `cc` is the conversation's other participants: those of the ticket, or of the
        record's emails with the same subject. The recipients become its participants. Fails with
        `RECIPIENT_IS_OWN_INBOX` for an address that forwards to the workspace, with
        `RECIPIENT_EMAIL_MISSING` when the
        person has no address, with `ATTACHMENTS_TOO_LARGE` past 25 MB in total, and with
        `MAIL_LIMIT_REACHED` or `EMAIL_NOT_VERIFIED` past a daily mail limit.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/MessageRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Message' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /messages/{id}/retry:
    post:
      operationId: retryMessage
      tags: [Support]
      summary: Send a failed message again, to the person's current address
      description: >-
        A queued or sent message is returned unchanged.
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
                  data: { $ref: '#/schemas/Message' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  MessageToAddresses:
    { type: array, minItems: 1, maxItems: 25, items: { $ref: 'common.yaml#/schemas/Email' } }
  MessageCcAddresses: { type: array, maxItems: 25, items: { $ref: 'common.yaml#/schemas/Email' } }
  MessageRequest:
    type: object
    required: [id, parentType, parentId, body]
    additionalProperties: false
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      parentType: { $ref: 'templates.yaml#/schemas/MessageParentType' }
      parentId: { $ref: 'common.yaml#/schemas/Id' }
      to: { $ref: '#/schemas/MessageToAddresses' }
      cc: { $ref: '#/schemas/MessageCcAddresses' }
      subject: { $ref: 'common.yaml#/schemas/ShortText' }
      body: { $ref: 'common.yaml#/schemas/LongText' }
      attachmentIds: { $ref: 'attachments.yaml#/schemas/AttachmentIds' }
      seenMessageIds:
        description: >-
          For a ticket: the messages that the author has read. The reply is refused with 409
          `MESSAGE_NOT_SEEN` if another person wrote one of the last 20 and it is not listed.
        type: array
        maxItems: 100
        items: { $ref: 'common.yaml#/schemas/Id' }
      ticketStatus:
        description: For a ticket, the status that it takes with the reply.
        type: string
        enum: [pending, resolved]
  Message:
    description: A ticket message on a ticket, otherwise an activity of kind `email`.
    anyOf:
      - $ref: 'ticket-messages.yaml#/schemas/TicketMessage'
      - $ref: 'activities.yaml#/schemas/Activity'

enumValues:
  ErrorCode:
    - ATTACHMENTS_TOO_LARGE
    - RECIPIENT_EMAIL_MISSING
    - RECIPIENT_IS_OWN_INBOX
  NotificationKind:
    - email_replied
