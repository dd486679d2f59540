import { openMenuPath } from '../support/accounts.mjs';
import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import {
  fillField,
  getButton,
  getText,
  openSetting,
  openTab,
  pressButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { sendInboundMail, waitForMail } from '../support/mail.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';
import { overrideData } from '../support/screenStates.mjs';

async function captureText(page, text, name) {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, `mail-delivery/${name}`, { target: getText(page, text).first() });
}

function publishRecord(request, { name, value }) {
  return request.put(`${process.env.E2E_DEV_TOOLS_URL}/dns/${name}`, { data: { TXT: [value] } });
}

test('email domain', async ({ page, request }) => {
  const admin = await createAdminClient();
  await signIn(page, admin);
  await openSetting(page, /^Email domain/);
  await captureText(page, 'Send from your own address', 'domain-empty');

  await pressButton(page, 'Add your domain');
  await fillField(page, 'Domain', 'fjordcycles.example');
  await captureScreen(page, 'mail-delivery/domain-form');
  await pressButton(page, 'Add domain');
  await expect(getText(page, '0 of 3')).toBeVisible();

  const [{ dnsRecords }] = await admin.getData('/sending-domains');
  await publishRecord(request, dnsRecords[0]);
  await publishRecord(request, dnsRecords[1]);
  await pressButton(page, 'Check records');
  await captureText(page, '2 of 3', 'domain-pending');

  await publishRecord(request, dnsRecords[2]);
  await pressButton(page, 'Check again');
  await captureText(page, 'Verified', 'domain-verified');
});

test('bounced reply', async ({ page }) => {
  const admin = await createAdminClient();
  const email = 'pat.byer@fjordcycles.example';
  const contact = await admin.createRecord('contacts', { name: 'Pat Buyer', email });
  const subject = 'Invoice 4411 is wrong';
  const ticket = await admin.createRecord('tickets', { contactId: contact.id, subject });
  await admin.sendRequest('POST', '/messages', {
    id: crypto.randomUUID(),
    parentType: 'ticket',
    parentId: ticket.id,
    body: 'Your credit note is on its way.',
  });
  const { envelopeSender } = await waitForMail(email);
  await sendInboundMail({
    from: 'mailer-daemon@relay.example',
    to: envelopeSender,
    headers: { 'X-Failed-Recipients': email },
    text: '550 5.1.1 No such user',
  });

  await signIn(page, admin);
  await openTab(page, 'Tickets');
  await page.getByRole('tab', { name: /^Open/ }).click();
  await captureText(page, 'Not sent', 'ticket-row');
  await getText(page, subject).click();
  await captureText(page, /^This address does not exist/, 'failed-reply');
});

test('bounces and paused campaigns', async ({ page }) => {
  const admin = await createDemoClient('admin');
  const pause = {
    id: crypto.randomUUID(),
    version: 1,
    updatedAt: new Date().toISOString(),
    reason: 'bounces',
    sentCount: 412,
    affectedCount: 38,
    maxRate: 0.05,
    resumedAt: null,
  };
  await overrideData(page, /^\/campaign-pauses$/, () => [pause]);
  await overrideData(page, /^\/sync\/state$/, (state) => ({
    ...state,
    entities: { ...state.entities, 'campaign-pauses': pause.updatedAt },
  }));
  await signIn(page, admin);
  await openMenuPath(page, 'Campaigns');

  await pressButton(page, /^Winter product update/);
  await captureText(page, /^View the email/, 'campaign-bounces');
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureScreen(page, 'mail-delivery/campaigns-paused');
});
