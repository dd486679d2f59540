paths:
  /public/logos/{workspaceSlug}:
    get:
      operationId: getLogo
      tags: [Public]
      summary: Download a workspace's logo
      parameters:
        - { name: workspaceSlug, in: path, required: true, schema: { type: string } }
      security: []
      responses:
        '200': { description: A PNG image }
        '404': { description: The workspace has no logo }

schemas:
  BrandColor: { type: [string, 'null'], pattern: '^#[0-9a-fA-F]{6}$' }
  LogoId:
    description: The id of a PNG, JPEG or WebP upload from `POST /attachments`.
    type: [string, 'null']
    format: uuid

enumValues:
  ErrorCode:
    - INVALID_LOGO
