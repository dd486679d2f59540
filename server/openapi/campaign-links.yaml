paths:
  /public/opens/{token}:
    get:
      operationId: trackOpen
      tags: [Public]
      summary: Record that a message was opened
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      responses:
        '200': { description: A transparent GIF }
        '404': { description: The signature is not valid }
  /public/clicks/{token}:
    get:
      operationId: trackClick
      tags: [Public]
      summary: Record a click and follow the link
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      responses:
        '302': { description: To the address in the signed token }
        '404': { description: The signature is not valid }
  /public/unsubscribe/{token}:
    get:
      operationId: showUnsubscribePage
      tags: [Public]
      summary: Show the confirmation page, changing nothing
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      responses:
        '200': { description: An HTML page }
        '404': { description: The signature is not valid }
    post:
      operationId: unsubscribeEmail
      tags: [Public]
      summary: Unsubscribe, from the page or by RFC 8058 one-click
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      responses:
        '200': { description: An HTML page }
        '404': { description: The signature is not valid }
