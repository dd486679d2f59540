paths:
  /privacy/lookups:
    post:
      operationId: lookUpPerson
      tags: [Governance]
      summary: Show whom an export or an erasure would cover
      description: It changes nothing. The address is in the body, so that no request log has it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                email: { $ref: 'common.yaml#/schemas/Email' }
                recordId:
                  description: A lead or a contact, in place of `email`.
                  $ref: 'common.yaml#/schemas/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/PersonLookup' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /privacy/exports:
    post:
      operationId: exportPerson
      tags: [Governance]
      summary: Download all that the workspace holds about one person
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                email: { $ref: 'common.yaml#/schemas/Email' }
                recordId:
                  description: A lead or a contact, in place of `email`.
                  $ref: 'common.yaml#/schemas/Id'
                format: { type: string, enum: [json, html], description: By default `json`. }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/PersonExport' }
            text/html: { schema: { type: string } }
        default: { $ref: 'common.yaml#/responses/Error' }
  /privacy/erasures:
    get:
      operationId: listErasures
      tags: [Governance]
      summary: List the 20 latest erasures
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Erasure' } }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: erasePerson
      tags: [Governance]
      summary: Erase one person everywhere, and keep amounts and counts
      description: An erasure that takes more than 5 s is answered as `running`, and continues.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                email: { $ref: 'common.yaml#/schemas/Email' }
                recordId:
                  description: A lead or a contact, in place of `email`.
                  $ref: 'common.yaml#/schemas/Id'
                expectedFingerprint:
                  description: From the lookup. Any other is refused as MATCHES_CHANGED.
                  $ref: 'common.yaml#/schemas/ShortText'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Erasure' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  ErasureTime:
    description: When its person was erased. The server sets it.
    type: [string, 'null']
    format: date-time
  Erasure:
    type: object
    required: [id, state, actorName, createdAt, completedAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      state: { type: string, enum: [running, completed] }
      actorName: { type: [string, 'null'] }
      createdAt: { $ref: 'common.yaml#/schemas/Instant' }
      completedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
  PersonLookup:
    type: object
    required:
      - emails
      - records
      - opportunityCount
      - ticketCount
      - activityCount
      - fileCount
      - sharedNames
      - fingerprint
    properties:
      emails: { type: array, items: { type: string } }
      records:
        description: Their leads and contacts, also deleted ones.
        type: array
        items:
          type: object
          required: [entity, id, title, isDeleted]
          properties:
            entity: { type: string, enum: [leads, contacts] }
            id: { $ref: 'common.yaml#/schemas/Id' }
            title: { type: string }
            isDeleted: { type: boolean }
      opportunityCount: { type: integer }
      ticketCount: { type: integer }
      activityCount: { type: integer, description: Timeline entries and ticket messages. }
      fileCount: { type: integer }
      sharedNames:
        description: Names that someone else also has. A text is not theirs by such a name alone.
        type: array
        items: { type: string }
      fingerprint: { type: string }
  PersonExport:
    type: object
    required: [emails, exportedAt, items]
    properties:
      emails: { type: array, items: { type: string } }
      exportedAt: { $ref: 'common.yaml#/schemas/Instant' }
      items:
        type: array
        items:
          type: object
          required: [source, label]
          properties:
            source: { type: string, description: Such as `leads` or `attachments`. }
            label: { type: string }
            values:
              description: A record of their own. A file has its `content` in Base64.
              type: object
              additionalProperties: true
            excerpts:
              description: The lines of someone else's record that mention them.
              type: array
              items: { type: string }

enumValues:
  ErrorCode:
    - OWN_ADDRESS
    - RECORD_ERASED
  NotificationKind:
    - erasure_completed
