paths:
  /campaign-audience:
    post:
      operationId: countCampaignAudience
      tags: [Marketing]
      summary: Count the recipients of a segment
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/CampaignAudienceRequest' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/CampaignAudience' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /campaign-previews:
    post:
      operationId: previewCampaign
      tags: [Marketing]
      summary: Render a subject and body, saved or not
      description: >-
        Merge fields take the member's own name and address.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/CampaignContent' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/CampaignPreview' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /campaign-tests:
    post:
      operationId: sendCampaignTest
      tags: [Marketing]
      summary: Send a subject and body to the signed-in member
      description: >-
        Refusals: EMAIL_NOT_VERIFIED, SUBJECT_REQUIRED, BODY_REQUIRED, MAIL_LIMIT_REACHED and
        MAIL_RELAY_FAILED.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/CampaignContent' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/CampaignTest' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /campaigns/{id}/recipients:
    get:
      operationId: listCampaignRecipients
      tags: [Marketing]
      summary: List a campaign's recipients by address
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - { name: stat, in: query, schema: { $ref: '#/schemas/RecipientStat' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/CampaignRecipient' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  RecipientStat:
    type: string
    enum:
      [
        sent,
        delivered,
        opened,
        clicked,
        bounced,
        hardBounced,
        softBounced,
        complained,
        unsubscribed,
        converted,
        skipped,
        failed,
      ]
  CampaignAudienceRequest:
    type: object
    required: [segment]
    additionalProperties: false
    properties:
      segment: { $ref: 'campaigns.yaml#/schemas/CampaignSegment' }
  CampaignAudience:
    type: object
    required: [recipientCount, skippedCount, suppressedCount, missingEmailCount]
    properties:
      recipientCount: { type: integer }
      skippedCount: { type: integer, description: The sum of the three counts below. }
      suppressedCount: { type: integer }
      missingEmailCount: { type: integer }
      missingConsentCount: { type: integer }
      sendingLimit: { $ref: '#/schemas/SendingLimit' }
  SendingLimit:
    type: object
    required: [dailyLimit, remainingCount, isRising]
    properties:
      dailyLimit: { type: integer, description: Campaign recipients in one UTC day. }
      remainingCount: { type: integer }
      isRising: { type: boolean, description: The limit still rises with a clean record. }
  CampaignContent:
    type: object
    required: [subject, body]
    additionalProperties: false
    properties:
      subject: { $ref: 'common.yaml#/schemas/ShortText' }
      body: { $ref: 'common.yaml#/schemas/LongText' }
  CampaignPreview:
    type: object
    required: [subject, html, text]
    properties:
      subject: { type: string }
      html: { type: string }
      text: { type: string }
  CampaignTest:
    type: object
    required: [email]
    properties:
      email: { type: string }
  CampaignRecipient:
    type: object
    required: [id, leadId, email, status]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      leadId: { $ref: 'common.yaml#/schemas/OptionalId' }
      contactId: { $ref: 'common.yaml#/schemas/OptionalId' }
      email: { type: string }
      firstName: { type: string }
      lastName: { type: string }
      company: { type: [string, 'null'] }
      status: { type: string, enum: [waiting, queued, sent, skipped, failed] }
      lastError: { type: [string, 'null'], description: The mail server's answer. }
      failureReason: { $ref: 'mail-delivery.yaml#/schemas/DeliveryFailureReason' }
      isHardBounce: { type: boolean }
      complainedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      sentAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      openedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      clickedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      bouncedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      unsubscribedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      convertedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
