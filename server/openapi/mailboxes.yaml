paths:
  /mail-settings:
    get:
      operationId: getMailSettings
      tags: [Support]
      summary: Read the member's own signature and logging address
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/schemas/MailSettingsResponse' } }
        default: { $ref: 'common.yaml#/responses/Error' }
    patch:
      operationId: updateMailSettings
      tags: [Support]
      summary: Change the member's own signature
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/schemas/MailSettingsUpdate' } }
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/schemas/MailSettingsResponse' } }
        default: { $ref: 'common.yaml#/responses/Error' }
  /mail-settings/logging-address:
    post:
      operationId: replaceLoggingAddress
      tags: [Support]
      summary: Give the member a new logging address, and end the previous one
      responses:
        '200':
          description: OK
          content:
            application/json: { schema: { $ref: '#/schemas/MailSettingsResponse' } }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  MailSettingsUpdate:
    type: object
    required: [signature]
    additionalProperties: false
    properties:
      signature: { type: string, maxLength: 1000, pattern: '^[^\x00]*$' }
  MailSettings:
    type: object
    required: [signature, loggingAddress]
    properties:
      signature:
        { type: string, description: Follows the text of each email that the member sends. }
      loggingAddress:
        type: string
        description: >-
          A private address. Mail that the member sends with it as Bcc is logged on the lead or
          contact of each recipient.
  MailSettingsResponse:
    type: object
    required: [data]
    properties:
      data: { $ref: '#/schemas/MailSettings' }

enumValues:
  NotificationKind:
    - email_not_logged
