import {
  addMemberClient,
  createAdminClient,
  generateEmail,
  listMails,
} from '../support/apiClient.mjs';
import {
  chooseOption,
  fillField,
  getButton,
  getText,
  openSetting,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { sendInboundMail, waitForMail } from '../support/mail.mjs';

const SUBJECT = 'Pallet arrived damaged';
const SAVED_REPLY = {
  kind: 'saved_reply',
  name: 'Return label',
  body: 'Hi {{firstName}}, here is your label.',
};

/** Opens a ticket as an agent of a new workspace. */
async function openTicket(page, status) {
  const admin = await createAdminClient();
  const agent = await addMemberClient(admin, 'agent', 'Noor Haddad');
  const email = generateEmail();
  const contact = await admin.createRecord('contacts', { name: 'Tomás Beltrán', email });
  await admin.createRecord('tickets', { subject: SUBJECT, contactId: contact.id, status });
  await admin.createRecord('templates', SAVED_REPLY);

  await signIn(page, agent);
  await pressButton(page, 'Open tickets: 1');
  await getText(page, SUBJECT).click();
  return { admin, email };
}

async function openNewTemplate(page, admin, kindName) {
  await signIn(page, admin);
  await openSetting(page, /^Email templates/);
  await pressButton(page, 'Add a template');
  await pressSheetButton(page, kindName);
}

function readStoredText(page) {
  return page.evaluate(async () => {
    const { storage } = window.platform;
    return Object.values(await storage.getMany(await storage.getAllKeys())).join();
  });
}

test('makes one ticket and one auto-response from two emails within a minute', async ({ page }) => {
  const admin = await createAdminClient();
  const email = generateEmail();
  await openNewTemplate(page, admin, 'Auto-response');
  await pressButton(page, 'Save template');
  await expect(getText(page, 'In use')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  const envelope = { from: `Alex Morgan <${email}>`, to: admin.workspace.supportAddress };
  await sendInboundMail({ ...envelope, subject: SUBJECT, text: 'Two cartons are crushed.' });
  await sendInboundMail({ ...envelope, subject: 'One more thing', text: 'It is order 4417.' });

  await openTab(page, 'Tickets');
  await getText(page, SUBJECT).click();
  await expect(getText(page, 'It is order 4417.')).toBeVisible();
  await expect(getText(page, /^Sent · /)).toBeVisible();
  await expect(getText(page, 'Auto-response')).toHaveCount(1);
  expect(await admin.getData('/tickets')).toHaveLength(1);
  expect(await listMails(email)).toMatchObject([
    { subject: `We got your message: ${SUBJECT}`, text: expect.stringContaining('Hi Alex,') },
  ]);
});

test('stores a survey rating of 5 and updates the satisfaction figure', async ({ page }) => {
  const { admin, email } = await openTicket(page, 'open');

  await pressButton(page, 'Resolve');
  await pressSheetButton(page, 'Send survey');
  const mail = await waitForMail(email);
  const customerPage = await page.context().newPage();
  await customerPage.goto(/http\S+rating=5/.exec(mail.text)[0]);
  await customerPage.getByRole('textbox').fill('Quick and kind.');
  await pressButton(customerPage, 'Send feedback');

  await expect(page.getByLabel('Rated 5 out of 5').and(getText(page, 'Great'))).toBeVisible();
  await expect(getText(page, 'Quick and kind.')).toBeVisible();
  expect(await admin.getData('/surveys')).toMatchObject([{ rating: 5 }]);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(getButton(page, /^Customer satisfaction: 100%, 1 answer/)).toBeVisible();
});

test('sends a saved reply with an attachment, which then downloads', async ({ page }) => {
  const { admin, email } = await openTicket(page, 'new');

  await pressButton(page, 'Saved replies');
  await chooseOption(page, 'Return label');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Attach a file');
  const file = { name: 'label.txt', mimeType: 'text/plain', buffer: Buffer.from('RMA 42') };
  await (await fileChooser).setFiles(file);
  await expect(getButton(page, 'Remove label.txt')).toBeVisible();
  await pressButton(page, 'Send reply');

  const mail = await waitForMail(email);
  expect(mail.text.trim()).toBe('Hi Tomás, here is your label.');
  expect(mail.attachments).toEqual([{ filename: 'label.txt', size: 6 }]);
  await expect(getText(page, /^Sent · Noor/)).toBeVisible();
  expect(await admin.getData('/tickets')).toMatchObject([{ status: 'open' }]);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Open label.txt');
  expect((await download).suggestedFilename()).toBe('label.txt');
});

test('syncs a note and a resolution made offline, and mails nothing', async ({ page }) => {
  const { admin, email } = await openTicket(page, 'new');
  await page.context().setOffline(true);

  await page.getByRole('radio', { name: 'Internal note' }).click();
  await fillField(page, 'Note for your team', 'Refunded by phone.');
  await pressButton(page, 'Add note');
  await pressButton(page, 'Resolve');
  await expect(getButton(page, 'Status: Resolved')).toBeVisible();
  expect(await admin.getData('/ticket-messages')).toEqual([]);
  await page.context().setOffline(false);

  await expect.poll(() => admin.getData('/tickets')).toMatchObject([{ status: 'resolved' }]);
  expect(await admin.getData('/ticket-messages')).toMatchObject([
    { direction: 'internal', body: 'Refunded by phone.' },
  ]);
  expect(await listMails(email)).toEqual([]);
});

test('keeps a reply draft across a restart', async ({ page }) => {
  await openTicket(page, 'new');
  await fillField(page, 'Reply to Tomás', 'Replacements leave today.');
  await expect.poll(() => readStoredText(page)).toContain('Replacements leave today.');

  await page.reload();
  await openTab(page, 'Tickets');
  await getText(page, SUBJECT).click();

  await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue(
    'Replacements leave today.',
  );
});

test('shows the answer to an email on the lead’s timeline', async ({ page }) => {
  const admin = await createAdminClient();
  const email = generateEmail();
  await admin.createRecord('leads', { firstName: 'Priya', lastName: 'Raman', email });
  await signIn(page, admin);
  await openTab(page, 'Leads');
  await getText(page, 'Priya Raman').click();
  await pressButton(page, 'Email');
  await fillField(page, 'Subject', 'Your quote');
  await fillField(page, 'Message', 'Does Tuesday suit you?');
  await pressButton(page, 'Send email');

  const mail = await waitForMail(email);
  await sendInboundMail({
    from: email,
    to: (mail.replyTo ?? mail.from).address,
    subject: `Re: ${mail.subject}`,
    inReplyTo: mail.messageId,
    text: 'Tuesday works.',
  });

  await expect(getText(page, 'Re: Your quote')).toBeVisible();
  await expect(getText(page, 'Tuesday works.')).toBeVisible();
  expect(await admin.getData('/tickets')).toEqual([]);
});

test('previews text that was formatted with the template toolbar', async ({ page }) => {
  await openNewTemplate(page, await createAdminClient(), 'Auto-response');
  await fillField(page, 'Message', 'Hi {{firstName}}, we answer ');

  await pressButton(page, 'Bold');
  await page.keyboard.type('within a day');
  await pressButton(page, 'Preview');

  const paragraph = page.frameLocator('iframe').getByText('Hi Alex, we answer within a day');
  await expect(paragraph.getByRole('strong')).toHaveText('within a day');
});
