schemas:
  DeliveryFailureReason:
    description: >-
      The first two are hard bounces, which suppress the address. An automatic email is `cancelled`
      when what allowed it no longer held as it was due to leave, and `suppressed` after an opt-out.
      Neither can be retried.
    type: [string, 'null']
    enum:
      - unknown_recipient
      - unknown_domain
      - mailbox_full
      - message_too_large
      - message_rejected
      - unreachable
      - rejected
      - deferred
      - relay_refused
      - relay_unavailable
      - limit_reached
      - suppressed
      - address_changed
      - cancelled
      - null
  RecipientDeliveries:
    description: >-
      Null before the first attempt. The first entry is the main recipient's, whose status is the
      message's `deliveryStatus`. A queued entry with a `reason` is being retried.
    type: [array, 'null']
    items:
      type: object
      required: [address, status, reason, response]
      properties:
        address: { type: string }
        status: { type: string, enum: [queued, sent, failed] }
        reason: { $ref: '#/schemas/DeliveryFailureReason' }
        response: { type: [string, 'null'], description: The mail server's answer. }

enumValues:
  NotificationKind:
    - email_failed
