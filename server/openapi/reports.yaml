paths:
  /reports/{name}:
    get:
      operationId: getReport
      tags: [Reports]
      summary: Read a report; a rep gets their own figures
      description: >-
        `from` and `to` are inclusive dates in the workspace's time zone. An omitted one leaves that
        end of the period open. `pipelineId` applies to `win-rate` and `stage-conversion`.
      parameters:
        - { name: name, in: path, required: true, schema: { $ref: '#/schemas/ReportName' } }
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
                  data: { $ref: '#/schemas/Report' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /reports/{name}/pdf:
    get:
      operationId: getReportPdf
      tags: [Reports]
      summary: Download the same report as a PDF file
      parameters:
        - { name: name, in: path, required: true, schema: { $ref: '#/schemas/ReportName' } }
        - { name: from, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
        - { name: to, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
        - $ref: 'pipelines.yaml#/parameters/PipelineFilter'
      responses:
        '200':
          description: OK
          content:
            application/pdf: {}
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  ReportName:
    type: string
    enum:
      [
        campaign-performance,
        lead-sources,
        win-rate,
        ticket-resolution,
        rep-performance,
        stage-conversion,
      ]
  ReportMetric:
    type: object
    required: [key, label, format]
    properties:
      key: { type: string, description: 'Such as `wonCount`.' }
      label: { type: string, description: The English text that the PDF prints. }
      format:
        description: An `amount` is a decimal string, a `rate` is 0 to 1, and a `duration` is seconds.
        type: string
        enum: [count, amount, rate, duration]
  ReportValue: { type: [string, number, 'null'], description: Null without data. }
  ReportValues:
    description: By metric key.
    type: object
    additionalProperties: { $ref: '#/schemas/ReportValue' }
  ReportLink:
    description: One record, by `id`, or the query parameters that list several.
    type: object
    required: [entity]
    properties:
      entity: { type: string, enum: [campaigns, leads, opportunities, tickets] }
      id: { $ref: 'common.yaml#/schemas/Id' }
      filters: { type: object, additionalProperties: { type: string } }
  ReportRow:
    description: "`link` selects the row's records. A rep with leads also has a `leadLink`."
    type: object
    required: [key, label, values]
    properties:
      key: { type: string }
      label: { type: string }
      values: { $ref: '#/schemas/ReportValues' }
      link: { $ref: '#/schemas/ReportLink' }
      leadLink: { $ref: '#/schemas/ReportLink' }
  ReportSection:
    description: One chart and its table.
    type: object
    required: [key, title, rowHeading, chart, columns, rows, totals]
    properties:
      key:
        description: What the rows are grouped by.
        type: string
        enum:
          [
            campaign,
            source,
            stage,
            target,
            month,
            lostReason,
            priority,
            assignee,
            service,
            owner,
            callOutcomes,
          ]
      title: { type: string }
      rowHeading: { type: string }
      chart:
        description: Each row has one `stacked` bar of the metrics in `keys`, or one bar for each.
        type: object
        required: [type, keys]
        properties:
          type: { type: string, enum: [stacked, grouped] }
          keys: { type: array, items: { type: string } }
      columns: { type: array, items: { $ref: '#/schemas/ReportMetric' } }
      rows: { type: array, items: { $ref: '#/schemas/ReportRow' } }
      totals: { $ref: '#/schemas/ReportValues' }
  Report:
    type: object
    required: [name, title, description, from, to, ownerName, summary, sections]
    properties:
      name: { $ref: '#/schemas/ReportName' }
      title: { type: string }
      description: { type: string, description: Says which records count and how. }
      from: { type: [string, 'null'], format: date }
      to: { type: [string, 'null'], format: date }
      ownerName:
        description: Set when the report covers only this member's records.
        type: [string, 'null']
      pipelineName: { type: [string, 'null'] }
      summary:
        description: The four headline figures.
        type: array
        items:
          type: object
          allOf: [{ $ref: '#/schemas/ReportMetric' }]
          required: [value]
          properties:
            value: { $ref: '#/schemas/ReportValue' }
      sections: { type: array, items: { $ref: '#/schemas/ReportSection' } }
