paths:
  /public/confirmations/{token}:
    get:
      operationId: showConfirmationPage
      tags: [Public]
      summary: Show the page that confirms consent, changing nothing
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      responses:
        '200': { description: An HTML page }
        '404': { description: The link is not valid or has expired }
    post:
      operationId: confirmConsent
      tags: [Public]
      summary: Confirm the consent that a form recorded
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      responses:
        '200': { description: An HTML page }
        '404': { description: The link is not valid or has expired }

schemas:
  ConsentText:
    description: The wording of the checkbox named `consent`. Null leaves the box out.
    type: [string, 'null']
    maxLength: 500
    pattern: '^[^\x00]*$'
  PrivacyUrl:
    type: [string, 'null']
    maxLength: 500
    pattern: '^(https?://[^\s\x00/.]+\.[^\s\x00]+)?$'
  FormConsentFields:
    description: They apply to a landing page and to a web form.
    type: object
    properties:
      consentText: { $ref: '#/schemas/ConsentText' }
      privacyUrl: { $ref: '#/schemas/PrivacyUrl' }
      confirmsConsent:
        description: A ticked box counts only once the visitor confirms it from an email.
        type: boolean
  Consent:
    description: >-
      The answer to a form's consent box, or null for someone who was never asked. Campaigns and
      sequences do not email `pending` and `declined`.
    type: [object, 'null']
    required: [status, wording, sourceName, answeredAt]
    properties:
      status: { type: string, enum: [granted, pending, declined] }
      wording: { type: string }
      privacyUrl: { type: [string, 'null'] }
      sourceName: { type: string }
      answeredAt: { $ref: 'common.yaml#/schemas/Instant' }
      confirmedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }

enumValues:
  NotificationKind:
    - form_mail_limited
  TimelineEventType:
    - consent_confirmed
    - consent_granted
    - consent_requested
