paths:
  /webhook-endpoints:
    get:
      operationId: listWebhookEndpoints
      tags: [Webhooks]
      summary: List or pull webhook endpoints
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
                  data: { type: array, items: { $ref: '#/schemas/WebhookEndpoint' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createWebhookEndpoint
      tags: [Webhooks]
      summary: Create a webhook endpoint
      description: Each event is posted to it as a WebhookPayload, signed as Standard Webhooks specifies.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/WebhookEndpointCreate' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/NewWebhookEndpoint' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /webhook-endpoints/{id}:
    get:
      operationId: getWebhookEndpoint
      tags: [Webhooks]
      summary: Read a webhook endpoint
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
                  data: { $ref: '#/schemas/WebhookEndpoint' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /webhook-endpoints/{id}/deliveries:
    get:
      operationId: listWebhookDeliveries
      tags: [Webhooks]
      summary: List an endpoint's deliveries of the last 7 days, newest first
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - { name: status, in: query, schema: { $ref: '#/schemas/WebhookDeliveryStatus' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/WebhookDelivery' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /webhook-endpoints/{id}/test:
    post:
      operationId: testWebhookEndpoint
      tags: [Webhooks]
      summary: Send a `webhook.test` event once, and return its outcome
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: '#/responses/WebhookDelivery' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /webhook-deliveries/{id}/resend:
    post:
      operationId: resendWebhookDelivery
      tags: [Webhooks]
      summary: Send a delivery again with its `webhook-id`, and return its outcome
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: '#/responses/WebhookDelivery' }
        default: { $ref: 'common.yaml#/responses/Error' }

responses:
  WebhookDelivery:
    description: OK
    content:
      application/json:
        schema:
          type: object
          required: [data]
          properties:
            data: { $ref: '#/schemas/WebhookDelivery' }

schemas:
  WebhookEventType:
    type: string
    enum:
      - leads.created
      - leads.updated
      - leads.deleted
      - contacts.created
      - contacts.updated
      - contacts.deleted
      - companies.created
      - companies.updated
      - companies.deleted
      - opportunities.created
      - opportunities.updated
      - opportunities.deleted
      - activities.created
      - activities.updated
      - activities.deleted
      - tickets.created
      - tickets.updated
      - tickets.deleted
      - ticket-messages.created
      - ticket-messages.updated
      - ticket-messages.deleted
      - quotes.created
      - quotes.updated
      - quotes.deleted
      - products.created
      - products.updated
      - products.deleted
  WebhookEndpointFields:
    type: object
    properties:
      url: { type: string, minLength: 1, maxLength: 2000 }
      eventTypes:
        type: array
        minItems: 1
        uniqueItems: true
        items: { $ref: '#/schemas/WebhookEventType' }
      enabled: { type: boolean, description: Changes made while it is false are never sent. }
  WebhookEndpointCreate:
    type: object
    allOf: [{ $ref: '#/schemas/WebhookEndpointFields' }]
    required: [url, eventTypes]
    unevaluatedProperties: false
  WebhookEndpointUpdate:
    type: object
    allOf:
      - $ref: 'common.yaml#/schemas/RecordReference'
      - $ref: '#/schemas/WebhookEndpointFields'
    unevaluatedProperties: false
  WebhookEndpoint:
    type: object
    allOf:
      - $ref: 'common.yaml#/schemas/SyncedRecord'
      - $ref: '#/schemas/WebhookEndpointFields'
    required: [url, eventTypes, enabled, failingSince]
    properties:
      failingSince:
        description: The first failed attempt since the last successful one.
        $ref: 'common.yaml#/schemas/OptionalInstant'
  NewWebhookEndpoint:
    type: object
    allOf: [{ $ref: '#/schemas/WebhookEndpoint' }]
    required: [secret]
    properties:
      secret: { type: string, description: The signing secret. No other response has it. }
  WebhookPayload:
    type: object
    required: [type, timestamp, data, actor]
    properties:
      type: { type: string, description: 'A WebhookEventType, or `webhook.test`.' }
      timestamp: { $ref: 'common.yaml#/schemas/Instant' }
      data:
        description: The record's stored fields. A deleted record has only `id` and `workspaceId`.
        type: object
        additionalProperties: true
      changedFields: { type: array, items: { type: string }, description: Only for an update. }
      actor:
        type: object
        required: [type]
        properties:
          type: { type: string, enum: [member, api_key, system] }
          id: { $ref: 'common.yaml#/schemas/Id' }
          cause: { type: string, description: 'For the system, such as `import` or `workflow`.' }
  WebhookDeliveryStatus: { type: string, enum: [pending, delivered, failed] }
  WebhookFailureReason:
    type: [string, 'null']
    enum:
      [
        null,
        address_refused,
        connection,
        dns,
        error_status,
        redirect,
        secret_unreadable,
        timeout,
        tls,
      ]
  WebhookDelivery:
    description: '`responseStatus`, `failureReason` and `durationMs` describe the last attempt.'
    type: object
    required:
      - id
      - endpointId
      - eventType
      - recordId
      - recordTitle
      - payload
      - status
      - attemptCount
      - nextAttemptAt
      - lastAttemptAt
      - responseStatus
      - failureReason
      - durationMs
      - createdAt
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      endpointId: { $ref: 'common.yaml#/schemas/Id' }
      eventType: { type: string }
      recordId: { $ref: 'common.yaml#/schemas/OptionalId' }
      recordTitle: { type: [string, 'null'] }
      payload: { $ref: '#/schemas/WebhookPayload' }
      status: { $ref: '#/schemas/WebhookDeliveryStatus' }
      attemptCount: { type: integer }
      nextAttemptAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      lastAttemptAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      responseStatus: { type: [integer, 'null'] }
      failureReason: { $ref: '#/schemas/WebhookFailureReason' }
      durationMs: { type: [integer, 'null'] }
      createdAt: { $ref: 'common.yaml#/schemas/Instant' }

enumValues:
  ErrorCode:
    - WEBHOOK_ADDRESS_REFUSED
    - WEBHOOK_URL_INVALID
  NotificationKind:
    - webhook_disabled
    - webhook_failing
