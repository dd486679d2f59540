paths:
  /images:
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
  UploadedImageUrl:
    description: A `url` from `POST /images`. Any other is refused with IMAGE_NOT_FOUND.
    type: [string, 'null']
    maxLength: 2000
    pattern: '^https?://[^\s\x00]+$'

enumValues:
  ErrorCode:
    - IMAGE_NOT_FOUND
    - INVALID_IMAGE
