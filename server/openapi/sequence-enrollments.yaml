paths:
  /sequence-enrollments:
    get:
      operationId: listSequenceEnrollments
      tags: [Workflows]
      summary: List or pull sequence enrollments
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: sequenceId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: parentId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: status, in: query, schema: { $ref: '#/schemas/SequenceEnrollmentStatus' } }
        - { name: hasReplied, in: query, schema: { type: boolean } }
        - name: stepResult
          in: query
          description: A step's id, a colon, and comma-separated outcomes.
          allowReserved: true
          schema: { type: string, maxLength: 200, pattern: '^[0-9a-fA-F-]{36}:[a-z]+(,[a-z]+)*$' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/SequenceEnrollment' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /sequence-enrollments/{id}:
    get:
      operationId: getSequenceEnrollment
      tags: [Workflows]
      summary: Read an enrollment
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
                  data: { $ref: '#/schemas/SequenceEnrollment' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  SequenceEnrollmentStatus: { type: string, enum: [active, completed, stopped] }
  SequenceStepOutcome:
    description: A task is `open` or `done`, and a wait `started`. The rest are an email's.
    type: string
    enum: [queued, sent, replied, bounced, unsubscribed, failed, open, done, started]
  SequenceEnrollmentFields:
    type: object
    required: [sequenceId, parentType, parentId]
    properties:
      sequenceId: { $ref: 'common.yaml#/schemas/Id' }
      parentType: { type: string, enum: [lead, contact] }
      parentId: { $ref: 'common.yaml#/schemas/Id' }
      overridesConsent:
        description: >-
          Emails a person whose `consent` is declined or pending, to follow up their own enquiry.
          It never overrides a suppression.
        type: boolean
  SequenceEnrollmentCreate:
    type: object
    allOf:
      - $ref: 'common.yaml#/schemas/RecordReference'
      - $ref: '#/schemas/SequenceEnrollmentFields'
    properties:
      allowsRepeat:
        description: Enrolls a person whose earlier enrollment in this sequence has ended.
        type: boolean
    unevaluatedProperties: false
  SequenceEnrollmentUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }]
    properties:
      status: { type: string, enum: [stopped] }
    unevaluatedProperties: false
  BulkEnrollmentValues:
    description: The `values` of the bulk action `enroll`.
    type: object
    required: [sequenceId]
    additionalProperties: false
    properties:
      sequenceId: { $ref: 'common.yaml#/schemas/Id' }
  SequenceEnrollment:
    type: object
    allOf:
      - $ref: 'common.yaml#/schemas/SyncedRecord'
      - $ref: '#/schemas/SequenceEnrollmentFields'
    required: [status, stopReason, stepResults, nextStepAt, hasReplied]
    properties:
      parentName: { type: [string, 'null'] }
      byMemberId: { $ref: 'common.yaml#/schemas/OptionalId' }
      status: { $ref: '#/schemas/SequenceEnrollmentStatus' }
      stopReason:
        type: [string, 'null']
        enum:
          [
            replied,
            bounced,
            unsubscribed,
            converted,
            disqualified,
            removed,
            merged,
            deleted,
            no_consent,
            no_email,
            failed,
            null,
          ]
      hasReplied: { type: boolean, description: Also true for a reply after the last step. }
      awaitsConfirmation:
        { type: boolean, description: Its next email waits for confirmed consent. }
      nextStepAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      stepResults:
        description: The steps that have run, in that order.
        type: array
        items:
          type: object
          required: [stepId, outcome]
          properties:
            stepId: { $ref: 'common.yaml#/schemas/Id' }
            outcome: { $ref: '#/schemas/SequenceStepOutcome' }
            activityId: { $ref: 'common.yaml#/schemas/Id' }

enumValues:
  BulkActionType:
    - enroll
  ErrorCode:
    - ALREADY_ENROLLED
    - CONSENT_DECLINED
    - LEAD_CLOSED
    - RECIPIENT_SUPPRESSED
  NotificationKind:
    - sequence_stopped
  TimelineEventType:
    - sequence_completed
    - sequence_enrolled
    - sequence_stopped
