paths:
  /exports/leads:
    get:
      operationId: exportLeads
      tags: [Import and export]
      summary: Download leads as CSV, with the filters of `GET /leads`
      parameters:
        - $ref: 'common.yaml#/parameters/SearchText'
        - $ref: 'companies.yaml#/parameters/CompanyFilter'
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
        - $ref: 'lists.yaml#/parameters/Conditions'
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
        - $ref: 'companies.yaml#/parameters/CompanyFilter'
        - name: leadId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - $ref: 'common.yaml#/parameters/OwnerFilter'
        - $ref: 'imports.yaml#/parameters/ImportFilter'
        - $ref: 'lists.yaml#/parameters/Conditions'
        - $ref: 'lists.yaml#/parameters/NameSort'
      responses:
        '200': { $ref: '#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /exports/opportunities:
    get:
      operationId: exportOpportunities
      tags: [Import and export]
      summary: Download opportunities as CSV, with the filters of `GET /opportunities`
      parameters:
        - $ref: 'common.yaml#/parameters/SearchText'
        - $ref: 'companies.yaml#/parameters/CompanyFilter'
        - $ref: 'common.yaml#/parameters/OwnerFilter'
        - $ref: 'pipelines.yaml#/parameters/PipelineFilter'
        - name: status
          in: query
          explode: false
          allowReserved: true
          schema: { type: array, items: { $ref: 'opportunities.yaml#/schemas/OpportunityStatus' } }
        - name: closeFrom
          in: query
          schema: { $ref: 'common.yaml#/schemas/CalendarDate' }
        - name: closeTo
          in: query
          schema: { $ref: 'common.yaml#/schemas/CalendarDate' }
        - name: lostReason
          in: query
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Name' }
        - name: sort
          in: query
          schema: { type: string, enum: [newest, closeDate, latestCloseDate, amount] }
        - name: stageId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: contactId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - { name: involvedContactId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - name: leadId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - $ref: 'imports.yaml#/parameters/ImportFilter'
        - $ref: 'lists.yaml#/parameters/Conditions'
      responses:
        '200': { $ref: '#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /exports/tickets:
    get:
      operationId: exportTickets
      tags: [Import and export]
      summary: Download tickets as CSV, with the filters of `GET /tickets`
      parameters:
        - name: status
          in: query
          explode: false
          allowReserved: true
          schema: { type: array, items: { $ref: 'tickets.yaml#/schemas/TicketStatus' } }
        - name: sort
          in: query
          schema: { type: string, enum: [newest, due] }
        - $ref: 'common.yaml#/parameters/SearchText'
        - $ref: 'companies.yaml#/parameters/CompanyFilter'
        - name: priority
          in: query
          schema: { $ref: 'tickets.yaml#/schemas/TicketPriority' }
        - name: type
          in: query
          schema: { $ref: 'tickets.yaml#/schemas/TicketType' }
        - name: assigneeId
          in: query
          schema: { $ref: 'common.yaml#/schemas/MemberIdOrNone' }
        - name: contactId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: tag
          in: query
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Name' }
        - name: unresolved
          in: query
          schema: { type: boolean }
        - name: overdue
          in: query
          schema: { type: boolean }
        - name: createdFrom
          in: query
          schema: { $ref: 'common.yaml#/schemas/CalendarDate' }
        - name: createdTo
          in: query
          schema: { $ref: 'common.yaml#/schemas/CalendarDate' }
        - name: resolvedFrom
          in: query
          schema: { $ref: 'common.yaml#/schemas/CalendarDate' }
        - name: resolvedTo
          in: query
          schema: { $ref: 'common.yaml#/schemas/CalendarDate' }
        - $ref: 'lists.yaml#/parameters/Conditions'
      responses:
        '200': { $ref: '#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /exports/campaigns:
    get:
      operationId: exportCampaigns
      tags: [Import and export]
      summary: Download campaigns as CSV, with the filters of `GET /campaigns`
      parameters:
        - name: state
          in: query
          schema: { $ref: 'campaigns.yaml#/schemas/CampaignState' }
      responses:
        '200': { $ref: '#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /exports/suppressions:
    get:
      operationId: exportSuppressions
      tags: [Import and export]
      summary: Download the suppression list as CSV, with the filters of `GET /suppressions`
      parameters:
        - $ref: 'common.yaml#/parameters/SearchText'
        - name: reason
          in: query
          schema: { $ref: 'suppressions.yaml#/schemas/SuppressionReason' }
      responses:
        '200': { $ref: '#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /exports/landing-pages:
    get:
      operationId: exportLandingPages
      tags: [Import and export]
      summary: Download landing pages as CSV, with the filters of `GET /landing-pages`
      parameters:
        - name: slug
          in: query
          schema: { $ref: 'common.yaml#/schemas/Name' }
        - name: published
          in: query
          schema: { type: boolean }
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
        - name: contactId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - { name: companyId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: opportunityId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - name: dueFrom
          in: query
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Instant' }
        - name: dueBefore
          in: query
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Instant' }
        - name: sort
          in: query
          schema: { type: string, enum: [newest, dueAt] }
      responses:
        '200': { $ref: '#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /exports/surveys:
    get:
      operationId: exportSurveys
      tags: [Import and export]
      summary: Download surveys as CSV, with the filters of `GET /surveys`
      parameters:
        - name: ticketId
          in: query
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: answered
          in: query
          schema: { type: boolean }
        - name: answeredFrom
          in: query
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Instant' }
      responses:
        '200': { $ref: '#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /exports/social-posts:
    get:
      operationId: exportSocialPosts
      tags: [Import and export]
      summary: Download social posts as CSV, with the filters of `GET /social-posts`
      parameters:
        - name: status
          in: query
          schema: { $ref: 'social-posts.yaml#/schemas/SocialPostStatus' }
      responses:
        '200': { $ref: '#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /exports/campaign-recipients:
    get:
      operationId: exportCampaignRecipients
      tags: [Import and export]
      summary: Download a campaign's recipients as CSV
      parameters:
        - name: campaignId
          in: query
          required: true
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: stat
          in: query
          schema: { $ref: 'campaign-messages.yaml#/schemas/RecipientStat' }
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
