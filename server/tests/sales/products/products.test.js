import { beforeEach, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { importFile, listIssueCodes, undoImport } from '../../helpers/importFixtures.js';

const PRICE_LIST = 'Product,SKU,Price,VAT\nBolt,B-1,0.0125,19%\nRack,R-1,"1,150.00",\n';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

test('rejects a second product with the same SKU', async () => {
  await admin.createRecord('products', { name: 'Rack', sku: 'R-1' });

  const result = await admin.submitCreate('products', { name: 'Shelf', sku: 'r-1' });

  expect(result.error.code).toBe('DUPLICATE_SKU');
});

test('imports prices and tax without rounding them', async () => {
  await importFile(admin, 'products', PRICE_LIST);

  expect(await admin.getData('/products')).toMatchObject([
    { name: 'Bolt', sku: 'B-1', unitPrice: '0.0125', taxPercent: '19', active: true },
    { name: 'Rack', sku: 'R-1', unitPrice: '1150.00', taxPercent: '0', active: true },
  ]);
});

test('matches an imported row by its SKU', async () => {
  await admin.createRecord('products', { name: 'Pallet rack', sku: 'r-1' });

  expect(await importFile(admin, 'products', PRICE_LIST)).toMatchObject({
    createdCount: 1,
    duplicateCount: 1,
  });
});

test('rejects a row whose tax is not a percentage', async () => {
  const importRecord = await importFile(admin, 'products', 'Product,Price,Tax\nRack,10,Standard\n');

  expect((await listIssueCodes(admin, importRecord)).flat()).toContain('INVALID_TAX_PERCENT');
});

test('undoes an import', async () => {
  await undoImport(admin, await importFile(admin, 'products', PRICE_LIST));

  expect(await admin.getData('/products')).toEqual([]);
});
