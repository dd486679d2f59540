import { subDays } from 'date-fns/subDays';
import { beforeEach, expect, test } from 'vitest';
import { Import } from '../../src/models/Import.js';
import { InboundMail } from '../../src/models/InboundMail.js';
import { Notification } from '../../src/models/Notification.js';
import { OutboxReceipt } from '../../src/models/OutboxReceipt.js';
import { OutgoingMail } from '../../src/models/OutgoingMail.js';
import { RefreshToken } from '../../src/models/RefreshToken.js';
import { Session } from '../../src/models/Session.js';
import { VerificationCode } from '../../src/models/VerificationCode.js';
import { getQueue } from '../../src/queues/jobQueue.js';
import { pruneSchedule } from '../../src/queues/pruneSchedule.js';
import { MAIL_QUEUE_NAME } from '../../src/services/mail/outgoing/outgoingMail.js';
import { createAdminClient, generateEmail } from '../helpers/accountFixtures.js';
import { importFile } from '../helpers/importFixtures.js';
import { buildDeliveryReport, receiveMail, sendMessageFixture } from '../helpers/mailFixtures.js';
import { createLeadFixture } from '../helpers/salesFixtures.js';
import { postLogin, readSession } from '../helpers/sessionFixtures.js';
import { pullChanges, queryWorkspace } from '../helpers/syncFixtures.js';

const PAST_DATE = new Date('2000-01-01');
const FUTURE_DATE = new Date('2099-01-01');

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function createNotification({ workspace, member }, { read, ageDays }) {
  return Notification.create({
    workspaceId: workspace.id,
    memberId: member.id,
    kind: 'lead_assigned',
    title: 'Raman',
    read,
    updatedAt: subDays(new Date(), ageDays),
  });
}

test.each([
  ['deletes an expired', PAST_DATE, 0],
  ['keeps a valid', FUTURE_DATE, 1],
])('%s verification code', async (_description, expiresAt, expectedCount) => {
  const where = { userId: admin.user.id, purpose: 'verify_email' };
  await VerificationCode.create({ ...where, codeHash: 'hash', expiresAt });

  await pruneSchedule.runTask();

  expect(await VerificationCode.count({ where })).toBe(expectedCount);
});

test.each([
  ['deletes an old session with an expired', PAST_DATE, 0],
  ['keeps an old session with a valid', FUTURE_DATE, 1],
])('%s refresh token', async (_description, expiresAt, expectedCount) => {
  const { claims } = await readSession(postLogin(admin.user));
  await RefreshToken.update({ expiresAt }, { where: { sessionId: claims.sid } });
  await queryWorkspace(admin, 'UPDATE sessions SET created_at = $createdAt WHERE id = $id', {
    id: claims.sid,
    createdAt: PAST_DATE,
  });

  await pruneSchedule.runTask();

  expect(await Session.count({ where: { id: claims.sid } })).toBe(expectedCount);
});

test.each([
  ['deletes', 'sent', 31, 0],
  ['deletes', 'failed', 31, 0],
  ['keeps', 'sent', 29, 1],
])('%s %s account mail after %i days', async (_action, status, ageDays, expectedCount) => {
  const { id } = await OutgoingMail.create({ status, createdAt: subDays(new Date(), ageDays) });

  await pruneSchedule.runTask();

  expect(await OutgoingMail.count({ where: { id } })).toBe(expectedCount);
});

test.each([
  ['deletes', 32, 0],
  ['keeps', 0, 1],
])('%s a daily mail count after %i days', async (_action, ageDays, expectedCount) => {
  await queryWorkspace(
    admin,
    'INSERT INTO mail_usage VALUES (current_date - $ageDays::integer, $workspaceId, $userId, 1)',
    { ageDays, userId: admin.user.id },
  );

  await pruneSchedule.runTask();

  const sql = 'SELECT 1 FROM mail_usage WHERE used_by_workspace_id = $workspaceId';
  expect(await queryWorkspace(admin, sql)).toHaveLength(expectedCount);
});

test.each([
  ['deletes', 731, 0],
  ['keeps', 729, 1],
])('%s an outbox receipt after %i days', async (_action, ageDays, expectedCount) => {
  await createLeadFixture(admin);
  await queryWorkspace(
    admin,
    'UPDATE outbox_receipts SET created_at = $createdAt WHERE workspace_id = $workspaceId',
    { createdAt: subDays(new Date(), ageDays) },
  );

  await pruneSchedule.runTask();

  const where = { workspaceId: admin.workspace.id };
  expect(await OutboxReceipt.count({ where })).toBe(expectedCount);
});

test('removes old read notifications through each workspace’s change feed', async () => {
  const cases = [];
  for (const client of [admin, await createAdminClient()]) {
    const { id } = await createNotification(client, { read: true, ageDays: 91 });
    const { syncedAt } = await pullChanges(client, 'notifications');
    cases.push({ client, id, syncedAt });
  }

  await pruneSchedule.runTask();

  for (const { client, id, syncedAt } of cases) {
    expect(await pullChanges(client, 'notifications', syncedAt)).toHaveProperty('removedIds', [id]);
  }
});

test.each([
  { read: false, ageDays: 179 },
  { read: true, ageDays: 89 },
])('keeps a notification with %j', async (values) => {
  await createNotification(admin, values);

  await pruneSchedule.runTask();

  expect(await admin.getData('/notifications')).toHaveLength(1);
});

test('deletes an unread notification after 180 days', async () => {
  await createNotification(admin, { read: false, ageDays: 181 });

  await pruneSchedule.runTask();

  expect(await admin.getData('/notifications')).toEqual([]);
});

async function sendOldMessage(ageDays) {
  const lead = await createLeadFixture(admin, { email: generateEmail() });
  const sentMessage = await sendMessageFixture(admin, 'lead', lead);
  await OutgoingMail.update(
    { createdAt: subDays(new Date(), ageDays) },
    { where: { workspaceId: admin.workspace.id } },
  );
  return sentMessage;
}

test.each([
  ['deletes', 31, 0],
  ['keeps', 29, 1],
])('%s the relay copy of a sent message after %i days', async (_action, ageDays, expectedCount) => {
  const { message } = await sendOldMessage(ageDays);

  await pruneSchedule.runTask();

  expect(await OutgoingMail.count({ where: { activityId: message.id } })).toBe(expectedCount);
  expect(await admin.getData(`/activities/${message.id}`)).toEqual(message);
});

test('keeps an old bounced message retryable', async () => {
  const { message, mail } = await sendOldMessage(31);
  await receiveMail(admin, buildDeliveryReport(mail));

  await pruneSchedule.runTask();

  expect(await admin.http.post(`/messages/${message.id}/retry`)).toHaveProperty('status', 200);
});

test('refuses to retry a message that bounces after its copy was pruned', async () => {
  const { message, mail } = await sendOldMessage(31);
  await pruneSchedule.runTask();

  await receiveMail(admin, buildDeliveryReport(mail));

  expect(await admin.http.post(`/messages/${message.id}/retry`)).toHaveProperty('status', 404);
});

test.each([
  ['deletes', 'processed', 31, 0],
  ['keeps', 'processed', 29, 1],
  ['keeps', 'failed', 31, 1],
])('%s %s inbound mail after %i days', async (_action, status, ageDays, expectedCount) => {
  const { id } = await InboundMail.create({
    workspaceId: admin.workspace.id,
    mailbox: 'support',
    envelopeSender: generateEmail(),
    status,
  });
  await queryWorkspace(admin, 'UPDATE inbound_mails SET created_at = $createdAt WHERE id = $id', {
    id,
    createdAt: subDays(new Date(), ageDays),
  });

  await pruneSchedule.runTask();

  expect(await InboundMail.count({ where: { id } })).toBe(expectedCount);
});

test.each([
  ['deletes', 91, 0],
  ['keeps', 89, 1],
])('%s an import after %i days, and keeps its leads', async (_action, ageDays, expectedCount) => {
  const { id } = await importFile(admin, 'leads', 'Name\nPriya Raman');
  await Import.update({ finishedAt: subDays(new Date(), ageDays) }, { where: { id } });

  await pruneSchedule.runTask();

  expect(await admin.getData('/imports')).toHaveLength(expectedCount);
  expect(await admin.getData('/leads')).toHaveLength(1);
});

test('keeps no finished job', async () => {
  await sendOldMessage(0);

  await expect
    .poll(() => getQueue(MAIL_QUEUE_NAME).getJobCounts('active', 'completed', 'failed'))
    .toEqual({ active: 0, completed: 0, failed: 0 });
});
