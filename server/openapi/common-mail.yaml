schemas:
  DeliveryStatus:
    description: Null unless the message is outgoing.
    type: [string, 'null']
    enum: [queued, sent, failed, null]
  MailDetails:
    description: Null unless the record is an email.
    type: [object, 'null']
    required: [subject, name, address, cc, isAutomated]
    properties:
      subject: { type: string }
      name:
        { type: string, description: The sender of received mail or the recipient of sent mail. }
      address: { type: [string, 'null'], description: That person's address. }
      cc: { type: array, items: { type: string } }
      quotedText: { type: string, description: The quoted history that follows `body`. }
      isAutomated: { type: boolean, description: No person wrote the message. }
      templateKind: { $ref: 'templates.yaml#/schemas/TemplateKind' }

enumValues:
  ErrorCode:
    - MAIL_LIMIT_REACHED
    - MAIL_RELAY_FAILED
    - SUBJECT_REQUIRED
