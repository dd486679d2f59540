paths:
  /blocked-senders:
    get:
      operationId: listBlockedSenders
      tags: [Support]
      summary: List or pull the senders whose support mail is held as spam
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
                  data: { type: array, items: { $ref: '#/schemas/BlockedSender' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /blocked-senders/{id}:
    get:
      operationId: getBlockedSender
      tags: [Support]
      summary: Read a blocked sender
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
                  data: { $ref: '#/schemas/BlockedSender' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  BlockedSender:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [address]
    properties:
      address: { type: string }
  SpamReportCreate:
    description: >-
      The payload of the `spam-reports` outbox command. It blocks the ticket's sender, and replaces
      the ticket with a held mail that has the id `id`. Releasing that mail undoes both.
    type: object
    required: [id, ticketId]
    additionalProperties: false
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      ticketId: { $ref: 'common.yaml#/schemas/Id' }

enumValues:
  BulkActionType:
    - mark_spam
  NotificationKind:
    - spam_held
