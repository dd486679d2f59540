import { createAdminClient, createDemoClient } from '../support/apiClient.mjs';
import {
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
import { publishDnsRecords, sendInboundMail, waitForMail } from '../support/mail.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';

test('forwarding set-up', async ({ page }) => {
  const admin = await createAdminClient();
  const { supportAddress } = admin.workspace;
  const inboxAddress = 'care@acmesupply.example';
  await signIn(page, admin);
  await openSetting(page, /^Email forwarding/);
  await expect(getButton(page, 'Copy address')).toBeVisible();
  await captureScreen(page, 'inboxes/forwarding');

  await sendInboundMail({
    from: 'Gmail Team <forwarding-noreply@google.com>',
    to: supportAddress,
    subject: `(#418306552) Gmail Forwarding Confirmation - Receive Mail from ${inboxAddress}`,
    text: 'https://mail-settings.google.com/mail/vf-sample',
  });
  await expect(getText(page, '418306552')).toBeVisible();
  await captureScreen(page, 'inboxes/forwarding-confirmation');

  await pressButton(page, 'Send a test');
  const { from, subject, text } = await waitForMail(inboxAddress);
  await sendInboundMail({ from, to: supportAddress, subject, text });
  await expect(getText(page, 'Working')).toBeVisible();
  await captureScreen(page, 'inboxes/forwarding-verified');
});

test('held email and a member’s own settings', async ({ page }) => {
  await signIn(page, await createDemoClient('manager'));
  await openTab(page, 'More');
  await pressButton(page, /^Held email/);
  await expect(getText(page, 'Packaging Weekly')).toBeVisible();
  await captureScreen(page, 'inboxes/held');
  await pressButton(page, /Packaging Weekly/);
  await captureScreen(page, 'inboxes/held-review');
  await pressSheetButton(page, 'Delete email');
  await pressButton(page, 'Back');

  await pressButton(page, 'Profile');
  await pressButton(page, /^Your email/);
  await pressButton(page, 'Add a signature');
  await fillField(page, 'Your signature', 'Sales, Harborlight Supply\n+1 555 0142');
  await captureScreen(page, 'inboxes/signature');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit signature')).toBeVisible();
  await captureScreen(page, 'inboxes/mail-settings');
});

test('a conversation with several people', async ({ page }) => {
  const admin = await createAdminClient();
  const envelope = { to: admin.workspace.supportAddress, subject: 'Invoice 4411 is wrong' };
  await publishDnsRecords('_dmarc.northbank.example', { TXT: ['v=DMARC1; p=reject'] });
  await signIn(page, admin);
  const image = (await page.screenshot()).toString('base64');

  await sendInboundMail({
    ...envelope,
    from: 'Pat Buyer <pat@fjord.example>',
    cc: 'dana@fjord.example',
    text: 'We were billed twice. Here is the statement.',
    attachments: [
      { filename: false, contentType: 'image/png', content: image, encoding: 'base64' },
      { filename: 'statement.csv', content: 'invoice,amount' },
    ],
  });
  await openTab(page, 'Tickets');
  await getText(page, envelope.subject).click();
  await expect(getButton(page, 'Open image.png').locator('img')).toBeAttached();
  await captureScreen(page, 'inboxes/thread');

  await sendInboundMail({
    ...envelope,
    from: 'Pat Buyer <billing@northbank.example>',
    replyTo: 'pat@fjord.example',
    text: 'Please refund it to our new account.',
  });
  await expect(getText(page, 'The sender may be forged')).toBeVisible();
  await captureScreen(page, 'inboxes/thread-forged');
  await pressButton(page, 'Edit recipients');
  await captureScreen(page, 'inboxes/recipients');
  await pressSheetButton(page, 'Done');
  await pressButton(page, 'Back');

  await sendInboundMail({
    from: 'Bo Lind <bo@lindlogistics.example>',
    to: admin.workspace.captureAddress,
    cc: 'finance@lindlogistics.example',
    subject: 'Racking for the new depot',
    text: 'What would 40 bays cost?',
  });
  await openTab(page, 'Leads');
  await getText(page, 'Bo Lind').click();
  await captureScreen(page, 'inboxes/timeline', { target: getButton(page, 'Reply') });
  await pressButton(page, 'Reply');
  await captureScreen(page, 'inboxes/reply');
});
