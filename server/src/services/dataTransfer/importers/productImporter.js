import Big from 'big.js';
import { Product } from '../../../models/Product.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { toComparableText } from '../../core/records/normalization.js';
import { findRecords } from '../../core/records/recordStore.js';
import { MAX_PRODUCT_COUNT } from '../../sales/products/products.js';
import { addError } from '../importRows/entryIssues.js';
import { isMissingValue } from '../importRows/rowEntries.js';
import { CURRENCY_FIELD, readAmount } from './amountFields.js';
import { splitWords } from './headerAliases.js';

const UNIT_PRICE_DIGIT_COUNT = 4;

function readUnitPrice(entry, currency) {
  const amount = readAmount(entry, 'unitPrice', currency);
  if (amount === undefined) {
    return undefined;
  }
  const price = Big(entry.values.unitPrice || 0).round(UNIT_PRICE_DIGIT_COUNT);
  return price.eq(amount) ? amount : price.toFixed();
}

/** A rate is at most 100, so its comma can only be a decimal separator. */
function readTaxPercent(entry) {
  const { taxPercent: text = '' } = entry.values;
  if (isMissingValue(text)) {
    return undefined;
  }
  const percent = text.replace(/\s*%$/, '').replace(',', '.');
  if (!matchesSchema('Percent', percent)) {
    addError(entry, 'INVALID_TAX_PERCENT', 'taxPercent');
  }
  return percent;
}

function readValues(entry, { workspace }) {
  const { name, sku } = entry.values;
  if (!name) {
    addError(entry, 'PRODUCT_NAME_REQUIRED');
  }
  return {
    name,
    sku,
    unitPrice: readUnitPrice(entry, workspace.currency),
    taxPercent: readTaxPercent(entry),
  };
}

/** A product matches by SKU, or else by name unless the two have different SKUs. */
async function linkDrafts(context, drafts) {
  const toCandidate = ({ id, name, sku }) => ({
    id,
    name: toComparableText(name),
    sku: toComparableText(sku),
  });
  const candidates = (await findRecords(context, Product)).map(toCandidate);

  for (const draft of drafts) {
    const product = toCandidate({ ...draft.values, id: draft.id });
    draft.matchingProduct =
      candidates.find(({ sku }) => sku && sku === product.sku) ??
      candidates.find(({ name, sku }) => name === product.name && !(sku && product.sku));

    if (draft.matchingProduct) {
      continue;
    }
    if (candidates.length < MAX_PRODUCT_COUNT) {
      candidates.push(product);
    } else {
      addError(draft.entry, 'TOO_MANY_PRODUCTS');
    }
  }
}

function matchUniqueValues(_context, drafts) {
  for (const draft of drafts) {
    draft.duplicateId = draft.matchingProduct?.id;
  }
}

/** @type {import('./importers.js').Importer} */
export const productImporter = {
  entityName: 'products',
  permission: 'products.edit',
  fields: {
    name: {
      aliases: splitWords('name product productname item itemname service title'),
      isIdentifying: true,
    },
    sku: { aliases: splitWords('sku code productcode itemcode itemnumber partnumber') },
    unitPrice: { aliases: splitWords('price unitprice listprice salesprice rate'), type: 'number' },
    currency: CURRENCY_FIELD,
    taxPercent: { aliases: splitWords('tax taxpercent taxrate vat vatrate gst') },
  },
  updatableFields: ['name', 'sku', 'unitPrice', 'taxPercent'],
  readValues,
  buildDefaults: () => ({ sku: null, unitPrice: '0.00', taxPercent: '0' }),
  linkDrafts,
  matchUniqueValues,
};
