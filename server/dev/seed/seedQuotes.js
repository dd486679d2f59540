import { addDays } from 'date-fns/addDays';
import { pick } from 'es-toolkit';
import { Opportunity } from '../../src/models/Opportunity.js';
import { findRecord } from '../../src/services/core/records/recordStore.js';
import { getWorkspaceDate } from '../../src/services/core/workspaces/workspaceTime.js';
import { createProduct } from '../../src/services/sales/products/products.js';
import { createQuote } from '../../src/services/sales/quotes/quotes.js';

const PRODUCTS = [
  { name: 'Heavy pallet rack', sku: 'RK-400', unitPrice: '1150.00' },
  { name: 'Safety mesh panel', sku: 'MP-120', unitPrice: '85.00' },
  { name: 'Installation, per day', sku: 'SV-INS', unitPrice: '1200.00' },
  { name: 'Stackable delivery crate', sku: 'CR-060', unitPrice: '18.50' },
  { name: 'Steel workbench', sku: 'WB-180', unitPrice: '642.00' },
  { name: 'Timber shelf unit', sku: 'SH-090', unitPrice: '210.00', active: false },
];

const LINES = [{ quantity: '24', discountPercent: '10' }, { quantity: '48' }, { quantity: '3.5' }];

export async function seedQuotes({ context: systemContext, findMember, runAs }) {
  const products = [];
  for (const product of PRODUCTS) {
    products.push(
      await runAs(null, 900, (context) =>
        createProduct(context, { taxPercent: '5.5', ...product }),
      ),
    );
  }

  const opportunity = await findRecord(
    systemContext,
    Opportunity,
    { title: 'Warehouse fit-out' },
    { order: [['amount', 'DESC']] },
  );
  await runAs(findMember(opportunity.ownerId), 2, (context) =>
    createQuote(context, {
      opportunityId: opportunity.id,
      validUntil: getWorkspaceDate(context.workspace, addDays(new Date(), 30)),
      terms: 'Half on order, half on delivery.',
      lineItems: LINES.map((line, index) => ({
        ...pick(products[index], ['name', 'unitPrice', 'taxPercent']),
        productId: products[index].id,
        ...line,
      })),
    }),
  );
}
