paths:
  /company-summaries:
    get:
      operationId: listCompanySummaries
      tags: [Sales]
      summary: List or pull what sales, support and marketing know about each company
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/CompanySummary' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /company-summaries/{id}:
    get:
      operationId: getCompanySummary
      tags: [Sales]
      summary: Read a company's summary
      description: A company that has had no opportunity, ticket or campaign click can lack one.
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
                  data: { $ref: '#/schemas/CompanySummary' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  CompanySummary:
    description: Its `id` is the company's. It has the sections that the member's role may read.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    properties:
      sales: { $ref: '#/schemas/CompanySales' }
      support: { $ref: '#/schemas/CompanySupport' }
      marketing: { $ref: '#/schemas/CompanyMarketing' }
  CompanySales:
    description: A rep's totals cover only their own opportunities.
    type: object
    required: [openCount, openAmount, wonAmount, colleagueCounts, opportunities]
    properties:
      openCount: { type: integer }
      openAmount: { $ref: 'common.yaml#/schemas/AmountTotal' }
      wonAmount: { $ref: 'common.yaml#/schemas/AmountTotal' }
      colleagueCounts:
        description: For a rep, each other owner's number of opportunities.
        type: array
        items:
          type: object
          required: [ownerId, openCount, wonCount]
          properties:
            ownerId: { $ref: 'common.yaml#/schemas/OptionalId' }
            openCount: { type: integer }
            wonCount: { type: integer }
      opportunities:
        description: For a role that may not read opportunities, the 20 largest open ones.
        type: array
        items:
          type: object
          required: [id, title, amount, stageId, ownerId]
          properties:
            id: { $ref: 'common.yaml#/schemas/Id' }
            title: { type: string }
            amount: { $ref: 'common.yaml#/schemas/Amount' }
            stageId: { $ref: 'common.yaml#/schemas/Id' }
            ownerId: { $ref: 'common.yaml#/schemas/OptionalId' }
  CompanySupport:
    type: object
    required: [ticketCount, answerCount, csat, tickets]
    properties:
      ticketCount: { type: integer }
      answerCount:
        { type: integer, description: 'The survey answers of all time, which `csat` covers.' }
      csat: { $ref: 'common.yaml#/schemas/Rate' }
      tickets:
        description: For a role that may not read tickets, up to 20, with unresolved ones first.
        type: array
        items:
          type: object
          required: [id, number, subject, type, priority, status, dueAt]
          properties:
            id: { $ref: 'common.yaml#/schemas/Id' }
            number: { type: integer }
            subject: { type: string }
            type: { $ref: 'tickets.yaml#/schemas/TicketType' }
            priority: { $ref: 'tickets.yaml#/schemas/TicketPriority' }
            status: { $ref: 'tickets.yaml#/schemas/TicketStatus' }
            contactId: { $ref: 'common.yaml#/schemas/Id' }
            dueAt: { $ref: 'common.yaml#/schemas/Instant' }
            pausedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
            resolvedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
            createdAt: { $ref: 'common.yaml#/schemas/Instant' }
  CompanyMarketing:
    type: object
    required: [clicks]
    properties:
      clicks:
        description: The latest 5 campaign clicks of the last 30 days.
        type: array
        items:
          type: object
          required: [id, campaignId, campaignName, clickedAt, personName]
          properties:
            id: { $ref: 'common.yaml#/schemas/Id' }
            campaignId: { $ref: 'common.yaml#/schemas/Id' }
            campaignName: { type: string }
            clickedAt: { $ref: 'common.yaml#/schemas/Instant' }
            personName:
              description: Null for an unconverted lead that the member may not read.
              type: [string, 'null']
