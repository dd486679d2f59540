paths:
  /duplicates:
    get:
      operationId: listLikelyDuplicates
      tags: [Sales]
      summary: List pairs of people with the same phone number, or the same name and company
      description: >-
        Leaves out a number that more than four people have, and a pair in which one record has the
        other in its `nonDuplicateIds`.
      parameters:
        - name: entity
          in: query
          required: true
          schema: { type: string, enum: [leads, contacts] }
        - name: recordId
          in: query
          description: Returns only this record's pairs, with it as the `survivor`.
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: limit
          in: query
          description: How many records, newest first, are compared with all older ones.
          schema: { type: integer, minimum: 1, maximum: 2000, default: 2000 }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`. A page without pairs can have one.
          schema: { type: string, maxLength: 2000 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/LikelyDuplicates' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  Person:
    anyOf: [{ $ref: 'leads.yaml#/schemas/Lead' }, { $ref: 'contacts.yaml#/schemas/Contact' }]
  NonDuplicateIds:
    description: Similar records that a member has marked as other people.
    type: array
    maxItems: 50
    items: { $ref: 'common.yaml#/schemas/Id' }
  LikelyDuplicates:
    type: object
    required: [pairs, nextCursor]
    properties:
      nextCursor: { type: [string, 'null'] }
      pairs:
        type: array
        items:
          type: object
          required: [reasons, survivor, duplicate]
          properties:
            reasons: { type: array, items: { type: string, enum: [name, phone] } }
            survivor: { $ref: '#/schemas/Person' }
            duplicate: { $ref: '#/schemas/Person' }
