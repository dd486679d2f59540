parameters:
  RecordId: { name: id, in: path, required: true, schema: { $ref: '#/schemas/Id' } }
  Limit:
    { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 500, default: 50 } }
  Cursor:
    name: cursor
    in: query
    description: The previous page's `meta.nextCursor`, sent with the same other parameters.
    schema: { type: string, maxLength: 2000 }
  UpdatedSince:
    name: updatedSince
    in: query
    description: Returns the records changed after this instant, and ignores filters.
    allowReserved: true
    schema: { $ref: '#/schemas/Instant' }
  WorkingSet:
    name: workingSet
    in: query
    description: >-
      Returns up to 5,000 records, the member's own open ones first and then the most recently
      changed, and ignores filters.
    schema: { type: boolean }
  Fields:
    name: fields
    in: query
    description: >-
      Field names, separated by commas. Each record then has only these, whatever its schema
      requires.
    explode: false
    allowReserved: true
    schema: { type: array, maxItems: 100, items: { type: string, maxLength: 100 } }
  SearchText:
    name: q
    in: query
    description: >-
      Every word must occur; one or two Latin letters must start a word. Case, accents and commas
      are ignored, and a phone number matches in its national and international form.
    allowReserved: true
    allowEmptyValue: true
    schema: { type: string, maxLength: 255 }
  IdempotencyKey:
    name: Idempotency-Key
    in: header
    description: For a day, a repeat with this value gets the first response and changes nothing.
    schema: { type: string }
  OwnerFilter: { name: ownerId, in: query, schema: { $ref: '#/schemas/MemberIdOrNone' } }

responses:
  Empty:
    description: OK
    content:
      application/json:
        schema: { type: object, properties: { data: { type: 'null' } } }
  Error:
    description: Failure
    content:
      application/json:
        schema:
          type: object
          required: [error]
          properties:
            error: { $ref: '#/schemas/ApiError' }

schemas:
  Id: { type: string, pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$' }
  OptionalId: { type: [string, 'null'], format: uuid }
  MemberIdOrNone:
    description: A member id, or `none` for unassigned records.
    type: string
    pattern: '^(none|[0-9a-fA-F-]{36})$'
  Instant: { type: string, format: date-time }
  OptionalInstant: { type: [string, 'null'], format: date-time }
  CalendarDate: { type: string, format: date, pattern: '^[12]' }
  Month: { type: string, pattern: '^[12]\d{3}-(0[1-9]|1[0-2])$' }
  Amount:
    description: A decimal string of at least 0, such as "1400.50".
    type: string
    pattern: '^\d{1,10}(\.\d{1,2})?$'
  AmountTotal: { type: string, pattern: '^\d+\.\d{2}$' }
  Rate:
    description: From 0 to 1; null without data.
    type: [number, 'null']
    minimum: 0
    maximum: 1
  # PostgreSQL cannot store the NUL character, so every text pattern excludes it.
  Name: { type: string, minLength: 1, maxLength: 255, pattern: '^\s*[^\s\x00][^\x00]*$' }
  ShortText: { type: string, maxLength: 255, pattern: '^[^\x00]*$' }
  OptionalShortText: { type: [string, 'null'], maxLength: 255, pattern: '^[^\x00]*$' }
  LongText: { type: string, maxLength: 100000, pattern: '^[^\x00]*$' }
  Email:
    type: string
    maxLength: 254
    pattern: '^\s*[^\s\x00@,;:<>()"\\]+@([^\s\x00@,;:<>()"\\.]+\.)+[^\s\x00@,;:<>()"\\.]{2,}\s*$'
  OptionalEmail:
    description: Blank text is stored as null.
    anyOf:
      - $ref: '#/schemas/Email'
      - { type: [string, 'null'], maxLength: 254, pattern: '^\s*$' }
  OtherEmails:
    description: Addresses besides `email`. An address belongs to at most one lead and one contact.
    type: array
    maxItems: 50
    items: { $ref: '#/schemas/Email' }
  OtherPhones:
    description: Numbers besides `phone`.
    type: array
    maxItems: 50
    items: { $ref: '#/schemas/ShortText' }
  OptionalPostalAddress: { type: [string, 'null'], maxLength: 1000, pattern: '^[^\x00]*$' }
  Tags: { type: array, maxItems: 50, items: { $ref: '#/schemas/ShortText' } }
  Order: { type: integer, minimum: 0, maximum: 1000000 }
  CustomFieldValues:
    description: Values by custom field id. An update changes only the ids it names; null clears one.
    type: object
    maxProperties: 200
    additionalProperties: { type: [string, number, boolean, 'null'], maxLength: 255 }
  RecordReference:
    type: object
    required: [id]
    properties:
      id: { $ref: '#/schemas/Id' }
  SyncedRecord:
    type: object
    required: [id, workspaceId, version, createdAt, updatedAt]
    properties:
      id: { $ref: '#/schemas/Id' }
      workspaceId: { $ref: '#/schemas/Id' }
      version: { type: integer, description: Increases with every write to the record. }
      createdAt: { $ref: '#/schemas/Instant' }
      updatedAt: { $ref: '#/schemas/Instant' }
  ExpectedVersion:
    description: The `version` that the user confirmed. Any other is refused as VERSION_OUTDATED.
    type: integer
  VersionedAction:
    type: object
    properties:
      expectedVersion: { $ref: '#/schemas/ExpectedVersion' }
  ListMeta:
    type: object
    required: [nextCursor]
    properties:
      nextCursor: { type: [string, 'null'] }
      total:
        type: integer
        description: On a list's first page, when the count needs no scan of the workspace.
      removedIds:
        type: array
        items: { $ref: '#/schemas/Id' }
        description: With `updatedSince`; records that were deleted or are no longer visible.
      syncedAt:
        type: string
        description: On the last `updatedSince` page; pass it on unchanged as the next `updatedSince`.
      resyncRequired:
        type: boolean
        description: On the first `updatedSince` page; the backlog exceeds the working set.
      isComplete:
        type: boolean
        description: On the last `workingSet` page; false when visible records were left out.
  ApiError:
    type: object
    required: [code, message]
    properties:
      status: { type: integer, description: Only in an outbox result. }
      code:
        description: Only public pages and vendor webhooks receive a PublicErrorCode.
        anyOf:
          - $ref: '../openapi.yaml#/components/schemas/ErrorCode'
          - $ref: '../openapi.yaml#/components/schemas/PublicErrorCode'
      message: { type: string }
      details:
        type: array
        items:
          type: object
          required: [field, message]
          properties:
            field: { type: string }
            message: { type: string }
            recordId: { $ref: '#/schemas/Id' }
            memberName: { type: string, description: Who already did what the request asks for. }
            limit: { type: integer, description: The limit that refused the request. }
            remainingCount: { type: integer, description: What `limit` still allows. }

enumValues:
  ErrorCode:
    - ALREADY_EXISTS
    - BODY_REQUIRED
    - DATABASE_UNAVAILABLE
    - FILE_REQUIRED
    - FORBIDDEN
    - IDEMPOTENCY_KEY_REUSED
    - INTERNAL_ERROR
    - INVALID_PERIOD
    - INVALID_REFERENCE
    - INVALID_STATUS_TRANSITION
    - LIMIT_REACHED
    - METHOD_NOT_ALLOWED
    - NOT_FOUND
    - PAYLOAD_TOO_LARGE
    - RATE_LIMITED
    - REASON_REQUIRED
    - REQUEST_INTERRUPTED
    - REQUEST_IN_PROGRESS
    - SERVER_BUSY
    - UNSUPPORTED_MEDIA_TYPE
    - VALIDATION_FAILED
    - VALUE_REQUIRED
