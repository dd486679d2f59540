paths:
  /search:
    get:
      operationId: searchRecords
      tags: [Sales]
      summary: Search the records that the member may read; blank text matches nothing
      parameters:
        - $ref: 'common.yaml#/parameters/SearchText'
        - name: limit
          in: query
          description: Applies to each entity.
          schema: { type: integer, minimum: 1, maximum: 100, default: 20 }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [data]
                properties:
                  data: { $ref: '#/schemas/SearchResults' }
        default: { $ref: 'common.yaml#/responses/Error' }

schemas:
  SearchResults:
    type: object
    required: [leads, contacts, companies, opportunities, tickets]
    properties:
      leads: { type: array, items: { $ref: 'leads.yaml#/schemas/Lead' } }
      contacts: { type: array, items: { $ref: 'contacts.yaml#/schemas/Contact' } }
      companies: { type: array, items: { $ref: 'companies.yaml#/schemas/Company' } }
      opportunities: { type: array, items: { $ref: 'opportunities.yaml#/schemas/Opportunity' } }
      tickets: { type: array, items: { $ref: 'tickets.yaml#/schemas/Ticket' } }
