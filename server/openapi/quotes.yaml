paths:
  /quotes:
    get:
      operationId: listQuotes
      tags: [Sales]
      summary: List or pull quotes
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: opportunityId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: status, in: query, schema: { $ref: '#/schemas/QuoteStatus' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Quote' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /quotes/{id}:
    get:
      operationId: getQuote
      tags: [Sales]
      summary: Read a quote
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
                  data: { $ref: '#/schemas/Quote' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /quotes/{id}/send:
    post:
      operationId: sendQuote
      tags: [Sales]
      summary: Email a draft to its opportunity's contact, and freeze it
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      description: >-
        Refusals: VERSION_OUTDATED, QUOTE_FROZEN, QUOTE_EMPTY, QUOTE_EXPIRED, QUOTE_REPLACED and
        RECIPIENT_EMAIL_MISSING.
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: 'common.yaml#/schemas/VersionedAction' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Quote' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /quotes/{id}/preview:
    get:
      operationId: previewQuote
      tags: [Sales]
      summary: Render a quote's page without its form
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
                  data: { type: object, required: [html], properties: { html: { type: string } } }
        default: { $ref: 'common.yaml#/responses/Error' }
  /quotes/{id}/pdf:
    get:
      operationId: getQuotePdf
      tags: [Sales]
      summary: Download a quote as a PDF file
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200':
          description: OK
          content:
            application/pdf: {}
        default: { $ref: 'common.yaml#/responses/Error' }
  /public/quotes/{token}:
    get:
      operationId: showQuotePage
      tags: [Public]
      summary: Show a quote, and record nothing
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      security: []
      responses:
        '200': { description: The quote and its state }
        '404': { description: Unknown token }
        '410': { description: A revision replaced the quote }
    post:
      operationId: answerQuote
      tags: [Public]
      summary: Accept or decline a quote
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/QuoteAnswer' } }
          application/x-www-form-urlencoded: { schema: { $ref: '#/schemas/QuoteAnswer' } }
      responses:
        '200': { description: 'Recorded, or a repeat of the recorded decision' }
        '409': { description: The other decision is recorded }
        '410': { description: The quote expired or was replaced }
        default: { $ref: 'common.yaml#/responses/Error' }
  /public/quotes/{token}/pdf:
    get:
      operationId: getPublicQuotePdf
      tags: [Public]
      summary: Download the quote as a PDF file
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      security: []
      responses:
        '200': { description: The file }
        '404': { description: Unknown token }
        '410': { description: A revision replaced the quote }

schemas:
  QuoteStatus: { type: string, enum: [draft, sent, accepted, declined, expired, replaced] }
  QuoteAmount:
    description: A decimal string with the workspace's `currencyDigits` decimals.
    type: string
    pattern: '^\d+(\.\d+)?$'
  QuoteLineItem:
    type: object
    required: [name, quantity, unitPrice]
    additionalProperties: false
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      quantity:
        description: A decimal string above 0.
        type: string
        pattern: '^(?=.*[1-9])\d{1,9}(\.\d{1,4})?$'
      unitPrice: { $ref: 'products.yaml#/schemas/UnitPrice' }
      discountPercent: { $ref: 'products.yaml#/schemas/Percent' }
      taxPercent: { $ref: 'products.yaml#/schemas/Percent' }
      productId: { $ref: 'common.yaml#/schemas/OptionalId' }
  QuoteAnswer:
    type: object
    required: [decision]
    properties:
      decision: { type: string, enum: [accept, decline], description: '`accept` needs `name`.' }
      name: { $ref: 'common.yaml#/schemas/ShortText' }
  QuoteFields:
    description: Only a draft can be changed or deleted.
    type: object
    properties:
      validUntil:
        description: The last day to answer, in the workspace's time zone. Null never expires.
        type: [string, 'null']
        format: date
        pattern: '^[12]'
      terms: { type: [string, 'null'], maxLength: 10000, pattern: '^[^\x00]*$' }
      lineItems: { type: array, maxItems: 500, items: { $ref: '#/schemas/QuoteLineItem' } }
  QuoteCreate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/QuoteFields' }]
    required: [opportunityId]
    properties:
      opportunityId: { $ref: 'common.yaml#/schemas/Id' }
      replacesQuoteId:
        description: Makes it a revision. Sending it ends that quote and its link.
        type: [string, 'null']
        format: uuid
    unevaluatedProperties: false
  QuoteUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/QuoteFields' }]
    unevaluatedProperties: false
  Quote:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/QuoteFields' }]
    properties:
      opportunityId: { $ref: 'common.yaml#/schemas/Id' }
      replacesQuoteId:
        description: Makes it a revision. Sending it ends that quote and its link.
        type: [string, 'null']
        format: uuid
      parentOwnerId: { $ref: 'common.yaml#/schemas/OptionalId' }
      number: { type: integer }
      status: { $ref: '#/schemas/QuoteStatus' }
      subtotalAmount: { $ref: '#/schemas/QuoteAmount' }
      taxAmount: { $ref: '#/schemas/QuoteAmount' }
      totalAmount: { $ref: '#/schemas/QuoteAmount' }
      heading:
        description: The title and both parties as they were sent. Null for a draft.
        type: [object, 'null']
        additionalProperties: { type: [string, 'null'] }
      sentAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      answeredAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      answeredByName: { $ref: 'common.yaml#/schemas/OptionalShortText' }

enumValues:
  ErrorCode:
    - QUOTE_EMPTY
    - QUOTE_EXPIRED
    - QUOTE_FROZEN
    - QUOTE_REPLACED
    - QUOTE_TOO_LARGE
  PublicErrorCode:
    - QUOTE_ALREADY_ANSWERED
  TimelineEventType:
    - quote_accepted
    - quote_declined
  NotificationKind:
    - quote_accepted
    - quote_declined
