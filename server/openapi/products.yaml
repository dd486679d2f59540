paths:
  /products:
    get:
      operationId: listProducts
      tags: [Sales]
      summary: List or pull products
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/UpdatedSince'
        - $ref: 'common.yaml#/parameters/WorkingSet'
        - $ref: 'common.yaml#/parameters/Fields'
        - { name: active, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/Product' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /products/{id}:
    get:
      operationId: getProduct
      tags: [Sales]
      summary: Read a product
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
                  data: { $ref: '#/schemas/Product' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  UnitPrice:
    description: A decimal string of at least 0, with up to four decimals.
    type: string
    pattern: '^\d{1,10}(\.\d{1,4})?$'
  Percent:
    description: A decimal string from 0 to 100.
    type: string
    pattern: '^(100(\.0{1,4})?|\d{1,2}(\.\d{1,4})?)$'
  ProductFields:
    type: object
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      sku: { $ref: 'common.yaml#/schemas/OptionalShortText' }
      unitPrice: { $ref: '#/schemas/UnitPrice' }
      taxPercent: { $ref: '#/schemas/Percent' }
      active: { type: boolean }
  ProductCreate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/ProductFields' }]
    required: [name]
    unevaluatedProperties: false
  ProductUpdate:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/RecordReference' }, { $ref: '#/schemas/ProductFields' }]
    unevaluatedProperties: false
  Product:
    type: object
    allOf: [{ $ref: 'common.yaml#/schemas/SyncedRecord' }, { $ref: '#/schemas/ProductFields' }]

enumValues:
  ErrorCode:
    - DUPLICATE_SKU
