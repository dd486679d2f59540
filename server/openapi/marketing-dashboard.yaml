paths:
  /dashboard/marketing:
    get:
      operationId: getMarketingDashboard
      tags: [Marketing]
      summary: Read the dashboard's Marketing tab
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/MarketingDashboard' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  MarketingDashboard:
    description: >-
      The results cover campaigns that started in the last `periodDays` days, today included, in the
      workspace's time zone.
    type: object
    allOf: [{ $ref: 'campaigns.yaml#/schemas/CampaignResults' }]
    required: [periodDays, campaignCount, draftCount, scheduledCount, landingPages, recentCampaigns]
    properties:
      periodDays: { type: integer }
      sentTrend:
        description: The emails sent in five earlier periods and in this one, oldest first.
        type: array
        items: { type: integer }
      campaignCount: { type: integer }
      draftCount: { type: integer }
      scheduledCount: { type: integer }
      landingPages:
        description: All-time totals of the published pages.
        type: object
        required: [publishedCount, views, submissions, conversionRate]
        properties:
          publishedCount: { type: integer }
          views: { type: integer }
          submissions: { type: integer }
          conversionRate: { $ref: 'common.yaml#/schemas/Rate' }
      recentCampaigns:
        description: The five that started last. Empty for a role that cannot read campaigns.
        type: array
        items: { $ref: 'campaigns.yaml#/schemas/Campaign' }
