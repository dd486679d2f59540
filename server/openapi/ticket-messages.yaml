paths:
  /ticket-messages:
    get:
      operationId: listTicketMessages
      tags: [Support]
      summary: List or pull ticket messages
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: ticketId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: direction, in: query, schema: { $ref: '#/schemas/MessageDirection' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/TicketMessage' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /ticket-messages/{id}:
    get:
      operationId: getTicketMessage
      tags: [Support]
      summary: Read a ticket message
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
                  data: { $ref: '#/schemas/TicketMessage' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  MessageDirection: { type: string, enum: [in, out, internal] }
  TicketMessageCreate:
    description: An internal note. A reply goes through `POST /messages`.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }]
    required: [ticketId, body]
    properties:
      ticketId: { $ref: 'common.yaml#/schemas/Id' }
      direction: { type: string, enum: [internal] }
      body: { $ref: 'common.yaml#/schemas/LongText' }
      attachmentIds: { $ref: 'attachments.yaml#/schemas/AttachmentIds' }
    unevaluatedProperties: false
  TicketMessage:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [ticketId, direction, body, at, attachments]
    properties:
      ticketId: { $ref: 'common.yaml#/schemas/Id' }
      direction: { $ref: '#/schemas/MessageDirection' }
      body: { type: string }
      at: { $ref: 'common.yaml#/schemas/Instant' }
      byMemberId: { $ref: 'common.yaml#/schemas/OptionalId' }
      attachments: { type: array, items: { $ref: 'attachments.yaml#/schemas/Attachment' } }
      mail: { $ref: 'common-mail.yaml#/schemas/MailDetails' }
      deliveryStatus: { $ref: 'common-mail.yaml#/schemas/DeliveryStatus' }
      deliveryError:
        { type: [string, 'null'], description: The mail server's reason for a failure. }
      recipientDeliveries: { $ref: 'mail-delivery.yaml#/schemas/RecipientDeliveries' }
