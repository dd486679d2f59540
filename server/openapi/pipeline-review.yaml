paths:
  /pipeline-review:
    get:
      operationId: getPipelineReview
      tags: [Sales]
      summary: Read how the open pipeline changed; a rep gets their own
      parameters:
        - $ref: '#/parameters/ReviewSince'
        - $ref: '#/parameters/ReviewUntil'
        - $ref: 'common.yaml#/parameters/OwnerFilter'
        - $ref: 'pipelines.yaml#/parameters/PipelineFilter'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/PipelineReview' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /pipeline-review/opportunities:
    get:
      operationId: listPipelineReviewEntries
      tags: [Sales]
      summary: List the opportunities behind one amount, largest first
      parameters:
        - $ref: '#/parameters/ReviewSince'
        - $ref: '#/parameters/ReviewUntil'
        - $ref: 'common.yaml#/parameters/OwnerFilter'
        - $ref: 'pipelines.yaml#/parameters/PipelineFilter'
        - {
            name: part,
            in: query,
            required: true,
            schema: { $ref: '#/schemas/PipelineReviewPart' },
          }
        - $ref: 'common.yaml#/parameters/Limit'
        - { name: cursor, in: query, schema: { type: string, pattern: '^\d{1,9}$' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/PipelineReviewEntry' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /pipeline-review/pdf:
    get:
      operationId: getPipelineReviewPdf
      tags: [Sales]
      summary: Download the review as a PDF file
      parameters:
        - $ref: '#/parameters/ReviewSince'
        - $ref: '#/parameters/ReviewUntil'
        - $ref: 'common.yaml#/parameters/OwnerFilter'
        - $ref: 'pipelines.yaml#/parameters/PipelineFilter'
      responses:
        '200':
          description: OK
          content:
            application/pdf: {}
        default: { $ref: 'common.yaml#/responses/Error' }

parameters:
  ReviewSince:
    name: since
    in: query
    description: Defaults to seven days ago.
    allowReserved: true
    schema: { $ref: 'common.yaml#/schemas/Instant' }
  ReviewUntil:
    name: until
    in: query
    description: Exclusive. Defaults to the present.
    allowReserved: true
    schema: { $ref: 'common.yaml#/schemas/Instant' }

schemas:
  SignedAmount: { type: string, pattern: '^-?\d+\.\d{2}$' }
  PipelineReviewPart: { type: string, enum: [start, added, resized, won, lost, removed, end] }
  PipelineReviewEntry:
    type: object
    required: [id, title, amount, isReadable]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: [string, 'null'] }
      ownerId: { $ref: 'common.yaml#/schemas/OptionalId' }
      amount: { $ref: '#/schemas/SignedAmount' }
      customerName: { type: [string, 'null'] }
      isReadable: { type: boolean, description: False for a deleted or hidden opportunity. }
  OpportunityQuietDays:
    description: An open opportunity is quiet after this many days without an activity or stage change.
    type: integer
    const: 14
  FlaggedOpportunity:
    type: object
    required: [id, title, amount, closeDate, isSlipped, isQuiet, hasOpenComplaint]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      amount: { $ref: 'common.yaml#/schemas/Amount' }
      closeDate: { $ref: 'common.yaml#/schemas/CalendarDate' }
      ownerId: { $ref: 'common.yaml#/schemas/OptionalId' }
      ownerName: { type: [string, 'null'] }
      customerName: { type: string }
      isOverdue: { type: boolean, description: Its close date has passed. }
      isSlipped: { type: boolean, description: Its close date was postponed after `since`. }
      isQuiet: { type: boolean, description: It was not worked on for `OpportunityQuietDays`. }
      hasOpenComplaint: { type: boolean }
      reducedAmount: { type: [string, 'null'], description: What it lost after `since`. }
  PipelineReview:
    description: >-
      `startAmount + addedAmount + resizedAmount - wonAmount - lostAmount - removedAmount =
      endAmount`. A movement counts when the server receives it, at the opportunity's amount at that
      moment. Reopening adds. A move to an owner or a pipeline outside the filter removes, and a
      move from one adds.
    type: object
    required:
      [
        since,
        historyStartedAt,
        startAmount,
        addedAmount,
        resizedAmount,
        wonAmount,
        lostAmount,
        removedAmount,
        endAmount,
      ]
    properties:
      since: { $ref: 'common.yaml#/schemas/Instant' }
      until: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      historyStartedAt: { $ref: 'common.yaml#/schemas/Instant' }
      startAmount: { $ref: '#/schemas/SignedAmount' }
      addedAmount: { $ref: 'common.yaml#/schemas/AmountTotal' }
      resizedAmount: { $ref: '#/schemas/SignedAmount' }
      wonAmount: { $ref: 'common.yaml#/schemas/AmountTotal' }
      lostAmount: { $ref: 'common.yaml#/schemas/AmountTotal' }
      removedAmount: { $ref: 'common.yaml#/schemas/AmountTotal' }
      endAmount: { $ref: '#/schemas/SignedAmount' }
      forecast: { $ref: 'forecast.yaml#/schemas/MonthlyForecast' }
      targetAmount:
        description: Like `forecast`, it covers the current month and every pipeline.
        type: [string, 'null']
      flaggedOpportunities:
        description: The 50 largest open opportunities that have a flag.
        type: array
        items: { $ref: '#/schemas/FlaggedOpportunity' }
      hasMoreFlagged: { type: boolean }
