paths:
  /templates:
    get:
      operationId: listTemplates
      tags: [Support]
      summary: List or pull templates
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: kind, in: query, schema: { $ref: '#/schemas/TemplateKind' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Template' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /templates/preview:
    post:
      operationId: previewTemplate
      tags: [Support]
      summary: Render a template with its merge fields filled in
      description: >-
        Uses the record that `parentType` and `parentId` name, otherwise sample values. For a saved
        reply, `text` is what goes into the composer.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/TemplatePreviewRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/TemplatePreview' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /templates/{id}:
    get:
      operationId: getTemplate
      tags: [Support]
      summary: Read a template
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
                  data: { $ref: '#/schemas/Template' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  TemplateKind: { type: string, enum: [auto_response, survey, workflow, saved_reply] }
  MessageParentType: { type: string, enum: [ticket, lead, contact, opportunity] }
  TemplateMergeField:
    description: >-
      Written as `{{firstName}}`, or with a fallback as `{{firstName|there}}`. Saving a text with
      any other field is refused with UNKNOWN_MERGE_FIELD.
    type: string
    enum:
      [
        firstName,
        lastName,
        name,
        email,
        company,
        workspaceName,
        senderName,
        ticketNumber,
        ticketSubject,
        opportunityTitle,
      ]
  CampaignMergeField:
    description: The merge fields of a campaign's subject and body.
    type: string
    enum: [firstName, lastName, name, email, company, workspaceName]
  SequenceMergeField:
    description: The merge fields of a sequence's steps.
    type: string
    enum: [firstName, lastName, name, email, company, workspaceName, senderName]
  TemplatePreviewRequest:
    type: object
    allOf: [{ $ref: '#/schemas/TemplateFields' }]
    required: [body]
    dependentRequired: { parentId: [parentType] }
    properties:
      parentType: { $ref: '#/schemas/MessageParentType' }
      parentId: { $ref: 'common.yaml#/schemas/Id' }
  TemplatePreview:
    type: object
    required: [subject, html, text, mergeValues]
    properties:
      subject: { type: string }
      html: { type: string, description: The whole email as an HTML document. }
      text: { type: string }
      mergeValues:
        type: object
        propertyNames: { $ref: '#/schemas/TemplateMergeField' }
        additionalProperties: { type: string }
  TemplateFields:
    type: object
    properties:
      kind: { $ref: '#/schemas/TemplateKind' }
      name: { $ref: 'common.yaml#/schemas/ShortText' }
      subject: { $ref: 'common.yaml#/schemas/ShortText' }
      body: { $ref: 'common.yaml#/schemas/LongText' }
      enabled:
        description: Auto-responses and surveys use the enabled template that was edited last.
        type: boolean
  TemplateCreate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/TemplateFields' }]
    required: [kind, body]
    unevaluatedProperties: false
  TemplateUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/TemplateFields' }]
    unevaluatedProperties: false
  Template:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/TemplateFields' }]
    required: [kind, name, subject, body, enabled]
    properties:
      authorId: { $ref: 'common.yaml#/schemas/OptionalId' }

enumValues:
  ErrorCode:
    - UNKNOWN_MERGE_FIELD
