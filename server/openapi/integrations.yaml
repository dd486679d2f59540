paths:
  /integration-providers:
    get:
      operationId: listIntegrationProviders
      tags: [Integrations]
      summary: List the sales tools and how each can be connected
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/IntegrationProviderSetup' } }
        default: { $ref: 'common.yaml#/responses/Error' }
  /integration-authorizations:
    post:
      operationId: authorizeIntegration
      tags: [Integrations]
      summary: Start to connect or reconnect a sales tool through OAuth
      description: >-
        Open `authorizationUrl` in the system browser. The last page returns to
        `tercet://integrations`, and the result arrives in the provider's synced record. Fails
        with PROVIDER_NOT_CONFIGURED.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/IntegrationAuthorizationRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Authorization' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /integrations:
    get:
      operationId: listIntegrations
      tags: [Integrations]
      summary: List or pull integrations
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: provider, in: query, schema: { $ref: '#/schemas/IntegrationProvider' } }
        - { name: status, in: query, schema: { $ref: '#/schemas/IntegrationStatus' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Integration' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: connectIntegration
      tags: [Integrations]
      summary: Connect or reconnect a sales tool with an API token
      description: >-
        Fails with INVALID_API_TOKEN, VENDOR_RATE_LIMITED or VENDOR_UNAVAILABLE.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/IntegrationTokenRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Integration' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /integrations/{id}:
    get:
      operationId: getIntegration
      tags: [Integrations]
      summary: Read an integration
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
                  data: { $ref: '#/schemas/Integration' }
        default: { $ref: 'common.yaml#/responses/Error' }
    patch:
      operationId: updateIntegration
      tags: [Integrations]
      summary: Set the write-back switch or map stages
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/IntegrationSettings' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Integration' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /integrations/{id}/sync:
    post:
      operationId: syncIntegration
      tags: [Integrations]
      summary: Sync now
      description: >-
        Also retries the records that the vendor rejected. Fails with RECONNECT_REQUIRED.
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
                  data: { $ref: '#/schemas/Integration' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /integrations/{id}/disconnect:
    post:
      operationId: disconnectIntegration
      tags: [Integrations]
      summary: Erase the credentials and keep the imported records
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
                  data: { $ref: '#/schemas/Integration' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /integrations/{id}/write-back-preview:
    get:
      operationId: previewWriteBack
      tags: [Integrations]
      summary: Show what turning write-back on would send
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
                  data: { $ref: '#/schemas/WriteBackPreview' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /integrations/{id}/skipped-records:
    get:
      operationId: listSkippedRecords
      tags: [Integrations]
      summary: List the records that a sync left out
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
                  data: { type: array, items: { $ref: '#/schemas/SkippedRecord' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /oauth/{provider}/callback:
    get:
      operationId: finishAuthorization
      tags: [Public]
      summary: Receive the browser from a vendor's consent page
      security: []
      parameters:
        - { name: provider, in: path, required: true, schema: { type: string } }
        - { name: state, in: query, schema: { type: string } }
        - { name: code, in: query, schema: { type: string } }
        - { name: error, in: query, schema: { type: string } }
      responses:
        '200': { description: An HTML page that returns to the app }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  IntegrationStatus: { type: string, enum: [connected, error, disconnected] }
  IntegrationProvider: { type: string, enum: [salesforce, hubspot, pipedrive] }
  IntegrationRecordType: { type: string, enum: [lead, contact, opportunity, company] }
  VendorErrorCode:
    description: ACCESS_REVOKED and PERMISSION_DENIED need a reconnect.
    type: [string, 'null']
    enum:
      - AUTHORIZATION_DENIED
      - ACCESS_REVOKED
      - PERMISSION_DENIED
      - OPT_OUTS_HIDDEN
      - UNTRUSTED_VENDOR_URL
      - VENDOR_RATE_LIMITED
      - VENDOR_REJECTED
      - VENDOR_UNAVAILABLE
      - NO_PAGES
      - LANDING_PAGE_NOT_PUBLISHED
      - OUTCOME_UNKNOWN
      - INTERNAL_ERROR
      - null
  IntegrationProviderSetup:
    type: object
    required: [provider, isConfigured, acceptsApiToken]
    properties:
      provider: { $ref: '#/schemas/IntegrationProvider' }
      isConfigured: { type: boolean, description: The operator has set up OAuth. }
      acceptsApiToken: { type: boolean, description: An API token needs no set-up. }
  Authorization:
    type: object
    required: [authorizationUrl]
    properties:
      authorizationUrl: { type: string, description: Works once and for 10 minutes. }
  IntegrationAuthorizationRequest:
    type: object
    required: [provider]
    additionalProperties: false
    properties:
      provider: { $ref: '#/schemas/IntegrationProvider' }
      firstSyncRunsWorkflows: { type: boolean }
  IntegrationTokenRequest:
    type: object
    required: [provider, apiToken]
    additionalProperties: false
    properties:
      provider: { type: string, enum: [hubspot, pipedrive] }
      apiToken: { type: string, maxLength: 1000, pattern: '^\s*[!-~]+\s*$' }
      firstSyncRunsWorkflows: { type: boolean }
  IntegrationSettings:
    type: object
    additionalProperties: false
    minProperties: 1
    properties:
      writeBack: { type: boolean }
      stageMappings:
        description: Changes only the vendor stages that it names, and moves their imported deals.
        type: array
        maxItems: 1000
        items:
          type: object
          required: [externalId, stageId]
          properties:
            externalId: { $ref: 'common.yaml#/schemas/Name' }
            stageId: { $ref: 'common.yaml#/schemas/Id' }
  StageMapping:
    description: One open stage of the vendor. Its won and lost stages set a deal's status instead.
    type: object
    required: [externalId, name, stageId, isSuggested]
    properties:
      externalId: { type: string }
      name: { type: string }
      pipelineName: { type: [string, 'null'] }
      stageId: { $ref: 'common.yaml#/schemas/Id' }
      isSuggested: { type: boolean, description: False once an admin has chosen the stage. }
  Integration:
    description: A workspace has at most one for each provider, from its first attempt to connect.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [provider, status, syncState, writeBack, stageMappings, counts]
    properties:
      provider: { $ref: '#/schemas/IntegrationProvider' }
      status: { $ref: '#/schemas/IntegrationStatus' }
      authMethod: { type: [string, 'null'], enum: [oauth, api_token, null] }
      accountName: { type: [string, 'null'] }
      writeBack: { type: boolean }
      stageMappings: { type: array, items: { $ref: '#/schemas/StageMapping' } }
      syncState: { type: string, enum: [idle, queued, running] }
      progress:
        description: Null unless a sync is running.
        type: [object, 'null']
        required: [step, stepIndex, stepCount, processedCount]
        properties:
          step: { type: string, enum: [companies, contacts, leads, deals, notes, write_back] }
          stepIndex: { type: integer, description: Starts at 0. }
          stepCount: { type: integer }
          processedCount: { type: integer, description: The records handled in this step. }
      counts:
        description: The records linked to the vendor, and the skipped ones.
        type: object
        required: [leads, contacts, opportunities, skipped]
        properties:
          leads: { type: integer }
          contacts: { type: integer }
          opportunities: { type: integer }
          companies: { type: integer }
          notes: { type: integer }
          skipped: { type: integer }
      lastSyncAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      nextSyncAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      lastErrorCode: { $ref: '#/schemas/VendorErrorCode' }
      lastError: { type: [string, 'null'], description: The vendor's message. }
  WriteBackPreview:
    type: object
    required: [unsentCounts, updateCount, updates]
    properties:
      unsentCounts:
        description: Tercet's own records, each of which is created at the vendor at its next edit.
        type: object
        required: [leads, contacts, opportunities]
        properties:
          leads: { type: integer }
          contacts: { type: integer }
          opportunities: { type: integer }
      updateCount: { type: integer, description: The vendor records that change at once. }
      updates:
        description: The first 50 of them.
        type: array
        items:
          type: object
          required: [recordType, recordId, name, changes]
          properties:
            recordType: { $ref: '#/schemas/IntegrationRecordType' }
            recordId: { $ref: 'common.yaml#/schemas/Id' }
            name: { type: string }
            changes:
              type: array
              items:
                description: The values of `stageId` are stage names.
                type: object
                required: [field, oldValue, newValue]
                properties:
                  field: { type: string }
                  oldValue: { type: [string, 'null'] }
                  newValue: { type: [string, 'null'] }
  SkippedRecord:
    type: object
    required: [id, direction, recordType, name, reasonCode, detail, createdAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      direction: { type: string, enum: [import, write_back] }
      recordType: { $ref: '#/schemas/IntegrationRecordType' }
      recordId: { $ref: 'common.yaml#/schemas/OptionalId' }
      name: { type: string }
      reasonCode:
        type: string
        enum: [CURRENCY_MISMATCH, INVALID_VALUE, DUPLICATE_EMAIL, STAGE_NOT_MAPPED, VENDOR_REJECTED]
      detail:
        description: By reason, the currency code, field name, email, stage name or vendor's message.
        type: string
      createdAt: { $ref: 'common.yaml#/schemas/Instant' }

enumValues:
  ErrorCode:
    - ACCESS_REVOKED
    - CURRENCY_MISMATCH
    - DUPLICATE_EMAIL
    - INVALID_API_TOKEN
    - OPT_OUTS_HIDDEN
    - PERMISSION_DENIED
    - PROVIDER_NOT_CONFIGURED
    - RECONNECT_REQUIRED
    - UNTRUSTED_VENDOR_URL
    - VENDOR_RATE_LIMITED
    - VENDOR_REJECTED
    - VENDOR_UNAVAILABLE
  PublicErrorCode:
    - AUTHORIZATION_DENIED
  NotificationKind:
    - integration_reconnect_required
  TimelineEventType:
    - vendor_values_differ
