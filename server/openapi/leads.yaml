paths:
  /leads:
    get:
      operationId: listLeads
      tags: [Leads]
      summary: List or pull leads
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - $ref: 'common.yaml#/parameters/SearchText'
        - $ref: 'companies.yaml#/parameters/CompanyFilter'
        - $ref: 'common.yaml#/parameters/OwnerFilter'
        - name: status
          in: query
          description: One value, or several separated by commas.
          explode: false
          allowReserved: true
          schema: { type: array, items: { $ref: '#/schemas/LeadStatus' } }
        - name: source
          in: query
          description: One value, or several separated by commas.
          explode: false
          allowReserved: true
          schema: { type: array, items: { $ref: '#/schemas/LeadSource' } }
        - { name: minScore, in: query, schema: { $ref: '#/schemas/Score' } }
        - { name: sort, in: query, schema: { type: string, enum: [score, newest] } }
        - name: tag
          in: query
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Name' }
        - name: sourceRef
          in: query
          description: Also matches `otherSourceRefs`.
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Name' }
        - name: createdFrom
          in: query
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Instant' }
        - name: createdBefore
          in: query
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Instant' }
        - $ref: 'lists.yaml#/parameters/Conditions'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Lead' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /leads/{id}:
    get:
      operationId: getLead
      tags: [Leads]
      summary: Read a lead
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
                  data: { $ref: '#/schemas/Lead' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  LeadStatus: { type: string, enum: [new, contacted, qualified, converted, disqualified] }
  LeadSource: { type: string, enum: [web_form, email, social, landing_page, manual, import] }
  Score: { type: integer, minimum: 0, maximum: 100 }
  LeadFields:
    description: A lead that a member creates needs a lastName or a company.
    type: object
    properties:
      firstName: { $ref: 'common.yaml#/schemas/ShortText' }
      lastName: { $ref: 'common.yaml#/schemas/ShortText' }
      email: { $ref: 'common.yaml#/schemas/OptionalEmail' }
      phone: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      company: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      companyId: { $ref: 'common.yaml#/schemas/OptionalId' }
      jobTitle: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      address: { $ref: 'common.yaml#/schemas/OptionalPostalAddress' }
      otherEmails: { $ref: 'common.yaml#/schemas/OtherEmails' }
      otherPhones: { $ref: 'common.yaml#/schemas/OtherPhones' }
      nonDuplicateIds: { $ref: 'duplicates.yaml#/schemas/NonDuplicateIds' }
      source: { $ref: '#/schemas/LeadSource' }
      sourceRef: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      status: { $ref: '#/schemas/LeadStatus' }
      ownerId: { $ref: 'common.yaml#/schemas/OptionalId' }
      tags: { $ref: 'common.yaml#/schemas/Tags' }
      disqualifyReason: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      customFields: { $ref: 'common.yaml#/schemas/CustomFieldValues' }
  LeadCreate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/LeadFields' }]
    properties:
      status: { type: string, enum: [new, contacted, qualified, disqualified] }
    unevaluatedProperties: false
  LeadUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/LeadFields' }]
    unevaluatedProperties: false
  Lead:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/LeadFields' }]
    required: [score, scoreBreakdown]
    properties:
      erasedAt: { $ref: 'privacy.yaml#/schemas/ErasureTime' }
      score: { $ref: '#/schemas/Score' }
      scoreBreakdown:
        description: The scoring rules that the lead matches.
        type: array
        items:
          type: object
          allOf: [{ $ref: 'scoring-rules.yaml#/schemas/ScoringRuleFields' }]
          properties:
            ruleId: { $ref: 'common.yaml#/schemas/Id' }
      consent: { $ref: 'consent.yaml#/schemas/Consent' }
      otherSourceRefs:
        description: The capture sources through which the lead came in again.
        type: array
        items: { type: string }
      convertedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
  LeadConversionCreate:
    description: >-
      The payload of the `lead-conversions` outbox command, which returns the opportunity. A new
      `opportunityId` needs `title`, `amount` and `closeDate`. The id of an open opportunity of the
      lead's company adds the person to its participants instead, with `role`.
    type: object
    required: [leadId, contactId, opportunityId]
    dependentRequired: { title: [amount, closeDate], amount: [title], closeDate: [title] }
    additionalProperties: false
    properties:
      leadId: { $ref: 'common.yaml#/schemas/Id' }
      contactId: { $ref: 'common.yaml#/schemas/Id' }
      opportunityId: { $ref: 'common.yaml#/schemas/Id' }
      title: { $ref: 'common.yaml#/schemas/Name' }
      amount: { $ref: 'common.yaml#/schemas/Amount' }
      closeDate: { $ref: 'common.yaml#/schemas/CalendarDate' }
      stageId: { $ref: 'common.yaml#/schemas/Id' }
      role: { $ref: 'common.yaml#/schemas/OptionalShortText' }

enumValues:
  BulkActionType:
    - disqualify
  ErrorCode:
    - CLOSE_DATE_IN_PAST
    - DUPLICATE_LEAD
    - LEAD_NAME_REQUIRED
    - LEAD_ALREADY_CONVERTED
    - LEAD_NOT_QUALIFIED
    - OPPORTUNITY_NOT_JOINABLE
  TimelineEventType:
    - lead_assigned
    - lead_status_changed
  NotificationKind:
    - lead_assigned
