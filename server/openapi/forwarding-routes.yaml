paths:
  /forwarding-routes:
    get:
      operationId: listForwardingRoutes
      tags: [Support]
      summary: List or pull the inboxes that forward to the workspace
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
                  data: { type: array, items: { $ref: '#/schemas/ForwardingRoute' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /forwarding-routes/{id}:
    get:
      operationId: getForwardingRoute
      tags: [Support]
      summary: Read a forwarding route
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
                  data: { $ref: '#/schemas/ForwardingRoute' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /forwarding-tests:
    post:
      operationId: sendForwardingTest
      tags: [Support]
      summary: Send a test message to an inbox that forwards to the workspace
      description: >-
        Returns that address's route with the status `testing`. It becomes `verified`, with the
        `mailbox` that the message reached, when the message arrives.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/ForwardingTest' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/ForwardingRoute' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  ForwardingMailbox: { type: string, enum: [support, leads] }
  ForwardingTest:
    type: object
    required: [address, mailbox]
    additionalProperties: false
    properties:
      address: { $ref: 'common.yaml#/schemas/Email' }
      mailbox: { $ref: '#/schemas/ForwardingMailbox' }
  ForwardingRoute:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [address, mailbox, status]
    properties:
      address: { type: string }
      mailbox: { $ref: '#/schemas/ForwardingMailbox' }
      status:
        description: A route that only a provider's confirmation request names is `requested`.
        type: string
        enum: [requested, testing, verified]
      confirmationCode: { type: [string, 'null'] }
      confirmationUrl: { type: [string, 'null'] }
      testSentAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      verifiedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }

enumValues:
  ErrorCode:
    - FORWARDING_ADDRESS_LOCAL
  NotificationKind:
    - forwarding_requested
