paths:
  /pipeline:
    get:
      operationId: getPipeline
      tags: [Sales]
      summary: Read the totals of each stage; a rep gets their own
      parameters:
        - $ref: 'common.yaml#/parameters/OwnerFilter'
        - $ref: 'pipelines.yaml#/parameters/PipelineFilter'
        - name: from
          in: query
          description: The first close month; unbounded by default.
          schema: { $ref: 'common.yaml#/schemas/Month' }
        - name: to
          in: query
          description: The last close month; unbounded by default.
          schema: { $ref: 'common.yaml#/schemas/Month' }
        - $ref: 'lists.yaml#/parameters/Conditions'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Pipeline' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  PipelineTotal:
    type: object
    required: [count, amount, weightedAmount]
    properties:
      count: { type: integer }
      amount: { $ref: 'common.yaml#/schemas/AmountTotal' }
      weightedAmount: { $ref: 'common.yaml#/schemas/AmountTotal' }
  Pipeline:
    type: object
    required: [stages, open, won, lost]
    properties:
      stages:
        description: The open opportunities of every stage, in stage order.
        type: array
        items:
          type: object
          allOf: [{ $ref: '#/schemas/PipelineTotal' }]
          required: [stageId, name, probability]
          properties:
            stageId: { $ref: 'common.yaml#/schemas/Id' }
            name: { type: string }
            probability: { type: integer }
      open: { $ref: '#/schemas/PipelineTotal' }
      won: { $ref: '#/schemas/PipelineTotal' }
      lost: { $ref: '#/schemas/PipelineTotal' }
