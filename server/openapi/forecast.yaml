paths:
  /forecast:
    get:
      operationId: getForecast
      tags: [Sales]
      summary: Read the forecast by month and by owner; a rep gets their own
      parameters:
        - $ref: 'common.yaml#/parameters/OwnerFilter'
        - $ref: 'pipelines.yaml#/parameters/PipelineFilter'
        - name: from
          in: query
          description: Defaults to the workspace's current month.
          schema: { $ref: 'common.yaml#/schemas/Month' }
        - name: to
          in: query
          description: Inclusive. The period has 6 months by default and 60 at most.
          schema: { $ref: 'common.yaml#/schemas/Month' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Forecast' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  ForecastFigures:
    description: '`totalAmount` is the won amount plus the weighted amount of open opportunities.'
    type: object
    required: [totalAmount, wonAmount, weightedAmount, openCount, wonCount, lostCount, winRate]
    properties:
      totalAmount: { $ref: 'common.yaml#/schemas/AmountTotal' }
      wonAmount: { $ref: 'common.yaml#/schemas/AmountTotal' }
      weightedAmount: { $ref: 'common.yaml#/schemas/AmountTotal' }
      openCount: { type: integer }
      wonCount: { type: integer }
      lostCount: { type: integer }
      winRate: { $ref: 'common.yaml#/schemas/Rate' }
  MonthlyForecast:
    type: object
    allOf: [{ $ref: '#/schemas/ForecastFigures' }]
    required: [month]
    properties:
      month: { $ref: 'common.yaml#/schemas/Month' }
  RepForecast:
    type: object
    allOf: [{ $ref: '#/schemas/ForecastFigures' }]
    required: [ownerId, ownerName, months]
    properties:
      ownerId: { $ref: 'common.yaml#/schemas/OptionalId' }
      ownerName: { type: [string, 'null'] }
      months: { type: array, items: { $ref: '#/schemas/MonthlyForecast' } }
  Forecast:
    type: object
    allOf: [{ $ref: '#/schemas/ForecastFigures' }]
    required: [from, to, months, repForecasts]
    properties:
      from: { $ref: 'common.yaml#/schemas/Month' }
      to: { $ref: 'common.yaml#/schemas/Month' }
      months: { type: array, items: { $ref: '#/schemas/MonthlyForecast' } }
      repForecasts:
        description: The owners with an opportunity in the period, largest total first.
        type: array
        items: { $ref: '#/schemas/RepForecast' }
