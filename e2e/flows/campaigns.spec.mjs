import {
  openMenuPath,
  submitRegistration,
  submitVerificationCode,
  submitWorkspace,
} from '../support/accounts.mjs';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
  listMails,
} from '../support/apiClient.mjs';
import {
  fillField,
  getButton,
  getText,
  openTab,
  pickDateTime,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';

async function createMarketerClient(postalAddress = '1 Harbor Way, Portland') {
  const admin = await createAdminClient();
  await admin.sendRequest('PATCH', `/workspaces/${admin.workspace.id}`, { postalAddress });
  return addMemberClient(admin, 'marketer', 'Theo Marsh');
}

function createLead(client, firstName, tags = []) {
  return client.createRecord('leads', {
    firstName,
    lastName: 'Lund',
    email: generateEmail(),
    tags,
  });
}

/** Sends a campaign to the lead's last tag, and follows its one-click unsubscribe address. */
async function unsubscribeLead(client, lead) {
  const segment = { tags: [lead.tags.at(-1)] };
  const { id } = await client.createRecord('campaigns', {
    name: 'Autumn',
    subject: 'Autumn',
    body: 'Hello',
    segment,
  });
  await client.sendRequest('POST', `/campaigns/${id}/send`, {});
  await expect.poll(() => listMails(lead.email)).toHaveLength(1);

  const [mail] = await listMails(lead.email);
  const [, unsubscribeUrl] = /<(.+)>/.exec(mail.headerLines['list-unsubscribe']);
  await fetch(unsubscribeUrl, {
    method: 'POST',
    body: new URLSearchParams({ 'List-Unsubscribe': 'One-Click' }),
  });
}

async function listSubjects(email) {
  return (await listMails(email)).map((mail) => mail.subject);
}

async function fillNewCampaign(page) {
  await pressButton(page, 'Create a campaign');
  await fillField(page, 'Name', 'Spring update');
  await fillField(page, 'Subject', 'News for {{firstName}}');
  await fillField(page, 'Message', 'Our **spring** prices are out.');
}

async function openFilledEditor(page, marketer) {
  await signIn(page, marketer);
  await openTab(page, 'Campaigns');
  await fillNewCampaign(page);
}

async function scheduleCampaign(page, date, time) {
  await pressButton(page, 'Send on');
  await pickDateTime(page, date);
  await pressButton(page, /^Send on, time/);
  await pickDateTime(page, time);
  await pressButton(page, 'Schedule');
  await pressSheetButton(page, 'Schedule campaign');
}

test('a campaign to three leads skips the one who unsubscribed', async ({ page }) => {
  const marketer = await createMarketerClient();
  const recipient = await createLead(marketer, 'Elin', ['newsletter']);
  await createLead(marketer, 'Nils', ['newsletter']);
  await createLead(marketer, 'Untagged');
  const unsubscribedLead = await createLead(marketer, 'Sara', ['newsletter', 'trial']);
  await unsubscribeLead(marketer, unsubscribedLead);
  await openFilledEditor(page, marketer);
  await pressButton(page, 'newsletter');
  await expect(getText(page, '2 recipients')).toBeVisible();

  await pressButton(page, 'Send now');
  await pressSheetButton(page, 'Send campaign');

  await pressButton(page, 'Sent: 2');
  await expect(getText(page, recipient.email)).toBeVisible();
  await expect
    .poll(async () =>
      (await marketer.getData('/campaigns')).find(({ name }) => name === 'Spring update'),
    )
    .toMatchObject({ state: 'sent', stats: { sent: 2 } });
  expect(await listSubjects(recipient.email)).toEqual(['News for Elin']);
  expect(await listSubjects(unsubscribedLead.email)).toEqual(['Autumn']);
});

test('the first send asks a marketer for the postal address and puts it in the mail', async ({
  page,
}) => {
  const marketer = await createMarketerClient(null);
  const lead = await createLead(marketer, 'Elin');
  await openFilledEditor(page, marketer);

  await pressButton(page, 'Send now');
  await fillField(page, 'Postal address', '9 Quay Street, Galway');
  await pressSheetButton(page, 'Save and continue');
  await pressSheetButton(page, 'Send campaign');

  await expect(getButton(page, 'Sent: 1')).toBeVisible();
  expect(await listMails(lead.email)).toMatchObject([
    { text: expect.stringContaining('9 Quay Street, Galway') },
  ]);
});

test('a test send asks an unverified sender for the code, then goes to that sender', async ({
  page,
}) => {
  const email = generateEmail();
  await submitRegistration(page, email);
  await pressButton(page, 'Create a workspace');
  await submitWorkspace(page, 'Hopper Tools', 'USD');
  await openMenuPath(page, 'Campaigns');
  await fillNewCampaign(page);

  await pressButton(page, 'Send me a test');
  await submitVerificationCode(page, email);

  await expect.poll(() => listSubjects(email)).toContain('[Test] News for Grace');
});

test('unscheduling returns a scheduled campaign to draft', async ({ page }) => {
  const marketer = await createMarketerClient();
  await createLead(marketer, 'Elin');
  await openFilledEditor(page, marketer);
  await scheduleCampaign(page, '2099-03-29', '09:00');
  await expect(getText(page, /^Goes out on Mar 29, 2099, 9:00\sAM$/)).toBeVisible();

  await pressButton(page, 'Unschedule');

  await expect(getButton(page, 'Edit')).toBeVisible();
  expect(await marketer.getData('/campaigns')).toMatchObject([
    { state: 'draft', scheduledAt: null },
  ]);
});

test('a draft written offline reaches the server after reconnecting', async ({ page, context }) => {
  const marketer = await createMarketerClient();
  await openFilledEditor(page, marketer);
  await context.setOffline(true);

  await pressButton(page, 'Save draft');
  await expect(getText(page, 'Pending')).toBeVisible();
  await context.setOffline(false);

  await expect
    .poll(() => marketer.getData('/campaigns'))
    .toMatchObject([{ name: 'Spring update', state: 'draft' }]);
});

test.describe('on a phone in Paris on 2027-03-26, before the clocks change', () => {
  test.use({ timezoneId: 'Europe/Paris' });

  // The server keeps the real clock, so this checks the requested instant and not the state.
  test('29 March, 09:00 is scheduled as 07:00 UTC', async ({ page }) => {
    const marketer = await createMarketerClient();
    await createLead(marketer, 'Elin');
    await page.clock.install({ time: new Date('2027-03-26T10:00:00+01:00') });
    await openFilledEditor(page, marketer);
    const sendRequest = page.waitForRequest(
      (request) => request.method() === 'POST' && request.url().endsWith('/send'),
    );

    await scheduleCampaign(page, '2027-03-29', '09:00');

    const expectedValues = { scheduledAt: '2027-03-29T07:00:00.000Z' };
    expect((await sendRequest).postDataJSON()).toEqual({
      ...expectedValues,
      expectedVersion: 1,
      expectedRecipientCount: 1,
    });
    expect(await marketer.getData('/campaigns')).toMatchObject([expectedValues]);
  });
});
