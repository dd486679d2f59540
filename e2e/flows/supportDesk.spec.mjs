import { listMails } from '../support/apiClient.mjs';
import {
  fillField,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { buildReply, createSupportDesk } from '../support/supportDesk.mjs';

const SUBJECTS = ['Invoice 4411 is wrong', 'Pallet damaged'];
const REPLY = 'We have refunded it.';

async function openFirstTicket(page) {
  const desk = await createSupportDesk(['Noor Haddad'], SUBJECTS);
  await signIn(page, desk.agents[0]);
  await openTab(page, 'Tickets');
  await getText(page, SUBJECTS[0]).click();
  return desk;
}

test('answers, resolves, surveys and opens the next ticket in 3 taps', async ({ page }) => {
  const { admin, emails } = await openFirstTicket(page);

  await page.getByRole('textbox', { name: 'Reply to Pat' }).click();
  await page.keyboard.type(REPLY);
  await pressButton(page, 'Send and resolve');
  await pressButton(page, 'Send survey');

  await expect(page.getByRole('heading', { name: SUBJECTS[1] })).toBeVisible();
  await expect.poll(() => listMails(emails[0])).toHaveLength(2);
  await expect
    .poll(() => admin.getData('/tickets'))
    .toMatchObject([{ status: 'new', isUnread: false }, { status: 'resolved' }]);
});

test('shows a message that arrived while writing before it sends', async ({ page }) => {
  const { admin } = await openFirstTicket(page);
  const listReplies = () => admin.getData('/ticket-messages', { direction: 'out' });
  const [, ticket] = await admin.getData('/tickets');
  await fillField(page, 'Reply to Pat', REPLY);
  await admin.sendRequest('POST', '/messages', buildReply(ticket));

  await pressButton(page, 'Send reply');

  await expect(getText(page, /a message arrived while you wrote/)).toBeVisible();
  expect(await listReplies()).toHaveLength(1);
  await pressButton(page, 'Send reply');
  await expect.poll(listReplies).toHaveLength(2);
});

test('keeps a draft through a merge, and splits the merged message out again', async ({ page }) => {
  const { admin } = await openFirstTicket(page);
  await fillField(page, 'Reply to Pat', REPLY);
  await pressButton(page, 'Back');
  await getText(page, SUBJECTS[1]).click();

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Merge a ticket into this one');
  await pressSheetButton(page, new RegExp(SUBJECTS[0]));
  await pressSheetButton(page, 'Merge tickets');

  await expect(getText(page, 'Ticket #1 was merged into this one')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Reply to Pat' })).toHaveValue(REPLY);
  await pressButton(page, 'Split into a new ticket');
  await pressSheetButton(page, 'Split ticket');
  await expect(getText(page, 'Split from ticket #2')).toBeVisible();
  expect(await admin.getData('/tickets')).toHaveLength(2);
});

test('undoes Mark as spam', async ({ page }) => {
  const { admin } = await openFirstTicket(page);
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Mark as spam');
  await expect.poll(() => admin.getData('/blocked-senders')).toHaveLength(1);

  await pressButton(page, 'Undo');

  await expect.poll(() => admin.getData('/blocked-senders')).toEqual([]);
  await expect(getText(page, SUBJECTS[0])).toBeVisible();
});
