paths:
  /plan:
    get:
      operationId: getPlan
      tags: [Plan]
      summary: Read the workspace's plan, and its use of the limits
      responses:
        '200': { $ref: '#/responses/WorkspacePlan' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /plan/receipts:
    post:
      operationId: submitReceipt
      tags: [Plan]
      summary: Apply a purchase or a renewal that a store signed
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/StoreReceipt' }
      responses:
        '200': { $ref: '#/responses/WorkspacePlan' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /public/app-store/notifications:
    post:
      operationId: receiveAppStoreNotification
      tags: [Plan]
      summary: Receive an App Store Server Notification, version 2
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [signedPayload]
              properties:
                signedPayload: { type: string }
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }

responses:
  WorkspacePlan:
    description: OK
    content:
      application/json:
        schema:
          type: object
          required: [data]
          properties:
            data: { $ref: '#/schemas/WorkspacePlan' }

schemas:
  PlanId: { type: string, enum: [free, team, business] }
  StoreName: { type: string, enum: [app_store, google_play] }
  StoreReceipt:
    type: object
    required: [store, signedData]
    additionalProperties: false
    properties:
      store: { $ref: '#/schemas/StoreName' }
      signedData:
        description: The App Store's signed transaction, or the JSON of Google Play's purchase.
        type: string
        maxLength: 20000
      signature: { type: string, maxLength: 2000, description: Only for Google Play. }
  PlanLimits:
    description: A null limit is unlimited. Campaign mail is counted for each calendar month.
    type: object
    required: [memberCount, storageByteCount, campaignMailCount]
    properties:
      memberCount: { type: [integer, 'null'] }
      storageByteCount: { type: integer }
      campaignMailCount: { type: [integer, 'null'] }
  WorkspacePlan:
    type: object
    required: [planId, subscription, limits, usage, isUnverified, offers, stores]
    properties:
      planId: { $ref: '#/schemas/PlanId' }
      subscription:
        description: The purchase that gives the plan.
        type: [object, 'null']
        required: [store, expiresAt, buyerMemberId]
        properties:
          store: { $ref: '#/schemas/StoreName' }
          expiresAt: { $ref: 'common.yaml#/schemas/Instant' }
          buyerMemberId: { $ref: 'common.yaml#/schemas/OptionalId' }
      limits: { $ref: '#/schemas/PlanLimits' }
      usage:
        type: object
        required: [memberCount, invitationCount, storageByteCount, campaignMailCount]
        properties:
          memberCount: { type: integer }
          invitationCount: { type: integer, description: Open invitations count as members. }
          storageByteCount: { type: integer }
          campaignMailCount: { type: integer }
      isUnverified:
        description: No member's email is verified, so the storage limit is the small one.
        type: boolean
      offers:
        description: The plans for sale. Empty on a server without PLAN_LIMITS.
        type: array
        items:
          type: object
          required: [planId, limits]
          properties:
            planId: { $ref: '#/schemas/PlanId' }
            limits: { $ref: '#/schemas/PlanLimits' }
      stores:
        description: The stores whose purchases the server can verify.
        type: array
        items: { $ref: '#/schemas/StoreName' }

enumValues:
  ErrorCode:
    - CAMPAIGN_MAIL_LIMIT_REACHED
    - MEMBER_LIMIT_REACHED
    - PURCHASE_INVALID
    - PURCHASE_IN_USE
    - STORAGE_LIMIT_REACHED
    - STORE_NOT_CONFIGURED
  NotificationKind:
    - plan_ended
