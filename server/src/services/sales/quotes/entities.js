import { Quote } from '../../../models/Quote.js';
import { getQuoteStatus } from './quoteExpiry.js';
import {
  createQuote,
  deleteQuote,
  formatQuoteNumber,
  lockQuoteParent,
  updateQuote,
} from './quotes.js';

export const quoteEntity = {
  name: 'quotes',
  schemaName: 'Quote',
  model: Quote,
  getTitle: formatQuoteNumber,
  getConflictParent: lockQuoteParent,
  references: [
    { field: 'opportunityId', entity: 'opportunities', onDelete: 'cascade' },
    { field: 'parentOwnerId', entity: 'members', onDelete: 'keep' },
    { field: 'replacesQuoteId', entity: 'quotes', onDelete: 'keep' },
    { field: 'lineItems', key: 'productId', entity: 'products', onDelete: 'keep' },
  ],
  dependent: { condition: { status: ['draft', 'sent'] } },
  untrackedFields: ['parentOwnerId', 'heading'],
  decimalFields: ['subtotalAmount', 'taxAmount', 'totalAmount'],
  optionalTextFields: ['terms'],
  permissions: {
    read: 'opportunities.read',
    readAll: 'opportunities.readAll',
    create: 'opportunities.edit',
    update: 'opportunities.edit',
    delete: 'opportunities.edit',
  },
  ownerField: 'parentOwnerId',
  addDerivedFields: ({ workspace }, quotes) =>
    quotes.map((quote) => ({ ...quote, status: getQuoteStatus(workspace, quote) })),
  operations: { create: createQuote, update: updateQuote, delete: deleteQuote },
};
