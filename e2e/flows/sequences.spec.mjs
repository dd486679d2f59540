import { createAdminClient, generateEmail } from '../support/apiClient.mjs';
import { getButton, pressButton, signIn } from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { openMoreScreen } from '../support/lists.mjs';
import { sendInboundMail, waitForMail } from '../support/mail.mjs';

test('a recipe emails an added lead, and counts the reply', async ({ page }) => {
  const admin = await createAdminClient();
  const email = generateEmail();
  await admin.createRecord('leads', { firstName: 'Eva', lastName: 'Lund', email });
  await signIn(page, admin);
  await openMoreScreen(page, 'Sequences');

  await pressButton(page, /^After a demo request/);
  await page.getByRole('switch', { name: 'Send only at set hours' }).click();
  await pressButton(page, 'Save sequence');
  await expect(getButton(page, 'In progress: 0')).toBeVisible();
  await pressButton(page, 'Add people');
  await page.getByRole('checkbox', { name: /Eva Lund/ }).click();
  await pressButton(page, 'Add 1 person');
  const { from, subject, messageId } = await waitForMail(email);
  await expect(getButton(page, /1 sent · 0 replied/)).toBeVisible();
  await sendInboundMail({
    from: email,
    to: from.address,
    subject,
    inReplyTo: messageId,
    text: 'Yes',
  });

  await expect(getButton(page, /1 sent · 1 replied/)).toBeVisible();
  await expect(getButton(page, 'Replied: 100%')).toBeVisible();
});
