import { createAdminClient, createDemoClient, generateEmail } from '../support/apiClient.mjs';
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
import { captureScreen } from '../support/captureScreen.mjs';
import { sendInboundMail, waitForMail } from '../support/mail.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

const LONG_NAME = 'Maximiliana Wolkenstein-Featherstonehaugh de la Cruz Okonkwo';
const LONG_SUBJECT = 'Both refrigerated pallets of our December standing order arrived warm';

const MAIL_LIMIT_RESPONSE = {
  status: 409,
  json: {
    error: {
      code: 'MAIL_LIMIT_REACHED',
      message: 'The daily mail limit is reached',
      details: [{ limit: 250_000, remainingCount: 0 }],
    },
  },
};

test('support dashboard, ticket list and thread', async ({ page }) => {
  await signIn(page, await createDemoClient('agent'));
  await expect(getButton(page, /^Open tickets/)).toBeVisible();
  await captureScreen(page, 'tickets/dashboard');
  await captureScreen(page, 'tickets/dashboard-priorities', { target: getButton(page, /^Low: /) });
  await pressButton(page, /^Customer satisfaction/);
  await expect(getText(page, 'They arrived the next morning.')).toBeAttached();
  await captureScreen(page, 'tickets/survey-answers');
  await getText(page, 'Fixed, but I had to ask twice.').click();
  await captureScreen(page, 'tickets/detail-rated');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Overdue/);
  await captureScreen(page, 'tickets/list-overdue');
  await pressButton(page, 'Search tickets');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureScreen(page, 'tickets/list-no-matches');
  await pressButton(page, 'Back');

  await openTab(page, 'Tickets');
  await openTab(page, /^Open/);
  await captureScreen(page, 'tickets/list');
  await getText(page, 'Pallet arrived damaged').click();
  await captureScreen(page, 'tickets/detail');
  await pressButton(page, 'Status: Open');
  await captureScreen(page, 'tickets/status-choices');
  await chooseOption(page, /^Open/);
  await pressButton(page, 'Saved replies');
  await captureScreen(page, 'tickets/saved-replies');
  await chooseOption(page, 'Delivery times');
  await expect(getButton(page, 'Send reply')).toBeEnabled();
  await page.context().setOffline(true);
  await captureScreen(page, 'tickets/detail-offline');
  await page.context().setOffline(false);

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Details and tasks');
  await captureScreen(page, 'tickets/info');
});

test('empty states, the ticket form and long text', async ({ page }) => {
  const admin = await createAdminClient();
  const email = generateEmail();
  await signIn(page, admin);
  await openTab(page, 'Support');
  await expect(getButton(page, 'Open tickets: 0')).toBeVisible();
  await captureScreen(page, 'tickets/dashboard-empty');
  await openTab(page, 'Tickets');
  await captureScreen(page, 'tickets/list-empty');
  await pressButton(page, 'Add a ticket');
  await pressButton(page, 'Save ticket');
  await captureScreen(page, 'tickets/form-errors');
  await pressButton(page, 'Close');

  await sendInboundMail({
    from: { name: LONG_NAME, address: email },
    to: admin.workspace.supportAddress,
    cc: 'purchasing@customer.example',
    subject: LONG_SUBJECT,
    text: 'The logger shows 14 °C.\n\nOn Monday, Acme Supply wrote:\n> Your order has shipped.',
    attachments: [{ filename: 'temperature-log-december-pallets.csv', content: 'time,celsius' }],
  });
  await expect(getText(page, LONG_SUBJECT)).toBeVisible();
  await captureScreen(page, 'tickets/list-long-text');
  await getText(page, LONG_SUBJECT).click();
  await fillField(page, /^Reply to/, 'Replacements leave today.');
  await pressButton(page, 'Send reply');
  const { envelopeSender, messageId } = await waitForMail(email);
  await sendInboundMail({
    from: 'mailer-daemon@example.com',
    to: envelopeSender,
    inReplyTo: messageId,
    headers: { 'X-Failed-Recipients': email },
    text: 'Undeliverable',
  });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.getByRole('radio', { name: 'Internal note' }).click();
  await captureScreen(page, 'tickets/detail-failed');
  await pressButton(page, 'Resolve');
  await expect(getButton(page, 'Not now')).toBeVisible();
  await captureScreen(page, 'tickets/survey-offer');
  await pressSheetButton(page, 'Not now');
  await pressButton(page, 'Back');

  await openSetting(page, /^Email templates/);
  await captureScreen(page, 'templates/list-empty');
  await pressButton(page, 'Add a template');
  await captureScreen(page, 'templates/kinds');
  await pressSheetButton(page, 'Saved reply');
  await pressButton(page, 'Preview');
  await expect(getText(page, 'Hi Alex,')).toBeVisible();
  await captureScreen(page, 'templates/saved-reply-preview');
});

test('templates and the email composer', async ({ page }) => {
  await signIn(page, await createDemoClient('admin'));
  await openTab(page, 'Leads');
  await getText(page, 'Priya Raman').click();
  await pressButton(page, 'Email');
  await fillField(page, 'Subject', 'Delivery times for Northfield Labs');
  await pressButton(page, 'Saved replies');
  await chooseOption(page, 'Delivery times');
  await expect(getButton(page, 'Discard draft')).toBeVisible();
  await captureScreen(page, 'messages/compose');
  await page.route(/\/messages$/, (route) => route.fulfill(MAIL_LIMIT_RESPONSE));
  await pressButton(page, 'Send email');
  await expect(getText(page, /^Not sent: /)).toBeVisible();
  await captureScreen(page, 'messages/mail-limit');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openSetting(page, /^Email templates/);
  await captureScreen(page, 'templates/list');
  await getText(page, 'How did we do?').click();
  await captureScreen(page, 'templates/form');
  await pressButton(page, 'Preview');
  await expect(page.frameLocator('iframe').getByText('Hi Alex,')).toBeVisible();
  await captureScreen(page, 'templates/preview');
});
