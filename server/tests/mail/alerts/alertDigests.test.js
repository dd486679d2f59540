import { addMinutes } from 'date-fns/addMinutes';
import { beforeEach, expect, test } from 'vitest';
import { OutgoingMail } from '../../../src/models/OutgoingMail.js';
import { sendAlertDigests } from '../../../src/services/mail/alerts/alertDigests.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { createQuoteFixture, postAnswer, sendQuoteFixture } from '../../helpers/quoteFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

let admin;
let manager;
let lead;

function createActivity(values) {
  return admin.createRecord('activities', { parentType: 'lead', parentId: lead.id, ...values });
}

beforeEach(async () => {
  admin = await createAdminClient();
  lead = await createLeadFixture(admin, { firstName: 'Priya', lastName: 'Raman' });
  manager = await addMemberClient(admin, 'manager');
  await createActivity({ kind: 'note', body: 'Can we?', mentionedMemberIds: [manager.member.id] });
});

/** Runs the schedule as at `minuteCount` minutes from now, and lists all of the manager's alerts. */
async function listAlertsAfter(minuteCount) {
  const { email } = manager.member;
  await sendAlertDigests(addMinutes(new Date(), minuteCount));
  await expect
    .poll(() => OutgoingMail.count({ where: { status: 'queued', message: { to: email } } }))
    .toBe(0);
  return mailRecorder.listMails(email).filter(({ text }) => text.includes('/public/open'));
}

test('waits for 2 minutes', async () => {
  expect(await listAlertsAfter(1)).toEqual([]);
});

test('emails an unread notification once', async () => {
  await listAlertsAfter(2.1);

  expect(await listAlertsAfter(30)).toMatchObject([{ subject: 'You were mentioned: Priya Raman' }]);
});

test('links to a page that opens the record in the app', async () => {
  const [{ text }] = await listAlertsAfter(3);

  const page = await (await fetch(text.match(/http\S+/)[0])).text();

  expect(page).toMatch(new RegExp(`tercet://notification\\?\\S+parentId=${lead.id}`));
});

test('collects further alerts for 10 minutes after a digest', async () => {
  const firstDigestTime = addMinutes(new Date(), 2);
  await createActivity({ kind: 'task', body: 'Call', assigneeId: manager.member.id });
  await createActivity({ kind: 'task', body: 'Write', assigneeId: manager.member.id });
  await sendAlertDigests(firstDigestTime);

  expect(await listAlertsAfter(11)).toHaveLength(1);
  expect((await listAlertsAfter(13))[1].subject).toBe('2 unread alerts in Tercet');
});

test("emails a customer's answer to a quote", async () => {
  const { path } = await sendQuoteFixture(manager, await createQuoteFixture(manager));
  await postAnswer(path, { decision: 'accept', name: 'Priya Raman' });

  const [{ text }] = await listAlertsAfter(3);

  expect(text).toContain('Your quote was accepted: Warehouse fit-out');
});

test("emails the handover of a teammate's records", async () => {
  const rep = await addMemberClient(admin, 'rep');
  await createLeadFixture(rep);
  await readData(admin.http.patch(`/members/${rep.member.id}`).send({ active: false }));
  await readData(
    admin.http
      .post(`/members/${rep.member.id}/reassign`)
      .send({ targetMemberId: manager.member.id }),
  );
  await expect
    .poll(() => manager.getData('/notifications', { kind: 'records_reassigned' }))
    .toHaveLength(1);

  const [{ text }] = await listAlertsAfter(3);

  expect(text).toContain('You took over a teammate’s records');
});

test('skips a notification that was read', async () => {
  const [notification] = await manager.getData('/notifications');
  await manager.updateRecord('notifications', notification, { read: true });

  expect(await listAlertsAfter(3)).toEqual([]);
});

test.each(['mutedEmailKinds', 'mutedNotificationKinds'])('skips a kind in %s', async (field) => {
  await manager.http.patch('/me').send({ [field]: ['mentioned'] });

  expect(await listAlertsAfter(3)).toEqual([]);
});
