import { ConflictError } from '../../../errors.js';
import { Product } from '../../../models/Product.js';
import { normalizeRecordValues } from '../../core/records/normalization.js';
import {
  assertBelowRecordLimit,
  deleteRecords,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';

/** The size of a working set, so that a phone has every product offline. */
export const MAX_PRODUCT_COUNT = 5000;

async function assertSkuUnused(context, productId, sku) {
  if (!sku) {
    return;
  }
  const [product] = await queryRows(
    context,
    'SELECT id FROM products WHERE workspace_id = $workspaceId AND lower(sku) = lower($sku)',
    { sku },
  );
  if (product && product.id !== productId) {
    const message = `A product with sku "${sku}" already exists`;
    throw new ConflictError('DUPLICATE_SKU', message, [{ field: 'sku', message }]);
  }
}

export async function createProduct(context, input) {
  const values = normalizeRecordValues(Product, input);
  await assertBelowRecordLimit(context, Product, MAX_PRODUCT_COUNT);
  await assertSkuUnused(context, values.id, values.sku);
  return insertRecord(context, Product, values);
}

export async function updateProduct(context, product, input) {
  const changes = normalizeRecordValues(Product, input);
  await assertSkuUnused(context, product.id, changes.sku);
  return saveRecordChanges(context, Product, product, changes);
}

/** A quote's line has its own name, price and tax, so it outlives its product. */
export async function deleteProduct(context, product) {
  await deleteRecords(context, Product, { id: product.id });
}
