paths:
  /images:
    get:
      operationId: listImages
      tags: [Marketing]
      summary: List the uploaded images with their uses, newest first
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
                  data: { type: array, items: { $ref: '#/schemas/StoredImage' } }
                  meta: { $ref: 'common.yaml#/schemas/ListMeta' }
        default: { $ref: 'common.yaml#/responses/Error' }
    post:
      operationId: uploadImage
      tags: [Marketing]
      summary: Upload an image for an email, a page or a post
      description: >-
        Takes a JPEG, PNG, WebP or GIF of up to 25 MB, and refuses any other file with
        INVALID_IMAGE. Anyone who has the returned `url` can load the image. It is deleted after
        90 days unless a saved record has held that `url`.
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
                  data: { $ref: '#/schemas/UploadedImage' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /images/{id}:
    delete:
      operationId: deleteImage
      tags: [Marketing]
      summary: Delete an image, which frees its storage
      description: Refused with IMAGE_IN_USE while one of its `uses` has `isSent` false.
      parameters:
        - $ref: 'common.yaml#/parameters/RecordId'
        - name: breaksSentMail
          in: query
          description: Without it, an image with `isMailed` is refused with IMAGE_IN_SENT_MAIL.
          schema: { type: boolean }
      responses:
        '200': { $ref: 'common.yaml#/responses/Empty' }
        default: { $ref: 'common.yaml#/responses/Error' }
  /public/images/{fileName}:
    get:
      operationId: getImage
      tags: [Public]
      summary: Download an uploaded image
      parameters:
        - { name: fileName, in: path, required: true, schema: { type: string } }
      security: []
      responses:
        '200': { description: 'A JPEG, PNG or GIF image' }
        '404': { description: No image has this name }

schemas:
  UploadedImage:
    type: object
    required: [url, width, height]
    properties:
      url: { type: string }
      width: { type: integer }
      height: { type: integer }
  ImageUse:
    description: A record that shows the image.
    type: object
    required: [entity, id, title, isSent]
    properties:
      entity: { type: string, enum: [campaigns, landing-pages, social-posts, templates, sequences] }
      id: { $ref: 'common.yaml#/schemas/Id' }
      title: { type: string }
      isSent: { type: boolean, description: A campaign or post that can no longer be edited. }
  StoredImage:
    type: object
    required: [id, url, width, height, size, isMailed, uses, createdAt]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      url: { type: string }
      width: { type: integer }
      height: { type: integer }
      size: { type: integer, description: In bytes. }
      isMailed: { type: boolean, description: Mail that was sent can still load it. }
      uses: { type: array, items: { $ref: '#/schemas/ImageUse' } }
      createdAt: { $ref: 'common.yaml#/schemas/Instant' }
  UploadedImageUrl:
    description: A `url` from `POST /images`. Any other is refused with IMAGE_NOT_FOUND.
    type: [string, 'null']
    maxLength: 2000
    pattern: '^https?://[^\s\x00]+$'

enumValues:
  ErrorCode:
    - IMAGE_IN_SENT_MAIL
    - IMAGE_IN_USE
    - IMAGE_NOT_FOUND
    - INVALID_IMAGE
