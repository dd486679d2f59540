import { NativeModules } from 'react-native';

import { createBillingError } from '../billingError';
import { createStoreBilling } from '../storeBilling';

const TEAM_PRODUCT_ID = 'com.tercet.crm.team';
const BUSINESS_PRODUCT_ID = 'com.tercet.crm.business';

let activeProductIds;
let store;
let billing;

beforeEach(() => {
  activeProductIds = [];
  store = {
    getActiveReceipts: async () =>
      Object.fromEntries(activeProductIds.map((id) => [id, { signedData: `signed ${id}` }])),
    getPriceLabels: jest.fn(async () => ({
      [BUSINESS_PRODUCT_ID]: '79,00 €',
      [TEAM_PRODUCT_ID]: '29,00 €',
    })),
    purchase: jest.fn(async (productId) => activeProductIds.push(productId)),
    syncPurchases: jest.fn(),
  };
  NativeModules.TercetBilling = store;
  billing = createStoreBilling();
});

test('reports the free plan and the offers in tier order without a subscription', async () => {
  expect(await billing.getPlan()).toEqual({
    planId: 'free',
    offers: [
      { planId: 'team', priceLabel: '29,00 €' },
      { planId: 'business', priceLabel: '79,00 €' },
    ],
  });
});

test('reports the highest active plan', async () => {
  activeProductIds = [BUSINESS_PRODUCT_ID, TEAM_PRODUCT_ID];

  expect(await billing.getPlan()).toMatchObject({ planId: 'business' });
});

test('omits a plan that the store does not sell', async () => {
  store.getPriceLabels.mockResolvedValue({ [TEAM_PRODUCT_ID]: '$29.00' });

  const { offers } = await billing.getPlan();

  expect(offers).toEqual([{ planId: 'team', priceLabel: '$29.00' }]);
});

test('returns the purchased plan with its receipt', async () => {
  expect(await billing.purchase('team', 'workspace-id')).toEqual({
    planId: 'team',
    receipt: { store: 'app_store', signedData: `signed ${TEAM_PRODUCT_ID}` },
  });
  expect(store.purchase).toHaveBeenCalledWith(TEAM_PRODUCT_ID, 'workspace-id');
});

test('keeps the active plan when the store defers a downgrade', async () => {
  activeProductIds = [BUSINESS_PRODUCT_ID];
  store.purchase.mockResolvedValue(null);

  expect(await billing.purchase('team')).toMatchObject({ planId: 'business' });
});

test('refuses to purchase a plan that has no product', async () => {
  await expect(billing.purchase('free')).rejects.toMatchObject({ code: 'PURCHASE_REFUSED' });
});

test('does not report the free plan when the store is unreachable', async () => {
  store.getPriceLabels.mockRejectedValue(createBillingError('STORE_UNREACHABLE', 'No network'));

  await expect(billing.getPlan()).rejects.toMatchObject({ code: 'STORE_UNREACHABLE' });
});

test('restores a plan that was bought on another phone', async () => {
  store.syncPurchases.mockImplementation(async () => activeProductIds.push(TEAM_PRODUCT_ID));

  expect(await billing.restore()).toMatchObject({ planId: 'team' });
});
