paths:
  /sending-domains:
    get:
      operationId: listSendingDomains
      tags: [Support]
      summary: List or pull sending domains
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
                  data: { type: array, items: { $ref: '#/schemas/SendingDomain' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createSendingDomain
      tags: [Support]
      summary: Add the domain that the workspace's mail leaves from
      description: >-
        A workspace has one domain, and adding it again keeps its records. Refusals:
        ADDRESS_NOT_ON_DOMAIN, DOMAIN_TAKEN and SENDING_DOMAIN_EXISTS.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/SendingDomainRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/SendingDomain' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /sending-domains/{id}:
    get:
      operationId: getSendingDomain
      tags: [Support]
      summary: Read a sending domain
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
                  data: { $ref: '#/schemas/SendingDomain' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /sending-domains/{id}/verify:
    post:
      operationId: verifySendingDomain
      tags: [Support]
      summary: Look up the domain's records
      description: Refused with DOMAIN_TAKEN when another workspace has verified the domain.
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
                  data: { $ref: '#/schemas/SendingDomain' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  SendingDomainRequest:
    type: object
    required: [domain]
    additionalProperties: false
    properties:
      domain:
        type: string
        maxLength: 230
        pattern: '^([A-Za-z0-9]([A-Za-z0-9-]{0,61}[A-Za-z0-9])?\.)+[A-Za-z][A-Za-z0-9-]{1,62}$'
      supportAddress:
        description: An address at `domain`; by default, support@ there.
        $ref: 'common.yaml#/schemas/Email'
  SendingDomainUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }]
    properties:
      supportAddress: { $ref: 'common.yaml#/schemas/Email' }
    unevaluatedProperties: false
  DnsRecord:
    type: object
    required: [purpose, type, name, value, isFound]
    properties:
      purpose:
        description: Any valid DMARC record satisfies `policy`.
        type: string
        enum: [signature, ownership, policy]
      type: { type: string, enum: [TXT] }
      name: { type: string, description: The full name. }
      value: { type: string }
      isFound: { type: boolean }
  SendingDomain:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [domain, supportAddress, status, dnsRecords]
    properties:
      domain: { type: string }
      supportAddress: { type: string }
      status:
        description: Verified while every record is found. The server checks them daily.
        type: string
        enum: [pending, verified]
      dnsRecords: { type: array, items: { $ref: '#/schemas/DnsRecord' } }
      verifiedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      checkedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      isRefusedByRelay:
        description: The relay refused this sender, so the domain is unused until its next check.
        type: boolean
      hasLookupFailed:
        description: DNS gave no answer for a record in the last check, so its `isFound` is older.
        type: boolean

enumValues:
  ErrorCode:
    - ADDRESS_NOT_ON_DOMAIN
    - DOMAIN_TAKEN
    - SENDING_DOMAIN_EXISTS
  NotificationKind:
    - domain_refused
    - domain_unverified
    - domain_verified
