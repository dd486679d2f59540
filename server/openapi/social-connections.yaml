paths:
  /social-providers:
    get:
      operationId: listSocialProviders
      tags: [Social]
      summary: List the social networks and whether each is set up
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/SocialProviderSetup' } }
        default: { $ref: 'common.yaml#/responses/Error' }
  /social-authorizations:
    post:
      operationId: authorizeSocialConnection
      tags: [Social]
      summary: Start to connect or reconnect a page through OAuth
      description: >-
        Open `authorizationUrl` in the system browser. The last page returns to
        `tercet://social-connections`. A new connection then arrives with status `choosing_page`,
        or with status `error` and no page. Fails with PROVIDER_NOT_CONFIGURED.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/SocialAuthorizationRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: 'integrations.yaml#/schemas/Authorization' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /social-connections:
    get:
      operationId: listSocialConnections
      tags: [Social]
      summary: List or pull social connections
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
                  data: { type: array, items: { $ref: '#/schemas/SocialConnection' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /social-connections/{id}:
    get:
      operationId: getSocialConnection
      tags: [Social]
      summary: Read a social connection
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
                  data: { $ref: '#/schemas/SocialConnection' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /social-connections/{id}/page:
    post:
      operationId: chooseSocialPage
      tags: [Social]
      summary: Choose the page and subscribe to its leads
      description: >-
        When the workspace already has a connection to the page, that one is renewed and returned,
        and this one is deleted. Fails with PAGE_NOT_AVAILABLE or a VendorErrorCode.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/SocialPageChoice' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/SocialConnection' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /social-connections/{id}/disconnect:
    post:
      operationId: disconnectSocialConnection
      tags: [Social]
      summary: Stop the leads and erase the credentials
      description: >-
        A connection without a page is deleted.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /webhooks/{provider}:
    get:
      operationId: verifyWebhook
      tags: [Public]
      summary: Answer a network's webhook challenge
      security: []
      parameters:
        - { name: provider, in: path, required: true, schema: { $ref: '#/schemas/SocialProvider' } }
        - { name: hub.mode, in: query, schema: { type: string } }
        - { name: hub.verify_token, in: query, schema: { type: string } }
        - { name: hub.challenge, in: query, schema: { type: string } }
        - { name: challengeCode, in: query, schema: { type: string } }
      responses:
        '200': { description: The challenge response }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: receiveWebhook
      tags: [Public]
      summary: Receive lead events
      description: >-
        Needs `X-Hub-Signature-256` from Meta or `X-LI-Signature` from LinkedIn. A redelivered
        event changes nothing.
      security: []
      parameters:
        - { name: provider, in: path, required: true, schema: { $ref: '#/schemas/SocialProvider' } }
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/WebhookEvent' } }
      responses:
        '200': { description: Received }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  SocialProvider: { type: string, enum: [meta, linkedin] }
  WebhookEvent: { type: object, additionalProperties: true }
  SocialProviderSetup:
    type: object
    required: [provider, isConfigured]
    properties:
      provider: { $ref: '#/schemas/SocialProvider' }
      isConfigured: { type: boolean }
  SocialAuthorizationRequest:
    type: object
    required: [provider]
    additionalProperties: false
    properties:
      provider: { $ref: '#/schemas/SocialProvider' }
      connectionId: { $ref: 'common.yaml#/schemas/Id' }
  SocialPageChoice:
    type: object
    required: [pageId]
    additionalProperties: false
    properties:
      pageId: { $ref: 'common.yaml#/schemas/Name' }
  SocialConnection:
    description: A Facebook page, with its Instagram lead forms, or a LinkedIn organization.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [provider, status, availablePages]
    properties:
      provider: { $ref: '#/schemas/SocialProvider' }
      status: { type: string, enum: [choosing_page, connected, error, disconnected] }
      availablePages:
        description: Empty unless the status is `choosing_page`.
        type: array
        items:
          type: object
          required: [id, name]
          properties:
            id: { type: string }
            name: { type: string }
      pageId: { type: [string, 'null'] }
      pageName: { type: [string, 'null'] }
      captureSourceId: { $ref: 'common.yaml#/schemas/OptionalId' }
      lastErrorCode: { $ref: 'integrations.yaml#/schemas/VendorErrorCode' }
      lastError: { type: [string, 'null'] }

enumValues:
  ErrorCode:
    - PAGE_NOT_AVAILABLE
  PublicErrorCode:
    - INVALID_CHALLENGE
    - INVALID_SIGNATURE
    - NO_PAGES
  NotificationKind:
    - social_reconnect_required
