paths:
  /sequences:
    get:
      operationId: listSequences
      tags: [Workflows]
      summary: List or pull sequences
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: enabled, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Sequence' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /sequences/{id}:
    get:
      operationId: getSequence
      tags: [Workflows]
      summary: Read a sequence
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
                  data: { $ref: '#/schemas/Sequence' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /sequences/{id}/results:
    get:
      operationId: getSequenceResults
      tags: [Workflows]
      summary: Count a sequence's results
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
                  data: { $ref: '#/schemas/SequenceResults' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  SequenceStepType: { type: string, enum: [send_email, wait, create_task] }
  SequenceStep:
    type: object
    required: [type]
    additionalProperties: false
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      type: { $ref: '#/schemas/SequenceStepType' }
      subject: { $ref: 'common.yaml#/schemas/ShortText' }
      body: { $ref: 'common.yaml#/schemas/LongText' }
      days:
        description: With a `sendWindow`, only the days on which it opens count.
        type: number
        minimum: 0
        maximum: 365
    if: { required: [type], properties: { type: { const: wait } } }
    then: { required: [days] }
    else: { required: [body] }
  SequenceFields:
    description: Steps run only within `sendWindow`, or at any time when it is null.
    type: object
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      enabled: { type: boolean, description: False pauses every enrollment. }
      sendWindow: { $ref: 'workspaces.yaml#/schemas/BusinessHours' }
      steps:
        description: >-
          The first email needs a `subject`; a later one without it is sent as "Re:" the previous
          email. Keep each step's `id` in an update. A step without one is matched to a stored step
          by its content, and otherwise by its type.
        type: array
        minItems: 1
        maxItems: 30
        items: { $ref: '#/schemas/SequenceStep' }
  SequenceCreate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/SequenceFields' }]
    required: [name, steps]
    unevaluatedProperties: false
  SequenceUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/SequenceFields' }]
    unevaluatedProperties: false
  Sequence:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/SequenceFields' }]
    required: [name, enabled, sendWindow, steps]
  SequenceResults:
    description: Counts the enrollments that the caller can read.
    type: object
    required:
      [
        enrolledCount,
        activeCount,
        completedCount,
        stoppedCount,
        repliedCount,
        replyRate,
        stepCounts,
      ]
    properties:
      enrolledCount: { type: integer }
      activeCount: { type: integer }
      completedCount: { type: integer }
      stoppedCount: { type: integer }
      repliedCount: { type: integer }
      replyRate: { $ref: 'common.yaml#/schemas/Rate' }
      stepCounts:
        description: The outcomes of email and task steps.
        type: array
        items:
          type: object
          required: [stepId, outcome, count]
          properties:
            stepId: { $ref: 'common.yaml#/schemas/Id' }
            outcome: { $ref: 'sequence-enrollments.yaml#/schemas/SequenceStepOutcome' }
            count: { type: integer }

enumValues:
  ErrorCode:
    - SEQUENCE_NOT_FOUND
