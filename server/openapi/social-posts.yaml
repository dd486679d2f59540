paths:
  /social-posts:
    get:
      operationId: listSocialPosts
      tags: [Social]
      summary: List or pull social posts
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: status, in: query, schema: { $ref: '#/schemas/SocialPostStatus' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/SocialPost' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /social-posts/{id}:
    get:
      operationId: getSocialPost
      tags: [Social]
      summary: Read a social post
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
                  data: { $ref: '#/schemas/SocialPost' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /social-posts/{id}/publish:
    post:
      operationId: publishSocialPost
      tags: [Social]
      summary: Publish, schedule or retry a post
      description: >-
        Fails with POST_NOT_EDITABLE, RECONNECT_REQUIRED, LANDING_PAGE_NOT_PUBLISHED or
        SCHEDULED_AT_IN_PAST.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/SocialPostPublication' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/SocialPost' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /social-posts/{id}/unschedule:
    post:
      operationId: unscheduleSocialPost
      tags: [Social]
      summary: Turn a scheduled post back into a draft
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
                  data: { $ref: '#/schemas/SocialPost' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /social-posts/{id}/leads:
    get:
      operationId: listSocialPostLeads
      tags: [Social]
      summary: List the leads that came through a post's link
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: 'leads.yaml#/schemas/Lead' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  SocialPostStatus: { type: string, enum: [draft, scheduled, publishing, published, failed] }
  SocialPostFields:
    description: >-
      A post that is publishing or published cannot be edited (POST_NOT_EDITABLE). A post that
      another member scheduled returns to draft when it is edited.
    type: object
    properties:
      connectionId: { $ref: 'common.yaml#/schemas/Id' }
      body:
        description: The limit leaves room for the link in LinkedIn's 3,000 characters.
        type: string
        minLength: 1
        maxLength: 2700
        pattern: '^\s*[^\s\x00][^\x00]*$'
      imageUrl: { $ref: 'images.yaml#/schemas/UploadedImageUrl' }
      landingPageId: { $ref: 'common.yaml#/schemas/OptionalId' }
  SocialPostCreate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/SocialPostFields' }]
    required: [connectionId, body]
    unevaluatedProperties: false
  SocialPostUpdate:
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/SocialPostFields' }]
    unevaluatedProperties: false
  SocialPostPublication:
    description: Without `scheduledAt`, the post is published now.
    type: object
    additionalProperties: false
    properties:
      expectedVersion: { $ref: 'common.yaml#/schemas/ExpectedVersion' }
      scheduledAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
  SocialPost:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/SocialPostFields' }]
    required: [status, leadCount]
    properties:
      status: { $ref: '#/schemas/SocialPostStatus' }
      scheduledAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      publishedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      externalUrl: { type: [string, 'null'], description: The post on the network. }
      leadCount: { type: integer }
      lastErrorCode: { $ref: 'integrations.yaml#/schemas/VendorErrorCode' }
      lastError: { type: [string, 'null'] }

enumValues:
  NotificationKind:
    - post_changed
    - post_failed
  ErrorCode:
    - LANDING_PAGE_NOT_PUBLISHED
    - POST_NOT_EDITABLE
