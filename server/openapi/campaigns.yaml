paths:
  /campaigns:
    get:
      operationId: listCampaigns
      tags: [Marketing]
      summary: List or pull campaigns
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: state, in: query, schema: { $ref: '#/schemas/CampaignState' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Campaign' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /campaigns/{id}:
    get:
      operationId: getCampaign
      tags: [Marketing]
      summary: Read a campaign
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
                  data: { $ref: '#/schemas/Campaign' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /campaigns/{id}/send:
    post:
      operationId: sendCampaign
      tags: [Marketing]
      summary: Send or schedule a campaign
      description: >-
        A failed or paused campaign continues. Refusals: CAMPAIGNS_PAUSED, EMAIL_NOT_VERIFIED,
        SUBJECT_REQUIRED, BODY_REQUIRED, UNKNOWN_MERGE_FIELD, BUTTON_URL_REQUIRED, AUDIENCE_OUTDATED,
        NO_RECIPIENTS, POSTAL_ADDRESS_REQUIRED, MAIL_LIMIT_REACHED, SCHEDULED_AT_IN_PAST and
        CAMPAIGN_ALREADY_SENT.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      requestBody:
        required: false
        content:
          application/json: { schema: { $ref: '#/schemas/CampaignSendRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Campaign' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /campaigns/{id}/unschedule:
    post:
      operationId: unscheduleCampaign
      tags: [Marketing]
      summary: Return a scheduled campaign to draft
      description: >-
        Once sending has started, it drops the recipients that wait for a later day, and without
        any is refused with CAMPAIGN_NOT_SCHEDULED.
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
                  data: { $ref: '#/schemas/Campaign' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /campaigns/{id}/retry:
    post:
      operationId: retryCampaign
      tags: [Marketing]
      summary: Send the rest of a failed or paused campaign
      description: >-
        Refusals: CAMPAIGN_NOT_FAILED in any other state, and CAMPAIGNS_PAUSED.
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
                  data: { $ref: '#/schemas/Campaign' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  CampaignState: { type: string, enum: [draft, scheduled, sending, paused, sent, failed] }
  CampaignSegment:
    description: >-
      The people who meet all of its filters. An empty list matches all. `statuses`, `sources`,
      `sourceRef` and `minScore` do not apply to contacts. One address gets one message.
    type: object
    additionalProperties: false
    properties:
      entities:
        description: By default, leads.
        type: array
        minItems: 1
        uniqueItems: true
        items: { type: string, enum: [leads, contacts] }
      statuses: { type: array, maxItems: 5, items: { $ref: 'leads.yaml#/schemas/LeadStatus' } }
      sources: { type: array, maxItems: 6, items: { $ref: 'leads.yaml#/schemas/LeadSource' } }
      sourceRef: { $ref: 'common.yaml#/schemas/Name' }
      minScore: { $ref: 'leads.yaml#/schemas/Score' }
      tags: { $ref: 'common.yaml#/schemas/Tags' }
      conditions: { $ref: 'lists.yaml#/schemas/ListConditions' }
      ownerId: { $ref: 'common.yaml#/schemas/MemberIdOrNone' }
      companyId: { $ref: 'common.yaml#/schemas/Id' }
      isCustomer:
        { type: boolean, description: Whether the person or their company has a won opportunity. }
      clickedCampaignId: { $ref: 'common.yaml#/schemas/Id' }
      unclickedCampaignId: { $ref: 'common.yaml#/schemas/Id' }
  CampaignSendRequest:
    type: object
    additionalProperties: false
    properties:
      expectedVersion: { $ref: 'common.yaml#/schemas/ExpectedVersion' }
      expectedRecipientCount:
        description: The audience that the user confirmed. Any other size is AUDIENCE_CHANGED.
        type: integer
      scheduledAt:
        description: Null sends now. When omitted, the campaign's own `scheduledAt` applies.
        type: [string, 'null']
        format: date-time
      spreadsOverDays:
        description: Sends what exceeds the daily limit on the following days, instead of refusing.
        type: boolean
  CampaignResults:
    type: object
    required: [stats, openRate, clickRate, conversionRate]
    properties:
      stats:
        description: Each recipient counts once. `delivered` is `sent` minus `bounced`.
        type: object
        required: [sent, delivered, opened, clicked, bounced, unsubscribed, converted]
        properties:
          sent: { type: integer }
          delivered: { type: integer }
          opened: { type: integer, description: An estimate. }
          clicked: { type: integer }
          bounced: { type: integer }
          unsubscribed: { type: integer }
          converted: { type: integer }
      openRate: { $ref: 'common.yaml#/schemas/Rate' }
      clickRate: { $ref: 'common.yaml#/schemas/Rate' }
      conversionRate: { $ref: 'common.yaml#/schemas/Rate' }
  CampaignFields:
    description: >-
      Only `name` can change outside the draft state (CAMPAIGN_NOT_EDITABLE). `subject` and `body`
      take the merge fields firstName, lastName, name, company, email and workspaceName, written
      as `{{firstName}}` or with a fallback as `{{firstName|there}}`.
    type: object
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      subject: { $ref: 'common.yaml#/schemas/ShortText' }
      body: { $ref: 'common.yaml#/schemas/LongText' }
      segment: { $ref: '#/schemas/CampaignSegment' }
      scheduledAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
  CampaignCreate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/CampaignFields' }]
    required: [name]
    unevaluatedProperties: false
  CampaignUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/CampaignFields' }]
    unevaluatedProperties: false
  Campaign:
    type: object
    allOf:
      [
        { $ref: 'common.yaml#/schemas/SyncedRecord' },
        { $ref: '#/schemas/CampaignFields' },
        { $ref: '#/schemas/CampaignResults' },
      ]
    required: [state, recipientCount, skippedCount, failedCount]
    properties:
      state: { $ref: '#/schemas/CampaignState' }
      startedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      finishedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      recipientCount:
        description: Sending ends when `stats.sent`, `skippedCount` and `failedCount` add up to it.
        type: integer
      skippedCount: { type: integer, description: Addresses that are suppressed or lack consent. }
      waitingCount: { type: integer, description: Recipients that wait for a later day's limit. }
      resumesAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      failedCount: { type: integer, description: Messages that the relay did not take. }
      hardBouncedCount:
        { type: integer, description: Bounces of addresses that do not exist and are suppressed. }
      softBouncedCount: { type: integer, description: The rest of `stats.bounced`. }
      complainedCount: { type: integer, description: Recipients who reported the mail as spam. }
      throttledRate:
        description: Messages a second while the relay throttles the campaign.
        type: [integer, 'null']
      nextAttemptAt:
        description: Set while the campaign waits after the relay's temporary failures.
        type: [string, 'null']
        format: date-time
      errorCode:
        description: Why a scheduled campaign returned to draft, such as NO_RECIPIENTS.
        type: [string, 'null']

enumValues:
  ErrorCode:
    - AUDIENCE_CHANGED
    - AUDIENCE_OUTDATED
    - BUTTON_URL_REQUIRED
    - CAMPAIGN_ALREADY_SENT
    - CAMPAIGN_NOT_EDITABLE
    - CAMPAIGN_NOT_FAILED
    - CAMPAIGN_NOT_SCHEDULED
    - CAMPAIGN_SENDING
    - NO_RECIPIENTS
    - POSTAL_ADDRESS_REQUIRED
    - SCHEDULED_AT_IN_PAST
  NotificationKind:
    - campaign_failed
    - campaign_paused
  TimelineEventType:
    - campaign_bounced
    - campaign_clicked
    - campaign_complained
    - campaign_converted
    - campaign_opened
    - campaign_sent
    - campaign_unsubscribed
