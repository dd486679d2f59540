paths:
  /activities/{id}/invitation:
    post:
      operationId: sendMeetingInvitation
      tags: [Sales]
      summary: Email a meeting's `guests` a calendar invitation
      description: >-
        A repeat sends nothing. Afterwards, editing or deleting the meeting updates or cancels the
        same calendar event, and the guests' answers show in `invitation`.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                expectedVersion:
                  { type: integer, description: Answers 409 when the meeting has another version. }
              additionalProperties: false
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: 'activities.yaml#/schemas/Activity' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /me/calendar-feed:
    get:
      operationId: getCalendarFeedStatus
      tags: [Sales]
      summary: Tell whether the member has a calendar feed
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/schemas/CalendarFeedStatusResponse' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createCalendarFeed
      tags: [Sales]
      summary: Create a secret feed of the member's meetings, and end the previous one
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: object, required: [url], properties: { url: { type: string } } }
        default: { $ref: 'common.yaml#/responses/Error' }
    delete:
      operationId: deleteCalendarFeed
      tags: [Sales]
      summary: End the member's calendar feed
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/schemas/CalendarFeedStatusResponse' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /public/calendars/{token}/meetings.ics:
    get:
      operationId: downloadCalendarFeed
      tags: [Public]
      summary: A member's meetings, from 90 days ago
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      security: []
      responses:
        '200': { description: An iCalendar file }
        '404': { description: The feed has ended }

schemas:
  CalendarFeedStatusResponse:
    type: object
    required: [data]
    properties:
      data: { type: object, required: [isActive], properties: { isActive: { type: boolean } } }
  MeetingGuests:
    type: array
    maxItems: 20
    items:
      type: object
      required: [email]
      properties:
        email: { $ref: 'common.yaml#/schemas/Email' }
        name: { $ref: 'common.yaml#/schemas/ShortText' }
      additionalProperties: false
  MeetingInvitation:
    description: Null until the invitation is sent.
    type: [object, 'null']
    required: [sequence, attendees]
    properties:
      sequence: { type: integer, description: The number of updates that were sent. }
      attendees:
        type: array
        items:
          type: object
          required: [email, name, response]
          properties:
            email: { type: string }
            name: { type: string }
            response: { type: [string, 'null'], enum: [accepted, declined, tentative, null] }

enumValues:
  ErrorCode:
    - MEETING_ENDED
    - VERSION_OUTDATED
  NotificationKind:
    - meeting_accepted
    - meeting_declined
    - meeting_tentative
