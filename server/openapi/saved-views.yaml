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
        - $ref: 'common.yaml#/parameters/Fields'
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
  SavedViewFields:
    type: object
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      filters: { $ref: 'lists.yaml#/schemas/ListFilters' }
      shared: { type: boolean, description: Every member who can read the entity gets the view. }
  SavedViewCreate:
    description: Rejected with LIMIT_REACHED past 50 views of one entity for a member.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/SavedViewFields' }]
    required: [name, filters]
    properties:
      entity: { $ref: 'lists.yaml#/schemas/ListEntity' }
    unevaluatedProperties: false
  SavedViewUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/SavedViewFields' }]
    unevaluatedProperties: false
  SavedView:
    description: Named filters for `entity`, by default leads. Its member or an admin can change it.
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/SavedViewFields' }]
    required: [memberId, entity, name, filters, shared]
    properties:
      entity: { $ref: 'lists.yaml#/schemas/ListEntity' }
      memberId: { $ref: 'common.yaml#/schemas/Id' }
