schemas:
  LeadMergeCreate:
    description: >-
      The payload of the `lead-merges` outbox command, which returns the survivor. The duplicate is
      deleted, its history moves to the survivor, and later items that name it reach the survivor.
      Tags, email addresses and phone numbers are combined, and the survivor is converted if either lead was.
    type: object
    required: [survivorId, duplicateId]
    additionalProperties: false
    properties:
      survivorId: { $ref: 'common.yaml#/schemas/Id' }
      duplicateId: { $ref: 'common.yaml#/schemas/Id' }
      fieldsFromDuplicate:
        description: >-
          Fields that take the duplicate's value. Any other field keeps the survivor's value, unless
          that is empty. A timeline note keeps the values that were not chosen.
        type: array
        maxItems: 250
        items:
          anyOf:
            - {
                type: string,
                enum:
                  [
                    firstName,
                    lastName,
                    email,
                    phone,
                    company,
                    jobTitle,
                    address,
                    source,
                    status,
                    ownerId,
                  ],
              }
            - $ref: 'scoring-rules.yaml#/schemas/CustomFieldPath'
  ContactMergeCreate:
    description: >-
      The payload of the `contact-merges` outbox command, which returns the survivor. The duplicate is
      deleted, its history moves to the survivor, and later items that name it reach the survivor.
    type: object
    required: [survivorId, duplicateId]
    additionalProperties: false
    properties:
      survivorId: { $ref: 'common.yaml#/schemas/Id' }
      duplicateId: { $ref: 'common.yaml#/schemas/Id' }
      fieldsFromDuplicate:
        description: >-
          Fields that take the duplicate's value. Any other field keeps the survivor's value, unless
          that is empty. A timeline note keeps the values that were not chosen.
        type: array
        maxItems: 250
        items:
          anyOf:
            - { type: string, enum: [name, email, phone, company, jobTitle, address, ownerId] }
            - $ref: 'scoring-rules.yaml#/schemas/CustomFieldPath'

enumValues:
  TimelineEventType:
    - record_merged
