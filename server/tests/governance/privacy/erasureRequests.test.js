import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { Erasure } from '../../../src/models/Erasure.js';
import { Lead } from '../../../src/models/Lead.js';
import { buildMemberContext } from '../../../src/services/core/access/actors.js';
import { queueBatchTask } from '../../../src/services/core/batchTasks/batchTasks.js';
import { insertRecord } from '../../../src/services/core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../../src/services/core/records/transactions.js';
import { encryptJson } from '../../../src/services/core/secrets/encryption.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { ERASURE_TASK } from '../../../src/services/governance/privacy/erasureTask.js';
import { createRedactor } from '../../../src/services/governance/privacy/redaction.js';
import { scanTablePage } from '../../../src/services/governance/privacy/tableScan.js';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { erasePerson } from '../../helpers/privacyFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { listNotificationKinds } from '../../helpers/ticketFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function postErasure(body) {
  return admin.http.post('/privacy/erasures').send(body);
}

test('erases a person without an email address by recordId', async () => {
  const lead = await createLeadFixture(admin, { email: null, phone: '+1 207 555 0142' });

  await postErasure({ recordId: lead.id }).expect(200);

  await expect
    .poll(() => admin.getData('/leads'))
    .toMatchObject([{ lastName: 'Erased person', phone: null }]);
});

test("answers 404 for another workspace's recordId", async () => {
  const lead = await createLeadFixture(await createAdminClient());

  expect((await postErasure({ recordId: lead.id })).status).toBe(404);
});

test.each([
  ['neither', {}],
  ['both', { email: generateEmail(), recordId: randomUUID() }],
])('refuses %s of email and recordId', async (_description, body) => {
  expect((await postErasure(body)).body.error.code).toBe('VALIDATION_FAILED');
});

test("clears a failed job's error that has the address", async () => {
  const [id, email] = [randomUUID(), generateEmail()];
  await queryRows(
    {},
    `INSERT INTO bullmq.job (queue, id, seq, name, state, added_at_ms, failed_reason)
     VALUES ('erasure-test', $id, 0, 'send', 'failed', 0, $reason)`,
    { id, reason: `550 <${email}> is unknown` },
  );

  await erasePerson(admin, email);

  const sql = 'DELETE FROM bullmq.job WHERE id = $id RETURNING failed_reason AS reason';
  expect(await queryRows({}, sql, { id })).toEqual([{ reason: null }]);
});

test('a batch has the extended statement timeout', async () => {
  const systemContext = await findSystemContext(admin.workspace.id, 'maintenance');
  const person = { emails: [generateEmail()], identifiers: [], details: [], recordIds: [] };

  const rows = await runInTransaction(systemContext, async (context) => {
    const { id } = await insertRecord(context, Erasure, {
      encryptedPerson: encryptJson(context, person),
      tableName: 'attachments',
    });
    await ERASURE_TASK.runBatch(context, { id });
    return queryRows(context, "SELECT current_setting('statement_timeout') AS timeout");
  });

  expect(rows).toEqual([{ timeout: '30min' }]);
});

test("an export's scan, which is outside a transaction, has the extended timeout", async () => {
  const { id } = await createLeadFixture(admin);
  const context = await findSystemContext(admin.workspace.id, 'maintenance');
  const person = { emails: [generateEmail()], identifiers: [], details: [], recordIds: [] };
  const table = { model: Lead, ownRowSql: "current_setting('statement_timeout') = '30min'" };

  const page = await scanTablePage(context, table, { person, redactor: createRedactor(person) });

  expect((await page.matches.next()).value).toMatchObject({ row: { id }, isOwn: true });
});

test('notifies the admin when a job finishes what the request left', async () => {
  const systemContext = await findSystemContext(admin.workspace.id, 'maintenance');
  const person = { emails: [generateEmail()], identifiers: [], details: [], recordIds: [] };

  await runInTransaction(buildMemberContext(systemContext, admin.member), async (context) => {
    const { id } = await insertRecord(context, Erasure, {
      encryptedPerson: encryptJson(context, person),
      tableName: 'history_entries',
      createdAt: new Date(0),
    });
    await queueBatchTask(context, ERASURE_TASK, { id });
  });

  await expect.poll(() => listNotificationKinds(admin)).toEqual(['erasure_completed']);
});
