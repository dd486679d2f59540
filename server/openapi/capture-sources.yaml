paths:
  /capture-sources:
    get:
      operationId: listCaptureSources
      tags: [Leads]
      summary: List or pull capture sources
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: kind, in: query, schema: { $ref: '#/schemas/CaptureSourceKind' } }
        - { name: enabled, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/CaptureSource' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /capture-sources/{id}:
    get:
      operationId: getCaptureSource
      tags: [Leads]
      summary: Read a capture source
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
                  data: { $ref: '#/schemas/CaptureSource' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /public/forms/{slug}:
    post:
      operationId: submitForm
      tags: [Public]
      summary: Capture a lead from a form
      description: >-
        Accepts up to 64 KB from any origin. Common spellings of the lead's fields are recognized,
        such as `first_name`, `Name` and `E-mail`; other fields go on the lead's timeline. A post
        with a non-empty `_gotcha` field is dropped as spam, and one that repeats a post of the last
        10 minutes changes nothing. A browser gets an HTML page.
      security: []
      parameters:
        - { name: slug, in: path, required: true, schema: { type: string } }
        - {
            name: workspace,
            in: query,
            description: The workspace's slug.,
            schema: { type: string },
          }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/FormSubmission' } }
          application/x-www-form-urlencoded: { schema: { $ref: '#/schemas/FormSubmission' } }
          multipart/form-data: { schema: { $ref: '#/schemas/FormSubmission' } }
      responses:
        '200': { description: Received }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  CaptureSourceKind: { type: string, enum: [web_form, email, social, landing_page] }
  FormSubmission: { type: object, additionalProperties: true }
  CaptureSourceFields:
    type: object
    allOf: [{ $ref: 'consent.yaml#/schemas/FormConsentFields' }]
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      enabled: { type: boolean }
  CaptureSourceCreate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/CaptureSourceFields' }]
    required: [name]
    properties:
      kind: { type: string, enum: [web_form] }
    unevaluatedProperties: false
  CaptureSourceUpdate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/CaptureSourceFields' }]
    unevaluatedProperties: false
  CaptureSource:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/CaptureSourceFields' }]
    required: [kind]
    properties:
      kind: { $ref: '#/schemas/CaptureSourceKind' }
      slug: { type: [string, 'null'] }
      url: { type: [string, 'null'], description: The address that takes form posts. }
      consentValue:
        description: As the value of `consent`, it records the present wording also after an edit.
        type: [string, 'null']
      lastLeadAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }

enumValues:
  ErrorCode:
    - SOURCE_NOT_DELETABLE
  PublicErrorCode:
    - EMPTY_SUBMISSION
    - INVALID_EMAIL
    - WORKSPACE_REQUIRED
  TimelineEventType:
    - lead_captured
  NotificationKind:
    - lead_recaptured
