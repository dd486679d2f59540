paths:
  /exports/leads:
    get:
      operationId: exportLeads
      tags: [Import and export]
      summary: Download leads as CSV, with the filters of `GET /leads`
      parameters:
        - $ref: 'common.yaml#/parameters/SearchText'
        - $ref: 'common.yaml#/parameters/OwnerFilter'
        - name: status
          in: query
          explode: false
          allowReserved: true
          schema: { type: array, items: { $ref: 'leads.yaml#/schemas/LeadStatus' } }
        - name: source
          in: query
          explode: false
          allowReserved: true
          schema: { type: array, items: { $ref: 'leads.yaml#/schemas/LeadSource' } }
        - name: minScore
          in: query
          schema: { $ref: 'leads.yaml#/schemas/Score' }
        - name: sort
          in: query
          schema: { type: string, enum: [score, newest] }
        - name: tag
          in: query
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Name' }
        - name: sourceRef
          in: query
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
      responses:
        '200': { $ref: '#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /exports/contacts:
    get:
      operationId: exportContacts
      tags: [Import and export]
      summary: Download contacts as CSV, with the filters of `GET /contacts`
      parameters:
        - $ref: 'common.yaml#/parameters/SearchText'
        - name: leadId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
      responses:
        '200': { $ref: '#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /exports/opportunities:
    get:
      operationId: exportOpportunities
      tags: [Import and export]
      summary: Download opportunities as CSV, with the filters of `GET /opportunities`
      parameters:
        - name: status
          in: query
          schema: { $ref: 'opportunities.yaml#/schemas/OpportunityStatus' }
        - name: ownerId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: stageId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: contactId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: leadId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
      responses:
        '200': { $ref: '#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /exports/activities:
    get:
      operationId: exportActivities
      tags: [Import and export]
      summary: Download activities as CSV, with the filters of `GET /activities`
      parameters:
        - name: parentId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: parentType
          in: query
          schema: { $ref: 'activities.yaml#/schemas/ParentType' }
        - name: kind
          in: query
          schema: { $ref: 'activities.yaml#/schemas/ActivityKind' }
        - name: assigneeId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: done
          in: query
          schema: { type: boolean }
      responses:
        '200': { $ref: '#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }

responses:
  CsvFile:
    description: >-
      UTF-8 with a byte order mark. Text that a spreadsheet would run as a formula or turn into a
      different number starts with an apostrophe, which an import removes.
    content:
      text/csv:
        schema: { type: string }
