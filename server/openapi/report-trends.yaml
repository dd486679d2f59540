paths:
  /reports/{name}/trend:
    get:
      operationId: getReportTrend
      tags: [Reports]
      summary: Read a report's headline figures for its period and the five before it
      parameters:
        - {
            name: name,
            in: path,
            required: true,
            schema: { $ref: 'reports.yaml#/schemas/ReportName' },
          }
        - { name: from, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
        - { name: to, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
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
                  data: { $ref: '#/schemas/ReportTrend' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  ReportTrend:
    description: Oldest first. Empty unless the period has both ends and at most 366 days.
    type: array
    items:
      type: object
      required: [from, to, values]
      properties:
        from: { type: string, format: date }
        to: { type: string, format: date }
        values: { $ref: 'reports.yaml#/schemas/ReportValues' }
