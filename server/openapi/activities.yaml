paths:
  /activities:
    get:
      operationId: listActivities
      tags: [Sales]
      summary: List or pull activities
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: parentId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: parentType, in: query, schema: { $ref: '#/schemas/ParentType' } }
        - { name: kind, in: query, schema: { $ref: '#/schemas/ActivityKind' } }
        - { name: assigneeId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: done, in: query, schema: { type: boolean } }
        - name: contactId
          in: query
          description: The contact's own activities and those of its leads, opportunities and tickets.
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: companyId
          in: query
          description: The company's own activities and those of its people, opportunities and tickets.
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: opportunityId
          in: query
          description: The opportunity's own activities and those of its leads.
          schema: { $ref: 'common.yaml#/schemas/Id' }
        - name: dueFrom
          in: query
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Instant' }
        - name: dueBefore
          in: query
          allowReserved: true
          schema: { $ref: 'common.yaml#/schemas/Instant' }
        - name: sort
          in: query
          description: '`dueAt` is earliest first, and leaves out activities without a due time.'
          schema: { type: string, enum: [newest, dueAt] }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Activity' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /activities/{id}:
    get:
      operationId: getActivity
      tags: [Sales]
      summary: Read an activity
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
                  data: { $ref: '#/schemas/Activity' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  ActivityKind: { type: string, enum: [note, call, email, task, meeting, text, whatsapp] }
  CallOutcome:
    description: Only on a call. A lead stays new after `no_answer` and `wrong_number`.
    type: [string, 'null']
    enum: [connected, voicemail, no_answer, wrong_number, null]
  MentionedMemberIds:
    description: Each member who can read the parent gets a notification of kind `mentioned`.
    type: array
    maxItems: 100
    items: { $ref: 'common.yaml#/schemas/Id' }
  ParentType:
    description: The singular name of an editable entity, such as `lead` or `scoring_rule`.
    type: string
    pattern: '^[a-z_]{1,40}$'
  ActivityFields:
    type: object
    properties:
      body: { $ref: 'common.yaml#/schemas/LongText' }
      dueAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      done: { type: boolean }
      assigneeId: { $ref: 'common.yaml#/schemas/OptionalId' }
      endsAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      location: { type: [string, 'null'], maxLength: 1000, pattern: '^[^\x00]*$' }
      reminderMinutes: { type: [integer, 'null'], minimum: 0, maximum: 10080 }
      guests: { $ref: 'meetings.yaml#/schemas/MeetingGuests' }
      outcome: { $ref: '#/schemas/CallOutcome' }
      mentionedMemberIds: { $ref: '#/schemas/MentionedMemberIds' }
      attachmentIds: { $ref: 'attachments.yaml#/schemas/AttachmentIds' }
  ActivityCreate:
    description: >-
      The `assigneeId` of a task or meeting defaults to its author, and must be able to read the
      parent. A meeting starts at `dueAt`, and by default ends an hour later.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/ActivityFields' }]
    required: [parentType, parentId, kind]
    properties:
      parentType: { $ref: '#/schemas/ParentType' }
      parentId: { $ref: 'common.yaml#/schemas/Id' }
      kind: { type: string, enum: [note, call, task, meeting, text, whatsapp] }
      at: { $ref: 'common.yaml#/schemas/Instant' }
    unevaluatedProperties: false
  ActivityUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/ActivityFields' }]
    unevaluatedProperties: false
  Activity:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [parentType, parentId, kind, body, at]
    properties:
      parentType: { $ref: '#/schemas/ParentType' }
      parentId: { $ref: 'common.yaml#/schemas/Id' }
      parentName:
        description: The parent's name when the activity is read.
        type: [string, 'null']
      kind: { $ref: '#/schemas/ActivityKind' }
      body: { type: string }
      event:
        description: Present on an entry that the system wrote; `type` names what happened.
        type: [object, 'null']
        properties:
          type: { $ref: '../openapi.yaml#/components/schemas/TimelineEventType' }
        additionalProperties: true
      dueAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      done: { type: boolean }
      assigneeId: { $ref: 'common.yaml#/schemas/OptionalId' }
      endsAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
      location: { type: [string, 'null'] }
      reminderMinutes: { type: [integer, 'null'], minimum: 0, maximum: 10080 }
      guests: { $ref: 'meetings.yaml#/schemas/MeetingGuests' }
      outcome: { $ref: '#/schemas/CallOutcome' }
      mentionedMemberIds: { $ref: '#/schemas/MentionedMemberIds' }
      invitation: { $ref: 'meetings.yaml#/schemas/MeetingInvitation' }
      attachmentIds:
        description: The ids of `attachments`. Empty on an email, whose files cannot change.
        type: array
        items: { $ref: 'common.yaml#/schemas/Id' }
      byMemberId: { $ref: 'common.yaml#/schemas/OptionalId' }
      at: { $ref: 'common.yaml#/schemas/Instant' }
      direction: { type: [string, 'null'], enum: [in, out, null], description: Only on an email. }
      attachments: { type: array, items: { $ref: 'attachments.yaml#/schemas/Attachment' } }
      mail: { $ref: 'common-mail.yaml#/schemas/MailDetails' }
      deliveryStatus: { $ref: 'common-mail.yaml#/schemas/DeliveryStatus' }
      deliveryError:
        { type: [string, 'null'], description: The mail server's reason for a failure. }
      recipientDeliveries: { $ref: 'mail-delivery.yaml#/schemas/RecipientDeliveries' }

enumValues:
  NotificationKind:
    - mentioned
    - task_assigned
