paths:
  /companies:
    get:
      operationId: listCompanies
      tags: [Sales]
      summary: List or pull companies
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - $ref: 'common.yaml#/parameters/SearchText'
        - $ref: 'common.yaml#/parameters/OwnerFilter'
        - $ref: 'imports.yaml#/parameters/ImportFilter'
        - $ref: 'lists.yaml#/parameters/Conditions'
        - $ref: 'lists.yaml#/parameters/NameSort'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Company' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /companies/{id}:
    get:
      operationId: getCompany
      tags: [Sales]
      summary: Read a company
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
                  data: { $ref: '#/schemas/Company' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /exports/companies:
    get:
      operationId: exportCompanies
      tags: [Import and export]
      summary: Download companies as CSV, with the filters of `GET /companies`
      parameters:
        - $ref: 'common.yaml#/parameters/SearchText'
        - $ref: 'common.yaml#/parameters/OwnerFilter'
        - $ref: 'imports.yaml#/parameters/ImportFilter'
        - $ref: 'lists.yaml#/parameters/Conditions'
        - $ref: 'lists.yaml#/parameters/NameSort'
      responses:
        '200': { $ref: 'exports.yaml#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }

parameters:
  CompanyFilter: { name: companyId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }

schemas:
  CompanyFields:
    type: object
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      domain:
        description: Unique, and not a free mail provider's. A URL is stored as its host name.
        type: [string, 'null']
        maxLength: 255
        pattern: '^[^\x00]*$'
      phone: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      address: { $ref: 'common.yaml#/schemas/OptionalPostalAddress' }
      ownerId: { $ref: 'common.yaml#/schemas/OptionalId' }
      tags: { $ref: 'common.yaml#/schemas/Tags' }
      customFields: { $ref: 'common.yaml#/schemas/CustomFieldValues' }
  CompanyCreate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/CompanyFields' }]
    required: [name]
    unevaluatedProperties: false
  CompanyUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/CompanyFields' }]
    unevaluatedProperties: false
  Company:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/CompanyFields' }]
    properties:
      importId: { $ref: 'common.yaml#/schemas/OptionalId' }
  CompanyMergeCreate:
    description: >-
      The payload of the `company-merges` outbox command, which returns the survivor. The duplicate is
      deleted; its people, opportunities, tickets and history move to the survivor, which new people
      also join by the duplicate's name and domain.
    type: object
    required: [survivorId, duplicateId]
    additionalProperties: false
    properties:
      survivorId: { $ref: 'common.yaml#/schemas/Id' }
      duplicateId: { $ref: 'common.yaml#/schemas/Id' }
      fieldsFromDuplicate:
        description: Fields that take the duplicate's value, as in a contact merge.
        type: array
        maxItems: 250
        items:
          anyOf:
            - { type: string, enum: [name, domain, phone, address, ownerId] }
            - $ref: 'scoring-rules.yaml#/schemas/CustomFieldPath'

enumValues:
  ErrorCode:
    - DUPLICATE_COMPANY
    - FREE_EMAIL_DOMAIN
    - INVALID_COMPANY_DOMAIN
