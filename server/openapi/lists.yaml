parameters:
  Conditions:
    name: conditions
    in: query
    description: A `ListConditions` array as JSON text.
    example: '[{"field":"tags","operator":"not_equals","value":"vip"}]'
    allowReserved: true
    schema: { type: string, maxLength: 10000 }
  NameSort:
    name: sort
    in: query
    description: '`name` ignores case and accents.'
    schema: { type: string, enum: [newest, name] }

schemas:
  ListEntity: { type: string, enum: [leads, contacts, companies, opportunities, tickets] }
  ListCondition:
    description: >-
      On `tags`, `equals` means that the record has the tag. Text is compared without regard to
      case. `not_equals` also matches a record without a value.
    type: object
    required: [field, operator]
    additionalProperties: false
    properties:
      field: { anyOf: [{ enum: [tags] }, { $ref: 'scoring-rules.yaml#/schemas/CustomFieldPath' }] }
      operator:
        type: string
        enum: [equals, not_equals, any_of, contains, at_least, at_most, present, absent]
      value: {}
    anyOf:
      - properties:
          operator: { enum: [present, absent] }
          value: { type: 'null' }
      - required: [value]
        properties:
          operator: { enum: [equals, not_equals] }
          value: { $ref: 'common.yaml#/schemas/Name' }
      - required: [value]
        properties:
          operator: { enum: [any_of] }
          value:
            {
              type: array,
              minItems: 1,
              maxItems: 200,
              items: { $ref: 'common.yaml#/schemas/Name' },
            }
      - required: [value]
        properties:
          field: { $ref: 'scoring-rules.yaml#/schemas/CustomFieldPath' }
          operator: { enum: [equals, not_equals] }
          value: { type: [number, boolean] }
      - required: [value]
        properties:
          field: { $ref: 'scoring-rules.yaml#/schemas/CustomFieldPath' }
          operator: { enum: [contains] }
          value: { $ref: 'common.yaml#/schemas/Name' }
      - required: [value]
        properties:
          field: { $ref: 'scoring-rules.yaml#/schemas/CustomFieldPath' }
          operator: { enum: [at_least, at_most] }
          value: { anyOf: [{ type: number }, { $ref: 'common.yaml#/schemas/CalendarDate' }] }
  ListConditions:
    description: A record must meet all of them.
    type: array
    maxItems: 50
    items: { $ref: '#/schemas/ListCondition' }
  ListFilters:
    description: The filters and `sort` of `GET /{entity}`, with JSON arrays in place of text lists.
    type: object
    additionalProperties: true
    properties:
      conditions: { $ref: '#/schemas/ListConditions' }
