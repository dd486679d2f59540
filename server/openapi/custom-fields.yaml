paths:
  /custom-fields:
    get:
      operationId: listCustomFields
      tags: [Organizing]
      summary: List or pull custom fields
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: entity, in: query, schema: { $ref: '#/schemas/CustomFieldEntity' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/CustomField' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /custom-fields/{id}:
    get:
      operationId: getCustomField
      tags: [Organizing]
      summary: Read a custom field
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
                  data: { $ref: '#/schemas/CustomField' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  CustomFieldEntity: { type: string, enum: [leads, contacts, companies, opportunities, tickets] }
  CustomFieldType:
    description: >-
      A record's `customFields.<id>` holds a string for text, a JSON number for number,
      "YYYY-MM-DD" for date, one of `options` for choice, and true or false for boolean. Any other
      value is rejected with INVALID_CUSTOM_FIELD_VALUE. A value for a deleted field is ignored.
    type: string
    enum: [text, number, date, choice, boolean]
  CustomFieldFields:
    type: object
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      options:
        description: A choice field needs at least one. Records keep an option that is removed.
        type: array
        maxItems: 200
        items: { $ref: 'common.yaml#/schemas/ShortText' }
      order: { $ref: 'common.yaml#/schemas/Order' }
  CustomFieldCreate:
    description: Rejected with DUPLICATE_NAME, OPTIONS_REQUIRED, or LIMIT_REACHED past 200 fields.
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/CustomFieldFields' }]
    required: [entity, name, type]
    properties:
      entity: { $ref: '#/schemas/CustomFieldEntity' }
      type: { $ref: '#/schemas/CustomFieldType' }
    unevaluatedProperties: false
  CustomFieldUpdate:
    description: The entity and the type cannot change.
    type: object
    allOf:
      [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/CustomFieldFields' }]
    properties:
      renamedOptions:
        description: >-
          Each `from` leaves `options`, and `to` is one of them, or null for a removal. Records,
          rules, workflows, views and unsent campaigns follow. Any other option that leaves
          `options` is removed: records keep it, workflows that name it are disabled, and such
          scheduled campaigns return to draft.
        type: array
        maxItems: 200
        items:
          type: object
          required: [from, to]
          additionalProperties: false
          properties:
            from: { $ref: 'common.yaml#/schemas/ShortText' }
            to: { $ref: 'common.yaml#/schemas/OptionalShortText' }
    unevaluatedProperties: false
  CustomField:
    description: >-
      Deleting a field clears its values, deletes the scoring and routing rules that name it, and
      disables such workflows.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/CustomFieldFields' }]
    required: [entity, name, type, options, order]
    properties:
      entity: { $ref: '#/schemas/CustomFieldEntity' }
      type: { $ref: '#/schemas/CustomFieldType' }

enumValues:
  ErrorCode:
    - DUPLICATE_NAME
    - INVALID_CUSTOM_FIELD_VALUE
    - OPTIONS_REQUIRED
