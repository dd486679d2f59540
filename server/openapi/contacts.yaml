paths:
  /contacts:
    get:
      operationId: listContacts
      tags: [Sales]
      summary: List or pull contacts
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - $ref: 'common.yaml#/parameters/SearchText'
        - $ref: 'companies.yaml#/parameters/CompanyFilter'
        - { name: leadId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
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
                  data: { type: array, items: { $ref: '#/schemas/Contact' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /contacts/{id}:
    get:
      operationId: getContact
      tags: [Sales]
      summary: Read a contact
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
                  data: { $ref: '#/schemas/Contact' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /contacts/{id}/summary:
    get:
      operationId: getContactSummary
      tags: [Sales]
      summary: Read a contact's open opportunities and unresolved tickets in brief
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
                  data: { $ref: '#/schemas/ContactSummary' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  ContactFields:
    type: object
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      email: { $ref: 'common.yaml#/schemas/OptionalEmail' }
      phone: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      company: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      companyId: { $ref: 'common.yaml#/schemas/OptionalId' }
      jobTitle: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      address: { $ref: 'common.yaml#/schemas/OptionalPostalAddress' }
      otherEmails: { $ref: 'common.yaml#/schemas/OtherEmails' }
      otherPhones: { $ref: 'common.yaml#/schemas/OtherPhones' }
      nonDuplicateIds: { $ref: 'duplicates.yaml#/schemas/NonDuplicateIds' }
      ownerId: { $ref: 'common.yaml#/schemas/OptionalId' }
      tags: { $ref: 'common.yaml#/schemas/Tags' }
      customFields: { $ref: 'common.yaml#/schemas/CustomFieldValues' }
  ContactCreate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/ContactFields' }]
    required: [name]
    unevaluatedProperties: false
  ContactUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/ContactFields' }]
    unevaluatedProperties: false
  Contact:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/ContactFields' }]
    properties:
      erasedAt: { $ref: 'privacy.yaml#/schemas/ErasureTime' }
      leadId: { $ref: 'common.yaml#/schemas/OptionalId' }
      importId: { $ref: 'common.yaml#/schemas/OptionalId' }
      consent: { $ref: 'consent.yaml#/schemas/Consent' }
      otherLeadIds:
        description: Further leads that were converted into it.
        type: array
        items: { $ref: 'common.yaml#/schemas/Id' }
  ContactSummary:
    type: object
    required: [opportunities, tickets]
    properties:
      opportunities:
        description: A rep gets only their own.
        type: array
        items:
          type: object
          required: [id, title, stageName, amount, ownerId, ownerName]
          properties:
            id: { $ref: 'common.yaml#/schemas/Id' }
            title: { type: string }
            stageName: { type: string }
            amount: { $ref: 'common.yaml#/schemas/Amount' }
            ownerId: { $ref: 'common.yaml#/schemas/OptionalId' }
            ownerName: { type: [string, 'null'] }
      tickets:
        type: array
        items:
          type: object
          required: [id, number, subject, status]
          properties:
            id: { $ref: 'common.yaml#/schemas/Id' }
            number: { type: integer }
            subject: { type: string }
            status: { type: string, enum: [new, open, pending] }

enumValues:
  ErrorCode:
    - CONTACT_IN_USE
    - DUPLICATE_CONTACT
