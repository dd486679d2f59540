paths:
  /tickets:
    get:
      operationId: listTickets
      tags: [Support]
      summary: List or pull tickets
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - name: status
          in: query
          description: One value, or several separated by commas.
          explode: false
          allowReserved: true
          schema: { type: array, items: { $ref: '#/schemas/TicketStatus' } }
        - { name: sort, in: query, schema: { type: string, enum: [newest, due] } }
        - $ref: 'common.yaml#/parameters/SearchText'
        - $ref: 'companies.yaml#/parameters/CompanyFilter'
        - { name: priority, in: query, schema: { $ref: '#/schemas/TicketPriority' } }
        - { name: type, in: query, schema: { $ref: '#/schemas/TicketType' } }
        - { name: assigneeId, in: query, schema: { $ref: 'common.yaml#/schemas/MemberIdOrNone' } }
        - { name: contactId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - {
            name: tag,
            in: query,
            allowReserved: true,
            schema: { $ref: 'common.yaml#/schemas/Name' },
          }
        - { name: unresolved, in: query, schema: { type: boolean } }
        - { name: overdue, in: query, schema: { type: boolean } }
        - { name: createdFrom, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
        - { name: createdTo, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
        - { name: resolvedFrom, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
        - { name: resolvedTo, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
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
                  data: { type: array, items: { $ref: '#/schemas/Ticket' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /tickets/counts:
    get:
      operationId: getTicketCounts
      tags: [Support]
      summary: Count the matching tickets by status
      description: >-
        Date ranges are inclusive and in the workspace's time zone.
      parameters:
        - $ref: 'common.yaml#/parameters/SearchText'
        - $ref: 'companies.yaml#/parameters/CompanyFilter'
        - { name: priority, in: query, schema: { $ref: '#/schemas/TicketPriority' } }
        - { name: type, in: query, schema: { $ref: '#/schemas/TicketType' } }
        - { name: assigneeId, in: query, schema: { $ref: 'common.yaml#/schemas/MemberIdOrNone' } }
        - { name: contactId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - {
            name: tag,
            in: query,
            allowReserved: true,
            schema: { $ref: 'common.yaml#/schemas/Name' },
          }
        - { name: unresolved, in: query, schema: { type: boolean } }
        - { name: overdue, in: query, schema: { type: boolean } }
        - { name: createdFrom, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
        - { name: createdTo, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
        - { name: resolvedFrom, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
        - { name: resolvedTo, in: query, schema: { $ref: 'common.yaml#/schemas/CalendarDate' } }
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
                  data: { $ref: '#/schemas/TicketCounts' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /tickets/{id}:
    get:
      operationId: getTicket
      tags: [Support]
      summary: Read a ticket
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
                  data: { $ref: '#/schemas/Ticket' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /tickets/{id}/read:
    post:
      operationId: markTicketRead
      tags: [Support]
      summary: Clear a ticket's unread state for the team
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /availability:
    put:
      operationId: updateAvailability
      tags: [Support]
      summary: Mark the caller as away or available
      description: A member who is away is assigned no ticket automatically.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [isAway]
              additionalProperties: false
              properties:
                isAway: { type: boolean }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: 'members.yaml#/schemas/Member' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  TicketPresence:
    description: The Socket.IO event `presence` that a client sends.
    type: object
    required: [ticketId, activity]
    properties:
      ticketId: { $ref: 'common.yaml#/schemas/Id' }
      activity: { type: string, enum: [viewing, writing, left] }
  TicketMergeCreate:
    description: >-
      The payload of the `ticket-merges` outbox command, which returns the survivor. It gets the
      duplicate's messages, later mail and later edits.
    type: object
    required: [survivorId, duplicateId]
    additionalProperties: false
    properties:
      survivorId: { $ref: 'common.yaml#/schemas/Id' }
      duplicateId: { $ref: 'common.yaml#/schemas/Id' }
  TicketSplitCreate:
    description: >-
      The payload of the `ticket-splits` outbox command. It moves a message to a new ticket with the
      id `ticketId`, and returns that ticket.
    type: object
    required: [ticketMessageId, ticketId]
    additionalProperties: false
    properties:
      ticketMessageId: { $ref: 'common.yaml#/schemas/Id' }
      ticketId: { $ref: 'common.yaml#/schemas/Id' }
  TicketStatus:
    description: Every change leads to or from `open`, so `new` to `resolved` takes two updates.
    type: string
    enum: [new, open, pending, resolved]
  TicketPriority: { type: string, enum: [low, normal, high, urgent] }
  TicketType: { type: string, enum: [inquiry, complaint, feedback] }
  TicketCounts:
    type: object
    required: [statusCounts, overdueCount]
    properties:
      statusCounts:
        type: object
        required: [new, open, pending, resolved]
        additionalProperties: { type: integer }
      overdueCount: { type: integer }
  TicketFields:
    type: object
    properties:
      contactId: { $ref: 'common.yaml#/schemas/Id' }
      companyId: { $ref: 'common.yaml#/schemas/OptionalId' }
      subject: { $ref: 'common.yaml#/schemas/Name' }
      type: { $ref: '#/schemas/TicketType' }
      priority: { $ref: '#/schemas/TicketPriority' }
      status: { $ref: '#/schemas/TicketStatus' }
      assigneeId: { $ref: 'common.yaml#/schemas/OptionalId' }
      tags: { $ref: 'common.yaml#/schemas/Tags' }
      customFields: { $ref: 'common.yaml#/schemas/CustomFieldValues' }
  TicketCreate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/TicketFields' }]
    required: [contactId, subject]
    properties:
      status: { type: string, enum: [new, open] }
    unevaluatedProperties: false
  TicketUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/TicketFields' }]
    unevaluatedProperties: false
  Ticket:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/TicketFields' }]
    required: [number, contactId, subject, type, priority, status, dueAt]
    properties:
      erasedAt: { $ref: 'privacy.yaml#/schemas/ErasureTime' }
      number: { type: integer }
      contactName: { type: string, description: The contact's name when the ticket was read. }
      source: { type: string, enum: [manual, email] }
      isAutomated: { type: boolean, description: Made by automated mail; gets no automatic email. }
      openedAt: { type: string, format: date-time, description: Creation or the last reopening. }
      dueAt: { $ref: 'common.yaml#/schemas/Instant' }
      firstReplyDueAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      firstReplyRemindAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      remindAt:
        description: Set under business hours. Otherwise the reminder is 30 minutes before `dueAt`.
        type: [string, 'null']
        format: date-time
      pausedAt:
        description: While it is set, the ticket is not overdue. `dueAt` moves when the pause ends.
        type: [string, 'null']
        format: date-time
      isUnread: { type: boolean, description: The customer's last message has not been opened. }
      lastMessage:
        description: The last email that a person wrote.
        type: [object, 'null']
        required: [direction, excerpt]
        properties:
          direction: { $ref: 'ticket-messages.yaml#/schemas/MessageDirection' }
          excerpt: { type: string }
      firstResponseAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      resolvedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      hasFailedDelivery:
        { type: boolean, description: An email failed and no member has replied since. }

enumValues:
  NotificationKind:
    - ticket_assigned
    - ticket_due_soon
    - ticket_noted
    - ticket_rated_low
    - ticket_replied
    - ticket_reply_due_soon
    - ticket_unassigned
  BulkActionType:
    - resolve
  ErrorCode:
    - MESSAGE_NOT_SEEN
    - ONLY_TICKET_MESSAGE
  TimelineEventType:
    - ticket_split_from
    - ticket_split_to
