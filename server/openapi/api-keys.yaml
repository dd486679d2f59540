paths:
  /api-keys:
    get:
      operationId: listApiKeys
      tags: [API keys]
      summary: List or pull API keys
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
                  data: { type: array, items: { $ref: '#/schemas/ApiKey' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createApiKey
      tags: [API keys]
      summary: Create an API key
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/ApiKeyCreate' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/NewApiKey' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /api-keys/{id}:
    get:
      operationId: getApiKey
      tags: [API keys]
      summary: Read an API key
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: '#/responses/ApiKey' }
        default: { $ref: 'common.yaml#/responses/Error' }
    delete:
      operationId: revokeApiKey
      tags: [API keys]
      summary: Revoke an API key
      description: Its next request is refused. It stays in the list, with `revokedAt`.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: '#/responses/ApiKey' }
        default: { $ref: 'common.yaml#/responses/Error' }

responses:
  ApiKey:
    description: OK
    content:
      application/json:
        schema:
          type: object
          required: [data]
          properties:
            data: { $ref: '#/schemas/ApiKey' }

schemas:
  ApiKeyFields:
    type: object
    required: [name, role]
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      role: { $ref: 'members.yaml#/schemas/Role' }
      ownerId:
        description: >-
          Only with the role `rep`. The member whose leads and opportunities the key reads and
          creates. Without one, the key reads none, and its new leads are routed.
        $ref: 'common.yaml#/schemas/OptionalId'
  ApiKeyCreate:
    type: object
    allOf: [{ $ref: '#/schemas/ApiKeyFields' }]
    unevaluatedProperties: false
  ApiKey:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/ApiKeyFields' }]
    required: [ownerId, byMemberId, tokenSuffix, lastUsedAt, revokedAt]
    properties:
      byMemberId: { $ref: 'common.yaml#/schemas/Id' }
      tokenSuffix: { type: string, description: The last four characters of the token. }
      lastUsedAt:
        description: Updated at most once a minute.
        $ref: 'common.yaml#/schemas/OptionalInstant'
      revokedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
  NewApiKey:
    type: object
    allOf: [{ $ref: '#/schemas/ApiKey' }]
    required: [token]
    properties:
      token: { type: string, description: Send it as a bearer token. No other response has it. }
