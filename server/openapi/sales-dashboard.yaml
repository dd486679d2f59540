paths:
  /dashboard/sales:
    get:
      operationId: getSalesDashboard
      tags: [Dashboard]
      summary: Read the sales figures; a rep gets their own
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/SalesDashboard' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  SalesDashboard:
    type: object
    required: [leadCounts, unassignedQueue, openPipeline, forecast]
    properties:
      leadCounts: { type: object, additionalProperties: { type: integer } }
      unassignedQueue:
        description: Null for a role that cannot assign leads.
        type: [object, 'null']
        properties:
          count: { type: integer }
          oldestCreatedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      openPipeline:
        type: object
        properties:
          count: { type: integer }
          amount: { $ref: 'common.yaml#/schemas/AmountTotal' }
      openPipelineTrend:
        description: The open amount at weekly steps, from five weeks ago to the present.
        type: array
        items: { $ref: 'pipeline-review.yaml#/schemas/SignedAmount' }
      forecast:
        description: This month and the next.
        type: array
        items: { $ref: 'forecast.yaml#/schemas/MonthlyForecast' }
