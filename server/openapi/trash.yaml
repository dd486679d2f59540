paths:
  /trash:
    get:
      operationId: listTrashEntries
      tags: [Governance]
      summary: List the deleted records that can be restored, latest first
      description: >-
        An admin sees all of them, a manager all but tickets, and any other role its own deletions.
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/SearchText'
        - { name: entity, in: query, schema: { $ref: '#/schemas/TrashEntity' } }
        - name: memberId
          in: query
          description: Who deleted the record.
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: deletedFrom
          in: query
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Instant' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/TrashEntry' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /trash/restore:
    post:
      operationId: restoreTrashEntries
      tags: [Governance]
      summary: Restore every record that matches the filters, as a job
      description: A record that cannot be restored stays in the trash, and the member is notified.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [filters, expectedCount]
              additionalProperties: false
              properties:
                filters:
                  description: The filters of `GET /trash`.
                  type: object
                  additionalProperties: false
                  properties:
                    q: { $ref: 'common.yaml#/schemas/ShortText' }
                    entity: { $ref: '#/schemas/TrashEntity' }
                    memberId: { $ref: 'common.yaml#/schemas/Id' }
                    deletedFrom: { $ref: 'common.yaml#/schemas/Instant' }
                expectedCount:
                  description: Any other number of matches is refused as MATCHES_CHANGED.
                  type: integer
                  minimum: 1
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data:
                    type: object
                    required: [recordCount]
                    properties:
                      recordCount: { type: integer }
        default: { $ref: 'common.yaml#/responses/Error' }
  /trash/{id}/restore:
    post:
      operationId: restoreTrashEntry
      tags: [Governance]
      summary: Restore a deleted record with its history, files and links
      description: >-
        `id` is the record's. Repeating the request changes nothing. When a newer record has its
        email address or domain, it is refused as DUPLICATE_RECORD, unless the body makes a choice.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              maxProperties: 1
              properties:
                survivorId:
                  description: Merges it into the newer record, which `details[0].recordId` named.
                  $ref: 'common.yaml#/schemas/Id'
                keepsBoth:
                  description: Restores it without the address or domain that is taken.
                  type: boolean
      responses:
        '200':
          description: The record, or the survivor of the merge.
          content:
            application/json:
              schema:
                type: object
                required: [data, meta]
                properties:
                  data:
                    type: object
                    required: [id]
                    additionalProperties: true
                    properties:
                      id: { $ref: 'common.yaml#/schemas/Id' }
                  meta:
                    type: object
                    properties:
                      entity: { $ref: '#/schemas/TrashEntity' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  TrashEntity: { type: string, enum: [leads, contacts, companies, opportunities, tickets] }
  TrashEntry:
    type: object
    required: [id, recordId, entity, title, detail, amount, deletedAt, deletedBy, expiresAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      recordId: { $ref: 'common.yaml#/schemas/Id' }
      entity: { $ref: '#/schemas/TrashEntity' }
      title: { type: string }
      detail: { type: [string, 'null'], description: 'Its contact, address or domain.' }
      amount: { type: [string, 'null'], description: An opportunity's. }
      deletedAt: { $ref: 'common.yaml#/schemas/Instant' }
      deletedBy: { $ref: 'audit-events.yaml#/schemas/AuditActor' }
      expiresAt: { $ref: 'common.yaml#/schemas/Instant' }

enumValues:
  ErrorCode:
    - CONTACT_IN_TRASH
    - DUPLICATE_RECORD
    - MATCHES_CHANGED
  NotificationKind:
    - deletion_failed
    - restore_failed
