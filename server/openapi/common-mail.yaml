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
        { type: string, description: The author of received mail or the recipient of sent mail. }
      address: { type: [string, 'null'], description: That person's address. }
      otherTo: { type: array, items: { type: string }, description: Further To addresses. }
      cc: { type: array, items: { type: string } }
      participants:
        description: Who gets a reply after this message, besides the record's own address.
        type: array
        items: { type: string }
      via:
        description: The From address, when a group, form mailer or member passed the message on.
        type: string
      replyTo: { type: [string, 'null'], description: Set when answers do not go to `address`. }
      authentication:
        description: >-
          It is `failed` when the From domain's DMARC policy refuses the message, and `unconfirmed`
          when only its SPF record does.
        type: string
        enum: [passed, failed, unconfirmed, unknown]
      kind:
        description: Only received mail of kind `personal` gets an automatic answer.
        type: string
        enum: [personal, uncertain, auto_reply, bulk, notification]
      isIncomplete: { type: boolean, description: Only the attached original is whole. }
      isLogged: { type: boolean, description: The member sent it from their own mail app. }
      quotedText: { type: string, description: The quoted history that follows `body`. }
      isAutomated: { type: boolean, description: No person wrote the message. }
      sequenceName: { type: string, description: The sequence that sent the message. }
      templateKind: { $ref: 'templates.yaml#/schemas/TemplateKind' }

enumValues:
  ErrorCode:
    - MAIL_LIMIT_REACHED
    - MAIL_RELAY_FAILED
    - SUBJECT_REQUIRED
