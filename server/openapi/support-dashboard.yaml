paths:
  /dashboard/support:
    get:
      operationId: getSupportDashboard
      tags: [Dashboard]
      summary: Read the support figures
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/SupportDashboard' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  SupportDashboard:
    description: The resolution and survey figures cover the last 30 days.
    type: object
    required:
      [
        openCount,
        overdueCount,
        unassignedCount,
        statusCounts,
        priorityCounts,
        resolvedCount,
        csat,
        answerCount,
        ratingCounts,
      ]
    properties:
      openCount: { type: integer, description: All unresolved tickets. }
      openTrend:
        description: The open count at weekly steps, from five weeks ago to the present.
        type: array
        items: { type: integer }
      overdueCount: { type: integer }
      unassignedCount: { type: integer }
      statusCounts:
        description: Unresolved tickets by status.
        type: object
        additionalProperties: { type: integer }
      priorityCounts:
        description: Unresolved tickets by priority.
        type: object
        additionalProperties: { type: integer }
      resolvedCount: { type: integer }
      csat: { $ref: 'common.yaml#/schemas/Rate' }
      answerCount: { type: integer }
      ratingCounts:
        description: Answers by rating, from "1" to "5".
        type: object
        additionalProperties: { type: integer }
