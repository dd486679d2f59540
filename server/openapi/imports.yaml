paths:
  /imports:
    get:
      operationId: listImports
      tags: [Import and export]
      summary: List started imports, newest first
      description: A marketer sees only their own.
      parameters:
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/ImportSummary' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: createImport
      tags: [Import and export]
      summary: Upload a CSV, XLSX or vCard file, and get a suggested mapping and a preview
      description: >-
        Creates a draft, which is deleted after 24 hours unless it is started. Fails with
        FILE_REQUIRED, FILE_TOO_LARGE (50 MB, or an XLSX that unpacks to over 250 MB),
        TOO_MANY_ROWS (250,000), TOO_MANY_COLUMNS (1,000), ROW_TOO_LONG (a million characters),
        EMPTY_FILE, UNSUPPORTED_FILE, or UNCLOSED_QUOTE or INVALID_VCARD with the number of the row
        or card in `details[0].field`. A file of rejected rows gets the choices of their import.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/schemas/ImportUploadFields' }
      responses:
        '200': { $ref: '#/responses/Import' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /imports/{id}:
    get:
      operationId: getImport
      tags: [Import and export]
      summary: Read an import and its progress
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: '#/responses/Import' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /imports/{id}/values:
    get:
      operationId: getImportValues
      tags: [Import and export]
      summary: List a column's texts, each with the option of a field that it would get
      description: A column with more than 100 distinct texts lists none.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
        - { name: columnIndex, in: query, required: true, schema: { type: integer, minimum: 0 } }
        - { name: field, in: query, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/ImportValues' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /imports/{id}/start:
    post:
      operationId: startImport
      tags: [Import and export]
      summary: Start a draft, or resume a failed import
      description: >-
        Changes nothing in any other state. Fails with INVALID_MAPPING, REQUIRED_FIELD_NOT_MAPPED,
        DATE_ORDER_REQUIRED or DECIMAL_SEPARATOR_REQUIRED; for the last two,
        `details[0].field` is the column's name.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      requestBody:
        required: false
        content:
          application/json:
            schema: { $ref: '#/schemas/ImportOptions' }
      responses:
        '200': { $ref: '#/responses/Import' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /imports/{id}/undo:
    post:
      operationId: undoImport
      tags: [Import and export]
      summary: Delete the imported records that nobody has worked on since
      description: >-
        Also restores the fields that the import changed and nobody has changed since. Opt-outs stay.
        `state` becomes `undoing`, then `undone`. Fails with IMPORT_NOT_FINISHED for a draft or a
        running import.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: '#/responses/Import' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /imports/{id}/rows:
    get:
      operationId: listImportRows
      tags: [Import and export]
      summary: List the outcome of each processed row, in file order
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
        - $ref: 'common.yaml#/parameters/Limit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - { name: outcome, in: query, schema: { $ref: '#/schemas/ImportRowOutcome' } }
        - { name: hasIssues, in: query, schema: { type: boolean } }
        - { name: isUpdated, in: query, schema: { type: boolean } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { type: array, items: { $ref: '#/schemas/ImportRow' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /imports/{id}/rejected-rows:
    get:
      operationId: exportRejectedRows
      tags: [Import and export]
      summary: Download the rejected rows with their reasons, to correct and import again
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200': { $ref: 'exports.yaml#/responses/CsvFile' }
        default: { $ref: 'common.yaml#/responses/Error' }

parameters:
  ImportFilter:
    name: importId
    in: query
    description: The import that created the record.
    schema: { $ref: 'common.yaml#/schemas/Id' }

responses:
  Import:
    description: OK
    content:
      application/json:
        schema:
          type: object
          required: [data]
          properties:
            data: { $ref: '#/schemas/Import' }

schemas:
  ImportEntity:
    type: string
    enum: [leads, contacts, companies, opportunities, activities, suppressions, products]
  ImportFileByteCount:
    description: The size of an uploaded import file.
    type: integer
    maximum: 52428800 # 50 MB
  ImportUploadFields:
    description: The parts of an upload. ImportUpload names the required ones.
    type: object
    properties:
      file: { type: string, format: binary }
      entity: { $ref: '#/schemas/ImportEntity' }
      sheetName:
        description: By default, the visible sheet of a workbook with the most known headers.
        type: string
      hasHeader:
        description: Whether the first row below any titles names the columns. By default it is detected.
        type: string
        enum: ['true', 'false']
      encoding:
        description: >-
          The character set of a text file, which is otherwise detected. Mac and DOS files need it,
          and so can a file with only a few words outside Western European languages.
        type: string
        enum:
          [
            utf-8,
            windows-1250,
            windows-1251,
            windows-1252,
            windows-1253,
            windows-1254,
            windows-1255,
            windows-1256,
            windows-1257,
            windows-1258,
            windows-874,
            macintosh,
            cp850,
            shift_jis,
            gb18030,
            big5,
            euc-kr,
          ]
  ImportUpload:
    allOf: [{ $ref: '#/schemas/ImportUploadFields' }]
    required: [file, entity]
  ImportMapping:
    description: >-
      The `field` for each column name; null or absent skips the column. Several columns can have
      one field: tags, emails, phones, address parts and opt-outs are combined; otherwise the first
      value is used and the others go in a note. In a start request, `newCustomField.<type>` creates
      a custom field with the column's name.
    type: object
    additionalProperties: { type: [string, 'null'] }
  ImportValueMappings:
    description: >-
      The option of a field with `hasOptions` that a cell's text stands for, or null for none. Other
      texts get the suggestion of `GET /imports/{id}/values`.
    type: array
    maxItems: 2000
    items:
      type: object
      required: [field, text, value]
      additionalProperties: false
      properties:
        field: { $ref: 'common.yaml#/schemas/ShortText' }
        text: { $ref: 'common.yaml#/schemas/ShortText' }
        value: { $ref: 'common.yaml#/schemas/OptionalShortText' }
  ImportValues:
    type: object
    required: [options, values]
    properties:
      options:
        type: array
        items:
          type: object
          required: [value]
          properties:
            value: { type: string }
            label: { type: string, description: The name of a stage or a member. }
      values:
        type: array
        items:
          type: object
          required: [text, value]
          properties:
            text: { type: string }
            value: { type: [string, 'null'] }
  ImportDuplicateAction:
    description: >-
      What a row does to the record that it matches. `fill_blanks`, the default, fills blank fields
      and adds addresses and tags. `update` also replaces values. A blank cell never clears one.
    type: string
    enum: [fill_blanks, update, skip]
  ImportOptions:
    type: object
    additionalProperties: false
    properties:
      mapping: { $ref: '#/schemas/ImportMapping' }
      valueMappings: { $ref: '#/schemas/ImportValueMappings' }
      duplicateAction: { $ref: '#/schemas/ImportDuplicateAction' }
      tag:
        description: Added to each created record, if the entity has the field `tags`.
        allOf: [{ $ref: 'common.yaml#/schemas/OptionalShortText' }]
      runWorkflows: { type: boolean, description: Runs `lead_created` workflows. Off by default. }
      dateOrders:
        description: By column name; required where a date field's column has `ambiguousDate`.
        type: object
        additionalProperties: { type: string, enum: [day_first, month_first] }
      decimalSeparators:
        description: By column name; required where a number field's column has `ambiguousNumber`.
        type: object
        additionalProperties: { type: string, enum: [point, comma] }
  ImportField:
    type: object
    required: [field, type, isIdentifying]
    properties:
      field:
        description: A standard field's name, or `customFields.<id>`.
        type: string
      name: { type: string, description: A custom field's name. }
      type: { $ref: 'custom-fields.yaml#/schemas/CustomFieldType' }
      isIdentifying: { type: boolean, description: A mapping needs at least one such field. }
      hasOptions: { type: boolean, description: Its texts are mapped to options. }
  AmbiguousCell:
    description: A cell with two readings, in a column whose other cells do not decide between them.
    type: [object, 'null']
    required: [text, readings]
    properties:
      text: { type: string }
      readings:
        description: The date or number that each answer would give.
        type: object
        additionalProperties: { type: [string, number] }
  ImportColumn:
    type: object
    required: [name, samples, ambiguousDate, ambiguousNumber]
    properties:
      name: { type: string, description: Unique in the file. }
      samples: { type: array, items: { type: string }, description: Up to 3 distinct values. }
      suggestedType: { $ref: 'custom-fields.yaml#/schemas/CustomFieldType' }
      ambiguousDate: { $ref: '#/schemas/AmbiguousCell' }
      ambiguousNumber: { $ref: '#/schemas/AmbiguousCell' }
  ImportSummary:
    type: object
    required: [id, entity, fileName, state, rowCount, processedCount]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      entity: { $ref: '#/schemas/ImportEntity' }
      fileName: { type: string }
      memberId: { $ref: 'common.yaml#/schemas/Id' }
      state: { type: string, enum: [draft, running, completed, failed, undoing, undone] }
      tag: { type: [string, 'null'] }
      runWorkflows: { type: boolean }
      duplicateAction: { $ref: '#/schemas/ImportDuplicateAction' }
      rowCount: { type: integer }
      processedCount: { type: integer }
      createdCount: { type: integer }
      duplicateCount: { type: integer }
      updatedCount: { type: integer, description: Duplicates that changed their record. }
      rejectedCount: { type: integer }
      warningCount: { type: integer, description: Created rows that have issues. }
      undoneCount: { type: integer, description: Created records that the undo removed. }
      keptCount: { type: integer, description: Created records that the undo kept. }
      createdAt: { $ref: 'common.yaml#/schemas/Instant' }
      finishedAt: { $ref: 'common.yaml#/schemas/OptionalInstant' }
  Import:
    type: object
    allOf: [{ $ref: '#/schemas/ImportSummary' }]
    required: [mapping, fields, columns, preview, skippedLines]
    properties:
      mapping: { $ref: '#/schemas/ImportMapping' }
      valueMappings: { $ref: '#/schemas/ImportValueMappings' }
      canCreateCustomFields: { type: boolean }
      format: { type: string, enum: [csv, xlsx, vcard] }
      hasHeader: { type: boolean }
      fields: { type: array, items: { $ref: '#/schemas/ImportField' } }
      columns: { type: array, items: { $ref: '#/schemas/ImportColumn' } }
      preview:
        description: The first 5 rows, with a cell for each column.
        type: array
        items: { type: array, items: { type: string } }
      skippedLines:
        description: Title and footer lines, which are not imported.
        type: array
        items: { type: string }
      sheetName:
        description: The sheet that was read, when the workbook has several with data.
        type: [string, 'null']
      sheetNames:
        description: A workbook's visible sheets with data.
        type: array
        items: { type: string }
      encoding:
        description: The `encoding` that the upload named.
        type: [string, 'null']
      encodingSamples:
        description: >-
          The first cells whose letters depend on the character set; empty for a file detected as
          Unicode. If they look wrong, upload the file again with an `encoding`.
        type: array
        items: { type: string }
  ImportRowOutcome: { type: string, enum: [created, duplicate, rejected] }
  ImportIssue:
    type: object
    required: [code]
    properties:
      code:
        description: The codes from UNKNOWN_OWNER on are warnings; the others reject the row.
        type: string
        enum:
          - NAME_REQUIRED
          - TITLE_REQUIRED
          - COMPANY_NAME_REQUIRED
          - TEXT_REQUIRED
          - EMAIL_REQUIRED
          - NOT_OPTED_OUT
          - PERSON_ERASED
          - RECORD_NOT_FOUND
          - CURRENCY_MISMATCH
          - INVALID_EMAIL
          - INVALID_DATE
          - INVALID_NUMBER
          - INVALID_AMOUNT
          - INVALID_CHOICE
          - INVALID_BOOLEAN
          - TOO_MANY_TAGS
          - TOO_MANY_CELLS
          - UNKNOWN_OWNER
          - UNKNOWN_STATUS
          - UNKNOWN_STAGE
          - UNKNOWN_PIPELINE
          - PRODUCT_NAME_REQUIRED
          - INVALID_TAX_PERCENT
          - TOO_MANY_PRODUCTS
          - CLOSE_DATE_MISSING
          - CLOSE_DATE_IN_FUTURE
          - UNKNOWN_SOURCE
          - UNREADABLE_DATE
          - UNUSABLE_DOMAIN
          - NOT_UPDATED
          - CONTACT_MISSING
          - PHONE_ROUNDED
          - VALUE_SHORTENED
      column: { type: string }
      value: { type: string }
  ImportRow:
    type: object
    required: [rowNumber, outcome, label, recordId, issues]
    properties:
      rowNumber: { type: integer, description: As a spreadsheet numbers it. }
      outcome: { $ref: '#/schemas/ImportRowOutcome' }
      label: { type: string, description: The record's name or the row's first cells. }
      recordId:
        description: The created record, or the one that the row duplicates.
        allOf: [{ $ref: 'common.yaml#/schemas/OptionalId' }]
      issues: { type: array, items: { $ref: '#/schemas/ImportIssue' } }

enumValues:
  ErrorCode:
    - DATE_ORDER_REQUIRED
    - DECIMAL_SEPARATOR_REQUIRED
    - EMPTY_FILE
    - FILE_TOO_LARGE
    - IMPORT_NOT_FINISHED
    - INVALID_MAPPING
    - INVALID_VCARD
    - REQUIRED_FIELD_NOT_MAPPED
    - ROW_TOO_LONG
    - TOO_MANY_COLUMNS
    - TOO_MANY_ROWS
    - UNCLOSED_QUOTE
    - UNSUPPORTED_FILE
  TimelineEventType:
    - record_imported
  NotificationKind:
    - leads_imported
    - opportunities_imported
