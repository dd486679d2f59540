import { openMenuPath } from '../support/accounts.mjs';
import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import { fillField, getButton, getText, pressButton, signIn } from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

const RECEIVER_HOSTNAME = 'hooks.acme.example';

/** The dev tools answer a post to this address with `status`. */
function buildReceiverUrl(status) {
  const { port } = new URL(process.env.E2E_DEV_TOOLS_URL);
  return `http://${RECEIVER_HOSTNAME}:${port}/webhooks/${status}`;
}

test('API keys', async ({ page, request }) => {
  const admin = await createAdminClient();
  await signIn(page, admin);
  await openMenuPath(page, 'Settings', /^API keys/);
  await captureScreen(page, 'developers/keys-empty');

  await pressButton(page, 'Create a key');
  await fillField(page, 'Name', 'Website');
  await captureScreen(page, 'developers/key-form');
  await pressButton(page, 'Create key');
  await expect(getText(page, /^tercet_/)).toBeVisible();
  await captureScreen(page, 'developers/key-created');

  const authorization = `Bearer ${await getText(page, /^tercet_/).textContent()}`;
  await request.get(`${process.env.VITE_API_URL}/leads`, { headers: { authorization } });
  await admin.sendRequest('POST', '/api-keys', { name: 'Accounting sync', role: 'manager' });
  const { id } = await admin.sendRequest('POST', '/api-keys', {
    name: 'Old script',
    role: 'admin',
  });
  await admin.sendRequest('DELETE', `/api-keys/${id}`);
  await pressButton(page, 'Copy');
  await pressButton(page, 'Done');
  await expect(getText(page, 'Revoked')).toBeVisible();
  await captureScreen(page, 'developers/keys');
  await pressButton(page, /^Website/);
  await captureScreen(page, 'developers/key-details');
});

test('webhooks', async ({ page, request }) => {
  await request.put(`${process.env.E2E_DEV_TOOLS_URL}/dns/${RECEIVER_HOSTNAME}`, {
    data: { A: ['127.0.0.1'] },
  });
  const admin = await createAdminClient();
  await signIn(page, admin);
  await openMenuPath(page, 'Settings', /^Webhooks/, 'Add a webhook');
  await fillField(page, 'Address', buildReceiverUrl(200));
  for (const name of ['Lead created', 'Lead updated', 'Contact created']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'developers/webhook-form');
  await pressButton(page, 'Add webhook');
  await pressButton(page, 'Copy');
  await pressButton(page, 'Done');

  const [endpoint] = await admin.getData('/webhook-endpoints');
  const findLatestStatus = async () =>
    (await admin.getData(`/webhook-endpoints/${endpoint.id}/deliveries`))[0].responseStatus;
  const lead = await admin.createRecord('leads', { firstName: 'Priya', lastName: 'Raman' });
  await expect.poll(findLatestStatus).toBe(200);
  await admin.updateRecord('webhook-endpoints', endpoint, { url: buildReceiverUrl(500) });
  await admin.updateRecord('leads', lead, { phone: '555 0101' });
  await expect.poll(findLatestStatus).toBe(500);
  await expect(getText(page, /^Failing since/)).toBeVisible();
  await expect(getButton(page, /^Lead updated/)).toBeVisible();
  await captureScreen(page, 'developers/webhook');

  await pressButton(page, /^Lead updated/);
  await captureScreen(page, 'developers/delivery');
  await pressButton(page, 'Send again');
  await expect(getText(page, /^Not delivered/)).toBeVisible();
  await pressButton(page, 'Back');
  await captureScreen(page, 'developers/webhooks');
});

test('a webhook with deliveries', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openMenuPath(page, 'Settings', /^Webhooks/, /Deals, Quotes/);

  await expect(getButton(page, /^Deal updated/).first()).toBeVisible();
  await captureScreen(page, 'developers/webhook-delivered');
});
