import { addDays } from 'date-fns/addDays';
import { pick } from 'es-toolkit';
import { Contact } from '../../src/models/Contact.js';
import { Opportunity } from '../../src/models/Opportunity.js';
import { Quote } from '../../src/models/Quote.js';
import { findRecord, saveRecordChanges } from '../../src/services/core/records/recordStore.js';
import { getWorkspaceDate } from '../../src/services/core/workspaces/workspaceTime.js';
import { createProduct } from '../../src/services/sales/products/products.js';
import { answerQuote } from '../../src/services/sales/quotes/quoteAnswers.js';
import { loadQuoteHeading } from '../../src/services/sales/quotes/quoteDocument.js';
import { generateQuoteLink } from '../../src/services/sales/quotes/quoteLinks.js';
import { createQuote } from '../../src/services/sales/quotes/quotes.js';
import { buildPastContext } from './demoWorkspace.js';

const PRODUCTS = [
  { name: 'Heavy pallet rack', sku: 'RK-400', unitPrice: '1150.00' },
  { name: 'Safety mesh panel', sku: 'MP-120', unitPrice: '85.00' },
  { name: 'Installation, per day', sku: 'SV-INS', unitPrice: '1200.00' },
  { name: 'Stackable delivery crate', sku: 'CR-060', unitPrice: '18.50' },
  { name: 'Steel workbench', sku: 'WB-180', unitPrice: '642.00' },
  { name: 'Timber shelf unit', sku: 'SH-090', unitPrice: '210.00', active: false },
];

// Each quote's subtotal is the amount of its opportunity.
const QUOTES = [
  {
    title: 'Assembly line workbenches',
    ageInHours: 120,
    status: 'accepted',
    lines: [
      { sku: 'WB-180', quantity: '50' },
      { sku: 'SV-INS', quantity: '1' },
    ],
  },
  {
    title: 'Hangar storage racks',
    ageInHours: 48,
    status: 'sent',
    lines: [
      { sku: 'RK-400', quantity: '20' },
      { sku: 'SV-INS', quantity: '2' },
    ],
  },
  {
    title: 'Warehouse fit-out',
    ageInHours: 2,
    status: 'draft',
    lines: [
      { sku: 'RK-400', quantity: '32', discountPercent: '10' },
      { sku: 'MP-120', quantity: '48' },
      { sku: 'SV-INS', quantity: '4' },
    ],
  },
];

const ANSWER_AGE_HOURS = 20;

function buildLineItem({ sku, ...line }, products) {
  const product = products.find((candidate) => candidate.sku === sku);
  return { ...pick(product, ['name', 'unitPrice', 'taxPercent']), productId: product.id, ...line };
}

/** Unlike sendQuote, it renders no PDF and sends no mail. */
async function recordSentQuote(context, draft) {
  return saveRecordChanges(context, Quote, draft, {
    status: 'sent',
    sentAt: context.editedAt,
    heading: await loadQuoteHeading(context, draft),
    tokenHash: generateQuoteLink().tokenHash,
  });
}

async function seedQuote(demo, { title, ageInHours, status, lines }, products) {
  const opportunity = await findRecord(demo.context, Opportunity, { title });
  const quote = await demo.runAs(
    demo.findMember(opportunity.ownerId),
    ageInHours,
    async (context) => {
      const draft = await createQuote(context, {
        opportunityId: opportunity.id,
        validUntil: getWorkspaceDate(context.workspace, addDays(context.editedAt, 30)),
        terms: 'Half on order, half on delivery.',
        lineItems: lines.map((line) => buildLineItem(line, products)),
      });
      return status === 'draft' ? draft : recordSentQuote(context, draft);
    },
  );

  if (status === 'accepted') {
    const { name } = await findRecord(demo.context, Contact, { id: opportunity.contactId });
    const answerContext = buildPastContext(demo.context, null, ANSWER_AGE_HOURS);
    await answerQuote(answerContext, quote, { decision: 'accept', name });
  }
}

export async function seedQuotes(demo) {
  const products = [];
  for (const product of PRODUCTS) {
    products.push(
      await demo.runAs(null, 900, (context) =>
        createProduct(context, { taxPercent: '5.5', ...product }),
      ),
    );
  }
  for (const quote of QUOTES) {
    await seedQuote(demo, quote, products);
  }
}
