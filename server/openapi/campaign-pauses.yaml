paths:
  /campaign-pauses:
    get:
      operationId: listCampaignPauses
      tags: [Marketing]
      summary: List or pull campaign pauses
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
                  data: { type: array, items: { $ref: '#/schemas/CampaignPause' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /campaign-pauses/{id}:
    get:
      operationId: getCampaignPause
      tags: [Marketing]
      summary: Read a campaign pause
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
                  data: { $ref: '#/schemas/CampaignPause' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /campaign-pauses/{id}/resume:
    post:
      operationId: resumeCampaigns
      tags: [Marketing]
      summary: Allow the workspace to send campaigns again
      description: A paused campaign continues only after `POST /campaigns/{id}/retry`.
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
                  data: { $ref: '#/schemas/CampaignPause' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  CampaignPause:
    description: Stops the workspace's campaigns while `resumedAt` is null.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [reason, sentCount, affectedCount, maxRate, resumedAt]
    properties:
      reason: { type: string, enum: [bounces, complaints] }
      sentCount: { type: integer, description: Campaign messages of the last 7 days. }
      affectedCount: { type: integer, description: The hard bounces or complaints among them. }
      maxRate: { type: number, description: The share that was exceeded. }
      resumedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }

enumValues:
  ErrorCode:
    - CAMPAIGNS_PAUSED
  NotificationKind:
    - campaigns_paused
