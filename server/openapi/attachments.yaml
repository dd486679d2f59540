paths:
  /attachments:
    post:
      operationId: uploadAttachment
      tags: [Support]
      summary: Upload a file of up to 25 MB
      description: >-
        Pass the returned `id` in the `attachmentIds` of a message or an activity within 30 days.
      parameters:
        - name: id
          in: query
          description: The file's id. A repeated upload returns the stored file.
          schema: { $ref: 'common.yaml#/schemas/Id' }
      requestBody:
        content:
          multipart/form-data:
            schema:
              type: object
              properties:
                file: { type: string, format: binary }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/Attachment' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /attachments/{id}:
    get:
      operationId: downloadAttachment
      tags: [Support]
      summary: Download a file of a record that the member may read
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
      responses:
        '200':
          description: The file
          content:
            '*/*': {}
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  AttachmentIds:
    { type: array, maxItems: 20, uniqueItems: true, items: { $ref: 'common.yaml#/schemas/Id' } }
  AttachmentByteCount:
    description: The size of an uploaded file or image, and of all files of one message.
    type: integer
    maximum: 26214400 # 25 MB
  Attachment:
    type: object
    required: [id, fileName, contentType, size]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      fileName: { type: string }
      contentType: { type: string }
      size: { type: integer, description: In bytes. }

enumValues:
  ErrorCode:
    - ATTACHMENT_NOT_FOUND
