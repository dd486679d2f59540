import { io } from 'socket.io-client';
import { createAdminClient, logInUser } from '../support/apiClient.mjs';
import {
  fillField,
  getText,
  openSetting,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { captureScreen } from '../support/captureScreen.mjs';
import { expect, test } from '../support/screenshotFixtures.mjs';
import { buildReply, createSupportDesk } from '../support/supportDesk.mjs';

const SUBJECTS = ['Invoice 4411 is wrong', 'Credit note', 'Rank first on every search engine'];

test('a shared ticket, spam and availability', async ({ page }) => {
  const { admin, agents } = await createSupportDesk(['Noor Haddad', 'Theo Marsh'], SUBJECTS);
  const [, duplicate, ticket] = await admin.getData('/tickets');
  await admin.submitItem('ticket-merges', 'create', {
    survivorId: ticket.id,
    duplicateId: duplicate.id,
  });
  await signIn(page, agents[0]);
  await openTab(page, 'Tickets');
  await pressButton(page, 'More actions');
  await pressSheetButton(page, /^Set myself away/);
  await expect(getText(page, /^You’re away/)).toBeVisible();
  await captureScreen(page, 'desk/list-away');

  await getText(page, SUBJECTS[0]).click();
  await fillField(page, 'Reply to Pat', 'Your credit note is attached.');
  const { accessToken } = await logInUser(agents[1].user.email);
  const socket = io(process.env.VITE_API_URL, { transports: ['websocket'], auth: { accessToken } });
  socket.emit('presence', { ticketId: ticket.id, activity: 'writing' });
  await expect(getText(page, 'Theo is writing a reply')).toBeVisible();
  await captureScreen(page, 'desk/presence');
  socket.disconnect();

  await agents[1].sendRequest('POST', '/messages', buildReply(ticket));
  await pressButton(page, 'Ways to send');
  await pressSheetButton(page, /^Send and wait/);
  await expect(getText(page, /^Not sent yet/)).toBeVisible();
  await captureScreen(page, 'desk/message-arrived');

  await pressButton(page, 'Send and resolve');
  await expect(page.getByRole('heading', { name: SUBJECTS[2] })).toBeVisible();
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Mark as spam');
  await expect(getText(page, 'No new tickets')).toBeVisible();
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Spam');
  await expect(getText(page, SUBJECTS[2])).toBeVisible();
  await captureScreen(page, 'desk/spam');
  await openTab(page, 'Blocked senders');
  await captureScreen(page, 'desk/blocked-senders');
});

test('support settings and business hours', async ({ page }) => {
  const admin = await createAdminClient();
  await signIn(page, admin);
  await openSetting(page, /^Support desk/);
  await fillField(page, 'Urgent', '2');
  await captureScreen(page, 'desk/settings');
  await pressButton(page, 'Save');

  await pressButton(page, /^Business hours/);
  await page.getByRole('switch', { name: 'Use business hours' }).click();
  await pressButton(page, 'Add a holiday');
  await captureScreen(page, 'desk/business-hours');
  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await admin.getData('/me')).workspace)
    .toMatchObject({ ticketDueHours: { urgent: 2 }, businessHours: { holidays: [] } });
});
