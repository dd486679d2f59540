paths:
  /landing-pages:
    get:
      operationId: listLandingPages
      tags: [Marketing]
      summary: List or pull landing pages
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: slug, in: query, schema: { $ref: 'common.yaml#/schemas/Name' } }
        - { name: published, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/LandingPage' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /landing-pages/{id}:
    get:
      operationId: getLandingPage
      tags: [Marketing]
      summary: Read a landing page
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
                  data: { $ref: '#/schemas/LandingPage' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /landing-pages/{id}/publish:
    post:
      operationId: publishLandingPage
      tags: [Marketing]
      summary: Publish a landing page
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: 'common.yaml#/schemas/VersionedAction' } }
      description: >-
        Refused with FORM_FIELD_REQUIRED when the form has no name, email, phone or company.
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
                  data: { $ref: '#/schemas/LandingPage' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /landing-pages/{id}/unpublish:
    post:
      operationId: unpublishLandingPage
      tags: [Marketing]
      summary: Unpublish a landing page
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
                  data: { $ref: '#/schemas/LandingPage' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /landing-page-previews:
    post:
      operationId: previewLandingPage
      tags: [Marketing]
      summary: Render a page, saved or not
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/LandingPagePreviewRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/LandingPagePreview' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /p/{workspaceSlug}/{slug}:
    get:
      operationId: showLandingPage
      tags: [Public]
      summary: Show a published page and count the view
      security: []
      parameters:
        - { name: workspaceSlug, in: path, required: true, schema: { type: string } }
        - { name: slug, in: path, required: true, schema: { type: string } }
        - {
            name: ref,
            in: query,
            description: The id of the social post that links here.,
            schema: { $ref: 'common.yaml#/schemas/Id' },
          }
      responses:
        '200': { description: An HTML page }
        '404': { description: The page is not published }
  /p/{workspaceSlug}/{slug}/thanks:
    get:
      operationId: showThankYouPage
      tags: [Public]
      summary: Show a published page's thank-you text
      security: []
      parameters:
        - { name: workspaceSlug, in: path, required: true, schema: { type: string } }
        - { name: slug, in: path, required: true, schema: { type: string } }
      responses:
        '200': { description: An HTML page }
        '404': { description: The page is not published }

schemas:
  LandingPageFormFields:
    description: The form's fields in order. `customFields.<id>` names a custom field of leads.
    type: array
    maxItems: 50
    uniqueItems: true
    items:
      type: string
      pattern: '^(firstName|lastName|email|phone|company|message|customFields\.[0-9a-fA-F-]{36})$'
  LandingPageFields:
    description: A slug that another page of the workspace has is refused with SLUG_TAKEN.
    type: object
    allOf: [{ $ref: 'consent.yaml#/schemas/FormConsentFields' }]
    properties:
      title: { $ref: 'common.yaml#/schemas/Name' }
      slug: { type: string, minLength: 3, maxLength: 60, pattern: '^[a-z0-9-]+$' }
      content: { $ref: 'common.yaml#/schemas/LongText' }
      shareDescription: { $ref: 'common.yaml#/schemas/ShortText' }
      shareImageUrl: { $ref: 'images.yaml#/schemas/UploadedImageUrl' }
      fields: { $ref: '#/schemas/LandingPageFormFields' }
      thankYouText: { $ref: 'common.yaml#/schemas/LongText' }
  LandingPageCreate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/LandingPageFields' }]
    required: [title, slug]
    unevaluatedProperties: false
  LandingPageUpdate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/LandingPageFields' }]
    unevaluatedProperties: false
  LandingPage:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/LandingPageFields' }]
    description: Its capture source, and the `sourceRef` of its leads, have the page's id.
    required: [published, views, submissions, conversionRate, url]
    properties:
      published: { type: boolean }
      isFormEnabled: { type: boolean, description: False while its capture source is disabled. }
      formerSlugs: { type: array, items: { type: string }, description: They still show the page. }
      views: { type: integer }
      submissions: { type: integer }
      conversionRate: { $ref: 'common.yaml#/schemas/Rate' }
      url: { type: [string, 'null'], description: Null while the page is not published. }
  LandingPagePreviewRequest:
    type: object
    required: [title, content, fields]
    additionalProperties: false
    properties:
      title: { $ref: 'common.yaml#/schemas/ShortText' }
      content: { $ref: 'common.yaml#/schemas/LongText' }
      fields: { $ref: '#/schemas/LandingPageFormFields' }
      consentText: { $ref: 'consent.yaml#/schemas/ConsentText' }
      privacyUrl: { $ref: 'consent.yaml#/schemas/PrivacyUrl' }
  LandingPagePreview:
    type: object
    required: [html]
    properties:
      html: { type: string }

enumValues:
  ErrorCode:
    - FORM_FIELD_REQUIRED
    - SLUG_TAKEN
