paths:
  /saved-views:
    get:
      operationId: listSavedViews
      tags: [Organizing]
      summary: List or pull saved views
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/SavedView' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /saved-views/{id}:
    get:
      operationId: getSavedView
      tags: [Organizing]
      summary: Read a saved view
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
                  data: { $ref: '#/schemas/SavedView' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  LeadFilters:
    description: The query parameters of `GET /leads`.
    type: object
    additionalProperties: false
    properties:
      q: { $ref: 'common.yaml#/schemas/ShortText' }
      status: { type: array, uniqueItems: true, items: { $ref: 'leads.yaml#/schemas/LeadStatus' } }
      source: { type: array, uniqueItems: true, items: { $ref: 'leads.yaml#/schemas/LeadSource' } }
      sourceRef: { $ref: 'common.yaml#/schemas/Name' }
      ownerId: { $ref: 'common.yaml#/schemas/MemberIdOrNone' }
      minScore: { $ref: 'leads.yaml#/schemas/Score' }
      tag: { $ref: 'common.yaml#/schemas/Name' }
      createdFrom: { $ref: 'common.yaml#/schemas/Instant' }
      createdBefore: { $ref: 'common.yaml#/schemas/Instant' }
      sort: { type: string, enum: [score, newest] }
  SavedViewFields:
    type: object
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      filters: { $ref: '#/schemas/LeadFilters' }
  SavedViewCreate:
    description: Rejected with LIMIT_REACHED past 50 views a member.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/SavedViewFields' }]
    required: [name, filters]
    unevaluatedProperties: false
  SavedViewUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/SavedViewFields' }]
    unevaluatedProperties: false
  SavedView:
    description: A named lead filter that only its member can read.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/SavedViewFields' }]
    required: [memberId, name, filters]
    properties:
      memberId: { $ref: 'common.yaml#/schemas/Id' }
