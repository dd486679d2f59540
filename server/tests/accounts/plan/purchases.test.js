import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { StorePurchase } from '../../../src/models/StorePurchase.js';
import { refreshPlayPurchases } from '../../../src/services/accounts/plan/purchases.js';
import { endExpiredPlans } from '../../../src/services/accounts/plan/workspacePlan.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import { overrideSettings } from '../../helpers/settingsOverrides.js';
import {
  BUSINESS_PRODUCT_ID,
  createAppStoreSigner,
  startGooglePlayMock,
} from '../../helpers/storeFixtures.js';
import { dependencies } from '../../helpers/testServer.js';

let appStore;
let googlePlay;
let admin;

beforeAll(async () => {
  appStore = createAppStoreSigner();
  googlePlay = await startGooglePlayMock();
  dependencies.stores = { app_store: appStore.store, google_play: googlePlay.store };
});

afterAll(() => {
  dependencies.stores = {};
});

beforeEach(async () => {
  overrideSettings({ planLimits: { free: { members: 2 }, team: { members: 10 }, business: {} } });
  admin = await createAdminClient();
});

function getTimeInDays(dayCount) {
  return addDays(new Date(), dayCount).getTime();
}

function postReceipt({ http }, receipt) {
  return http.post('/plan/receipts').send(receipt);
}

function postTransaction(client, values) {
  return postReceipt(client, { store: 'app_store', signedData: appStore.signTransaction(values) });
}

function postNotification(signedPayload) {
  return createHttpClient().post('/public/app-store/notifications').send({ signedPayload });
}

function notifyOfTransaction(values) {
  const data = { signedTransactionInfo: appStore.signTransaction(values) };
  return readData(postNotification(appStore.signPayload({ data })));
}

async function getPlanId(client) {
  return (await client.getData('/plan')).planId;
}

function updateStoredPurchases(values) {
  return StorePurchase.update(values, { where: { workspaceId: admin.workspace.id } });
}

test('a second admin sees the purchased plan, its limits and its buyer', async () => {
  const secondAdmin = await addMemberClient(admin, 'admin');

  await readData(postTransaction(admin));

  expect(await secondAdmin.getData('/plan')).toMatchObject({
    planId: 'team',
    limits: { memberCount: 10 },
    subscription: { store: 'app_store', buyerMemberId: admin.member.id },
  });
});

test('the higher of two active purchases applies', async () => {
  await readData(postTransaction(admin, { productId: BUSINESS_PRODUCT_ID }));

  await readData(postTransaction(admin));

  expect(await getPlanId(admin)).toBe('business');
});

describe('one purchase', () => {
  let otherAdmin;
  let values;

  beforeEach(async () => {
    otherAdmin = await createAdminClient();
    values = { originalTransactionId: randomUUID() };
  });

  test('serves one of two workspaces that submit it together', async () => {
    const responses = await Promise.all(
      [admin, otherAdmin].map((client) => postTransaction(client, values)),
    );

    const outcomes = responses.map(({ body }) => body.error?.code ?? body.data.planId);
    expect(outcomes.sort()).toEqual(['PURCHASE_IN_USE', 'team']);
  });

  test('serves the workspace that it was bought for, wherever it is submitted', async () => {
    await postTransaction(otherAdmin, { appAccountToken: admin.workspace.id });

    expect([await getPlanId(admin), await getPlanId(otherAdmin)]).toEqual(['team', 'free']);
  });

  test('moves when it is bought again for another workspace', async () => {
    await readData(postTransaction(admin, { ...values, appAccountToken: admin.workspace.id }));

    await postTransaction(otherAdmin, { ...values, appAccountToken: otherAdmin.workspace.id });

    expect([await getPlanId(admin), await getPlanId(otherAdmin)]).toEqual(['free', 'team']);
  });

  test('can serve another workspace after its own is deleted', async () => {
    const { id } = admin.workspace;
    await readData(postTransaction(admin, { ...values, appAccountToken: id }));
    await readData(admin.http.post(`/workspaces/${id}/delete`).send({ name: 'Acme' }));

    await postTransaction(otherAdmin, { ...values, appAccountToken: id });

    expect(await getPlanId(otherAdmin)).toBe('team');
  });
});

describe('expiry', () => {
  test.each([
    [-2, 'team'],
    [-4, 'free'],
  ])('a purchase that expires in %s days gives the plan %s', async (dayCount, expectedPlanId) => {
    await readData(postTransaction(admin, { expiresDate: getTimeInDays(dayCount) }));

    expect(await getPlanId(admin)).toBe(expectedPlanId);
  });

  test('ends the plan and tells the admins', async () => {
    await readData(postTransaction(admin));
    await updateStoredPurchases({ activeUntil: new Date(0) });

    await endExpiredPlans();

    expect(await getPlanId(admin)).toBe('free');
    expect(await admin.getData('/notifications')).toMatchObject([{ kind: 'plan_ended' }]);
  });
});

describe('the App Store', () => {
  function replacePayload(jws, otherJws) {
    return jws.split('.').with(1, otherJws.split('.')[1]).join('.');
  }

  test.each([
    ['text that is no JWS', () => 'receipt'],
    ['another root', () => createAppStoreSigner().signTransaction()],
    ['another app', () => appStore.signTransaction({ bundleId: 'com.example.other' })],
    ['a family copy', () => appStore.signTransaction({ inAppOwnershipType: 'FAMILY_SHARED' })],
    ['an expired certificate', () => appStore.signTransaction({ signedDate: getTimeInDays(3) })],
    [
      'a changed payload',
      () => replacePayload(appStore.signTransaction(), appStore.signTransaction()),
    ],
    ['an unknown product', () => appStore.signTransaction({ productId: 'com.tercet.crm.other' })],
  ])('refuses %s', async (_description, buildSignedData) => {
    const { body } = await postReceipt(admin, {
      store: 'app_store',
      signedData: buildSignedData(),
    });

    expect(body.error.code).toBe('PURCHASE_INVALID');
  });

  test("refuses a developer's certificate from the trusted root", () => {
    const { store, signTransaction } = createAppStoreSigner({ leafExtensionId: '1.2.3.4' });

    expect(() => store.verifyReceipt({ signedData: signTransaction() })).toThrow('x5c is not');
  });

  test("renews a plan by a notification, without the buyer's phone", async () => {
    const values = { originalTransactionId: randomUUID() };
    await readData(postTransaction(admin, { ...values, expiresDate: getTimeInDays(-10) }));

    await notifyOfTransaction(values);

    expect(await getPlanId(admin)).toBe('team');
  });

  test('ends a refunded plan, which its earlier receipt does not restore', async () => {
    const values = { originalTransactionId: randomUUID(), purchaseDate: getTimeInDays(-1) };
    const receipt = { store: 'app_store', signedData: appStore.signTransaction(values) };
    await readData(postReceipt(admin, receipt));

    await notifyOfTransaction({ ...values, revocationDate: Date.now() });
    await readData(postReceipt(admin, receipt));

    expect(await getPlanId(admin)).toBe('free');
  });

  test('acknowledges a notification without a transaction', async () => {
    const response = await postNotification(appStore.signPayload({ notificationType: 'TEST' }));

    expect(response.status).toBe(200);
  });

  test('refuses a notification without a signature', async () => {
    expect((await postNotification(undefined)).status).toBe(400);
  });
});

describe('Google Play', () => {
  async function refreshPurchases() {
    await updateStoredPurchases({ reportedAt: new Date(0) });
    await refreshPlayPurchases(dependencies);
  }

  test.each([
    ['ACTIVE', 'team'],
    ['CANCELED', 'team'],
    ['IN_GRACE_PERIOD', 'team'],
    ['PENDING', 'free'],
    ['ON_HOLD', 'free'],
    ['EXPIRED', 'free'],
  ])('gives a signed purchase in state %s the plan %s', async (state, expectedPlanId) => {
    const { receipt } = googlePlay.createSubscription({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    expect(await readData(postReceipt(admin, receipt))).toHaveProperty('planId', expectedPlanId);
  });

  test('refuses changed purchase data', async () => {
    const { receipt } = googlePlay.createSubscription();
    const signedData = receipt.signedData.replace('team', 'business');

    const { body } = await postReceipt(admin, { ...receipt, signedData });

    expect(body.error.code).toBe('PURCHASE_INVALID');
  });

  test('ends the purchase that a downgrade replaces', async () => {
    const { receipt, purchaseToken } = googlePlay.createSubscription({
      productId: BUSINESS_PRODUCT_ID,
    });
    await readData(postReceipt(admin, receipt));

    await postReceipt(
      admin,
      googlePlay.createSubscription({ linkedPurchaseToken: purchaseToken }).receipt,
    );

    expect(await getPlanId(admin)).toBe('team');
  });

  test("renews a plan without the buyer's phone", async () => {
    const { receipt, subscription } = googlePlay.createSubscription();
    await readData(postReceipt(admin, receipt));
    const expiresAt = '2099-01-01T00:00:00.000Z';
    subscription.lineItems[0].expiryTime = expiresAt;

    await refreshPurchases();

    expect(await admin.getData('/plan')).toMatchObject({ subscription: { expiresAt } });
  });

  test('keeps the last known plan while it is unreachable', async () => {
    const { receipt, purchaseToken } = googlePlay.createSubscription();
    await readData(postReceipt(admin, receipt));
    googlePlay.subscriptionsByToken.delete(purchaseToken);

    await refreshPurchases();

    expect(await getPlanId(admin)).toBe('team');
  });
});
