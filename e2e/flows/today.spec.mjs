import { randomUUID } from 'node:crypto';
import { addMemberClient, createAdminClient } from '../support/apiClient.mjs';
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
  signIn,
} from '../support/app.mjs';
import { choosePhoto } from '../support/files.mjs';
import { expect, test } from '../support/fixtures.mjs';
import { blockServer } from '../support/offline.mjs';

let admin;
let rep;
let lead;

test.beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep', 'Jonas Weber');
  lead = await rep.createRecord('leads', {
    lastName: 'Raman',
    phone: '+1 555 010 2030',
    email: `${randomUUID()}@example.com`,
  });
});

test('three taps offline log a call, complete its task and plan the follow-up', async ({
  page,
}) => {
  const task = { parentType: 'lead', parentId: lead.id, kind: 'task', body: 'Call back' };
  await rep.createRecord('activities', { ...task, dueAt: '2020-01-15T09:00:00Z' });
  await rep.createRecord('leads', { lastName: 'Kimura' });
  await signIn(page, rep);
  await openTab(page, 'Today');
  await expect(getText(page, '2 to do')).toBeVisible();
  await page.context().setOffline(true);
  await pressButton(page, 'Work through my day');
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    window.addEventListener('click', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });

  await pressButton(page, 'Call');
  await page.getByRole('radio', { name: 'No answer' }).click();
  await pressSheetButton(page, 'Save and go to next');

  await expect(getText(page, '2 of 2')).toBeVisible();
  expect(await tapCounter.jsonValue()).toEqual({ tapCount: 3 });
  await page.context().setOffline(false);
  await expect
    .poll(() => rep.getData('/activities', { kind: 'task', sort: 'dueAt' }))
    .toMatchObject([
      { body: 'Call back', done: true },
      { body: 'Follow up with Raman', done: false },
    ]);
  expect(await rep.getData('/activities', { kind: 'call' })).toMatchObject([
    { outcome: 'no_answer' },
  ]);
  expect(await rep.getData(`/leads/${lead.id}`)).toMatchObject({ status: 'new' });
});

test("sending a task's email completes the task", async ({ page }) => {
  const task = { parentType: 'lead', parentId: lead.id, kind: 'task', body: 'Send the brochure' };
  const { id } = await rep.createRecord('activities', { ...task, dueAt: '2020-01-15T09:00:00Z' });
  await signIn(page, rep);
  await openTab(page, 'Today');

  await pressButton(page, 'Email: Send the brochure');
  await fillField(page, 'Subject', 'Our brochure');
  await fillField(page, 'Message', 'Here it is.');
  await pressButton(page, 'Send email');

  await expect.poll(() => rep.getData(`/activities/${id}`)).toMatchObject({ done: true });
});

test('an offline note keeps its photo and mention through a restart', async ({ page }) => {
  await signIn(page, rep);
  await openTab(page, 'Leads');
  await getText(page, 'Raman').click();
  await pressButton(page, 'Note');
  await fillField(page, 'Note', 'Loading bay @');
  await pressButton(page, /^Mention /);
  await blockServer(page);

  await choosePhoto(page, 'bay.png');
  await expect(getButton(page, 'Remove bay.png')).toBeVisible();
  await pressButton(page, 'Save note');
  await expect(getButton(page, 'Open bay.png').locator('img')).toBeAttached();
  await page.reload();
  await expect(getButton(page, 'Offline — 1 change pending')).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await expect.poll(() => admin.getData('/notifications', { kind: 'mentioned' })).toHaveLength(1);
  const activities = await rep.getData('/activities');
  expect(activities.flatMap(({ attachments }) => attachments)).toMatchObject([
    { fileName: 'bay.png' },
  ]);
});

test("a new meeting invites its record's person", async ({ page }) => {
  await signIn(page, rep);
  await openTab(page, 'Leads');
  await getText(page, 'Raman').click();
  await pressButton(page, 'More');
  await pressSheetButton(page, 'Meeting');

  await fillField(page, 'Title', 'Site visit');
  await pressButton(page, 'Save meeting');
  await pressButton(page, 'Send invitation');

  await expect(getText(page, 'No answer yet')).toBeVisible();
  expect(await rep.getData('/activities', { kind: 'email' })).toMatchObject([
    { mail: { subject: 'Invitation: Site visit', address: lead.email } },
  ]);
});
