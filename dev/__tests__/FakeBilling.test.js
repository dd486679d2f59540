import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../FakeBilling';

const WORKSPACE_ID = randomUUID();

test('restores a purchased plan', async () => {
  const billing = createFakeBilling();

  await billing.purchase('team', WORKSPACE_ID);

  expect(await billing.restore()).toMatchObject({ planId: 'team' });
});

test.each([
  ['cancelled', 'PURCHASE_CANCELLED'],
  ['pending', 'PURCHASE_PENDING'],
  ['refused', 'PURCHASE_REFUSED'],
  ['unreachable', 'STORE_UNREACHABLE'],
])('rejects a purchase with outcome %s as %s', async (outcome, expectedCode) => {
  const billing = createFakeBilling();
  billing.setOutcome(outcome);

  await expect(billing.purchase('team', WORKSPACE_ID)).rejects.toMatchObject({
    code: expectedCode,
  });
});

test.each(['getPlan', 'restore'])('rejects %s while the store is unreachable', async (method) => {
  const billing = createFakeBilling();
  billing.setOutcome('unreachable');

  await expect(billing[method]()).rejects.toMatchObject({ code: 'STORE_UNREACHABLE' });
});

test('refuses a purchase that names no workspace', async () => {
  await expect(createFakeBilling().purchase('team')).rejects.toMatchObject({
    code: 'PURCHASE_REFUSED',
  });
});
