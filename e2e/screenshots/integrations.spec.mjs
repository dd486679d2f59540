import { randomUUID } from 'node:crypto';
import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import {
  fillField,
  getButton,
  getText,
  openSetting,
  pressButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';
import { overrideData } from '../support/screenStates.mjs';
import { answerConsentPage, returnToApp, waitForFirstSync } from '../support/vendors.mjs';

test('connecting and managing a sales tool', async ({ page, context }) => {
  const admin = await createAdminClient();
  await signIn(page, admin);
  await openSetting(page, 'Integrations');
  await expect(getButton(page, 'Connect HubSpot')).toBeVisible();
  await captureScreen(page, 'integrations/list-unconnected');

  await pressButton(page, 'Connect HubSpot');
  await page.getByRole('radio', { name: 'API token' }).click();
  await fillField(page, 'API token', 'pat-na1-mistyped');
  await pressButton(page, 'Connect');
  await expect(getText(page, /^This token was not accepted/)).toBeVisible();
  await captureScreen(page, 'integrations/connect');
  await page.getByRole('radio', { name: 'HubSpot sign-in' }).click();
  const deniedPage = await answerConsentPage(page, 'Continue to HubSpot', 'Deny');
  await expect(deniedPage.getByText('HubSpot was not connected')).toBeVisible();
  await captureScreen(deniedPage, 'integrations/callback-denied');
  await returnToApp(page, deniedPage);

  await pressButton(page, 'Connect Salesforce');
  const callbackPage = await answerConsentPage(page, 'Continue to Salesforce', 'Allow');
  await expect(callbackPage.getByText('Salesforce is connected')).toBeVisible();
  await captureScreen(callbackPage, 'integrations/callback');
  await returnToApp(page, callbackPage);
  await waitForFirstSync(page);
  await captureScreen(page, 'integrations/list');

  await pressButton(page, 'Manage: Salesforce');
  await captureScreen(page, 'integrations/detail');
  await pressButton(page, /^Stage mapping/);
  await captureScreen(page, 'integrations/stage-mapping');
  await pressButton(page, 'Back');
  await pressButton(page, /^Skipped records/);
  await expect(getText(page, 'Toronto showroom')).toBeVisible();
  await captureScreen(page, 'integrations/skipped-records');
  await pressButton(page, 'Back');

  const [opportunity] = await admin.getData('/opportunities', { status: 'open' });
  await admin.updateRecord('opportunities', opportunity, { amount: '61500', status: 'won' });
  await admin.createRecord('leads', { lastName: 'Okafor' });
  await page.getByRole('switch', { name: 'Send changes to Salesforce' }).click();
  await expect(getText(page, opportunity.title)).toBeVisible();
  await captureScreen(page, 'integrations/write-back-preview');
  await pressButton(page, 'Back');

  await context.setOffline(true);
  await expect(getButton(page, 'Sync now: Salesforce')).toBeDisabled();
  await captureScreen(page, 'integrations/detail-offline');
});

const VALUES_BY_STATE = {
  revoked: { status: 'error', lastErrorCode: 'ACCESS_REVOKED' },
  syncing: {
    syncState: 'running',
    progress: { step: 'deals', stepIndex: 2, stepCount: 3, processedCount: 1500 },
  },
};

/** Tests share one vendor account, so its states are written into the server's responses. */
function overrideIntegrations(page, values) {
  return overrideData(page, /^\/integrations$/, (integrations) =>
    integrations.map((integration) => ({ ...integration, ...values })),
  );
}

function buildNotification(values) {
  const createdAt = new Date().toISOString();
  return { id: randomUUID(), createdAt, updatedAt: createdAt, read: false, ...values };
}

test('reconnecting from a notification', async ({ page }) => {
  const admin = await createDemoClient('admin');
  const [{ id: parentId }] = await admin.getData('/integrations');
  const notifications = [
    {
      kind: 'integration_reconnect_required',
      title: 'HubSpot',
      parentType: 'integration',
      parentId,
    },
    { kind: 'social_reconnect_required', title: 'Facebook: Harborlight Supply' },
  ].map(buildNotification);
  await overrideData(page, /^\/notifications$/, () => notifications);
  await overrideIntegrations(page, VALUES_BY_STATE.revoked);
  await signIn(page, admin);

  await pressButton(page, /^Notifications/);
  await expect(getText(page, 'Reconnect your page')).toBeVisible();
  await captureScreen(page, 'integrations/notifications');
  await pressButton(page, /Reconnect to keep syncing/);
  await captureScreen(page, 'integrations/detail-revoked');
  await pressButton(page, /^Reconnect/);
  await captureScreen(page, 'integrations/reconnect');
});

test('the alert switch for lost connections', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await page.evaluate(() => window.navigationRef.navigate('NotificationSettings'));

  await captureScreen(page, 'integrations/alert-switch', {
    target: getText(page, 'Lost connections'),
  });
});

for (const [stateName, values] of Object.entries(VALUES_BY_STATE)) {
  test(`a ${stateName} integration`, async ({ page }) => {
    await overrideIntegrations(page, values);
    await signIn(page, await createDemoClient('admin'));

    await openSetting(page, 'Integrations');
    await expect(getButton(page, 'Manage: HubSpot')).toBeVisible();
    await captureScreen(page, `integrations/list-${stateName}`);
  });
}
