paths:
  /notifications:
    get:
      operationId: listNotifications
      tags: [Sync]
      summary: List or pull notifications
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: kind, in: query, schema: { $ref: 'common.yaml#/schemas/Name' } }
        - { name: parentId, in: query, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - { name: read, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Notification' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /notifications/{id}:
    get:
      operationId: getNotification
      tags: [Sync]
      summary: Read a notification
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
                  data: { $ref: '#/schemas/Notification' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /public/open:
    get:
      operationId: showAlertLinkPage
      tags: [Public]
      summary: Pass the link of an alert email on to the app
      security: []
      responses:
        '200': { description: A page that opens the app }

schemas:
  EmailedNotificationKind:
    description: >-
      The kinds that are emailed while they stay unread: assignments, replies, mentions and failures.
    type: string
    enum:
      - campaign_failed
      - campaign_paused
      - campaigns_paused
      - companies_assigned
      - contacts_assigned
      - domain_refused
      - domain_unverified
      - email_failed
      - email_replied
      - integration_reconnect_required
      - lead_assigned
      - leads_assigned
      - mentioned
      - opportunities_assigned
      - opportunity_assigned
      - plan_ended
      - post_changed
      - post_failed
      - quote_accepted
      - quote_declined
      - records_reassigned
      - sequence_stopped
      - social_reconnect_required
      - task_assigned
      - ticket_assigned
      - ticket_rated_low
      - ticket_replied
      - ticket_unassigned
      - tickets_assigned
      - webhook_disabled
      - webhook_failing
      - workflow_alert
      - workflow_disabled
      - workflow_failed
  NotificationUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }]
    properties:
      read: { type: boolean }
    unevaluatedProperties: false
  Notification:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }]
    required: [memberId, kind, title, read]
    properties:
      memberId: { $ref: 'common.yaml#/schemas/Id' }
      kind: { $ref: '../openapi.yaml#/components/schemas/NotificationKind' }
      title: { type: string, description: The name of the record. }
      parentType: { type: [string, 'null'] }
      parentId: { $ref: 'common.yaml#/schemas/OptionalId' }
      read: { type: boolean }
