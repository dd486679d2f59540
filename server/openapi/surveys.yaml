paths:
  /surveys:
    get:
      operationId: listSurveys
      tags: [Support]
      summary: List or pull surveys
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: ticketId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - {
            name: answered,
            in: query,
            description: 'Only answered surveys, latest answer first.',
            schema: { type: boolean },
          }
        - name: answeredFrom
          in: query
          description: As `answered`, without answers before this instant.
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Instant' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Survey' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /surveys/{id}:
    get:
      operationId: getSurvey
      tags: [Support]
      summary: Read a survey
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
                  data: { $ref: '#/schemas/Survey' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /tickets/{id}/survey:
    post:
      operationId: sendSurvey
      tags: [Support]
      summary: Email a resolved ticket's survey
      description: >-
        Fails with `TICKET_NOT_RESOLVED`, `SURVEY_ALREADY_SENT` or `RECIPIENT_EMAIL_MISSING`. The email
        is a message on the ticket, with its own delivery status and retry.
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
                  data: { $ref: '#/schemas/Survey' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /public/surveys/{token}:
    get:
      operationId: showSurveyPage
      tags: [Public]
      summary: Show the survey form, and record nothing
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
        - {
            name: rating,
            in: query,
            description: 'Preselects a rating.',
            schema: { $ref: '#/schemas/SurveyRating' },
          }
      security: []
      responses:
        '200': { description: 'The form, or a page that says the survey is answered' }
        '404': { description: Unknown token }
        '410': { description: The link is older than 14 days }
    post:
      operationId: answerSurvey
      tags: [Public]
      summary: Record the answer
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      security: []
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/SurveyAnswer' } }
          application/x-www-form-urlencoded: { schema: { $ref: '#/schemas/SurveyAnswer' } }
      responses:
        '200': { description: Recorded }
        '409': { description: Already answered }
        '410': { description: The link is older than 14 days }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  SurveyRating: { type: integer, minimum: 1, maximum: 5 }
  SurveyAnswer:
    type: object
    required: [rating]
    properties:
      rating: { $ref: '#/schemas/SurveyRating' }
      comment: { $ref: 'common.yaml#/schemas/LongText' }
  Survey:
    description: The token is only in the customer's email, so that no member can answer.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [ticketId, sentAt]
    properties:
      ticketId: { $ref: 'common.yaml#/schemas/Id' }
      sentAt: { $ref: 'common.yaml#/schemas/Instant' }
      rating: { type: [integer, 'null'], minimum: 1, maximum: 5 }
      comment: { type: [string, 'null'] }
      answeredAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }

enumValues:
  ErrorCode:
    - SURVEY_ALREADY_SENT
    - TICKET_NOT_RESOLVED
  PublicErrorCode:
    - SURVEY_ALREADY_ANSWERED
    - SURVEY_EXPIRED
