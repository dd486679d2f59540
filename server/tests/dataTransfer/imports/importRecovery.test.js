import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { sequelize } from '../../../src/config/database.js';
import { settings } from '../../../src/config/settings.js';
import { Import } from '../../../src/models/Import.js';
import { ImportRow } from '../../../src/models/ImportRow.js';
import { Lead } from '../../../src/models/Lead.js';
import { IMPORT_BATCH_SIZE } from '../../../src/services/dataTransfer/imports/batchScheduling.js';
import { runImportJob } from '../../../src/services/dataTransfer/imports/importJob.js';
import { leadImporter } from '../../../src/services/dataTransfer/importers/leadImporter.js';
import { SCORING_LOCK_NAME } from '../../../src/services/sales/leads/scoring.js';
import { queryRows } from '../../../src/services/core/records/transactions.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { uploadFile, waitForImportState } from '../../helpers/importFixtures.js';
import { createLeadFixture } from '../../helpers/salesFixtures.js';
import { isBlockingOtherSession } from '../../helpers/locks.js';

const JOB_PROCESS_PATH = fileURLToPath(
  new URL('../../helpers/importJobProcess.js', import.meta.url),
);
const PROCESS_TIMEOUT_MS = 50_000;
const TEST_TIMEOUT_MS = 120_000;

const SECOND_BATCH_SIZE = 100;
const ROW_COUNT = IMPORT_BATCH_SIZE + SECOND_BATCH_SIZE;

// Only the last row has an email, so de-duplication cannot hide a row that is imported twice.
const LAST_ROW_EMAIL = 'last@example.com';
const ROWS = Array.from({ length: ROW_COUNT - 1 }, (_row, index) => `Raman ${index},\n`);
const CONTENT = `Name,Email\n${ROWS.join('')}Berg,${LAST_ROW_EMAIL}`;

let admin;
let workspaceId;
let draft;
beforeEach(async () => {
  admin = await createAdminClient();
  workspaceId = admin.workspace.id;
  draft = await readData(uploadFile(admin, 'leads', CONTENT));
});

/** An uncommitted lead with the last row's email stops the worker inside its second batch. */
async function killWorkerInSecondBatch() {
  const transaction = await sequelize.transaction();
  try {
    await Lead.create({ workspaceId, source: 'manual', email: LAST_ROW_EMAIL }, { transaction });
    await Import.update({ state: 'running' }, { where: { id: draft.id } });
    const worker = spawn(process.execPath, [JOB_PROCESS_PATH, workspaceId, draft.id], {
      stdio: 'inherit',
    });
    onTestFinished(() => worker.kill());
    const pendingExit = once(worker, 'exit');

    await vi.waitUntil(() => isBlockingOtherSession(transaction), PROCESS_TIMEOUT_MS);
    worker.kill('SIGKILL');
    await pendingExit;
  } finally {
    await transaction.rollback();
  }
}

test(
  'imports each row once when a worker is killed in mid-batch',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    await killWorkerInSecondBatch();

    const result = await waitForImportState(admin, draft, 'completed');

    expect(result).toMatchObject({ createdCount: ROW_COUNT, duplicateCount: 0 });
    expect(await Lead.count({ where: { workspaceId } })).toBe(ROW_COUNT);
  },
);

test('routes a new lead while an import batch is still being written', async () => {
  await admin.createRecord('routing-rules', {
    conditionField: 'any',
    conditionValue: '',
    mode: 'round_robin',
    targetMemberIds: [admin.member.id],
  });
  const transaction = await sequelize.transaction();
  onTestFinished(() => transaction.rollback());
  await Lead.create({ workspaceId, source: 'manual', email: LAST_ROW_EMAIL }, { transaction });
  await readData(admin.http.post(`/imports/${draft.id}/start`));
  await vi.waitUntil(() => isBlockingOtherSession(transaction), PROCESS_TIMEOUT_MS);

  const lead = await createLeadFixture(admin);

  expect(lead.ownerId).toBe(admin.member.id);
});

test('imports each row once when the start request is repeated', async () => {
  const startImport = () => readData(admin.http.post(`/imports/${draft.id}/start`));

  await Promise.all([startImport(), startImport()]);
  await waitForImportState(admin, draft, 'completed');

  expect(await startImport()).toMatchObject({ state: 'completed' });
  expect(await Lead.count({ where: { workspaceId } })).toBe(ROW_COUNT);
});

test('imports each row once when two jobs run at the same time', async () => {
  const job = { workspaceId, id: draft.id };
  await Import.update({ state: 'running' }, { where: job });

  await Promise.all([runImportJob(job, 0), runImportJob(job, 0)]);

  expect(await Lead.count({ where: { workspaceId } })).toBe(ROW_COUNT);
});

test('resumes a failed import after its last committed batch', async () => {
  const conflictingRow = await ImportRow.create({
    workspaceId,
    importId: draft.id,
    rowNumber: ROW_COUNT + 1,
    outcome: 'rejected',
    label: '',
    issues: [],
  });
  await readData(admin.http.post(`/imports/${draft.id}/start`));
  const failedImport = await waitForImportState(admin, draft, 'failed');
  await conflictingRow.destroy();

  await readData(admin.http.post(`/imports/${draft.id}/start`));
  await waitForImportState(admin, draft, 'completed');

  expect(failedImport.createdCount).toBe(IMPORT_BATCH_SIZE);
  expect(await Lead.count({ where: { workspaceId } })).toBe(ROW_COUNT);
});

test('marks an import as failed only after its concurrent batch has committed', async () => {
  const job = { workspaceId, id: draft.id };
  const { createRecords } = leadImporter;
  vi.spyOn(leadImporter, 'createRecords').mockImplementation((context, drafts, importRecord) =>
    drafts.length === IMPORT_BATCH_SIZE
      ? Promise.reject(new Error('First batch failed'))
      : createRecords(context, drafts, importRecord),
  );
  onTestFinished(() => vi.restoreAllMocks());
  await Import.update({ state: 'running' }, { where: job });

  await expect(runImportJob(job, 0)).rejects.toThrow('First batch failed');

  const failedImport = await Import.findOne({ where: job, raw: true });
  expect(failedImport).toMatchObject({ state: 'failed', createdCount: SECOND_BATCH_SIZE });
});

/** Reserves every pooled connection but one, and passes a transaction on one of them. */
async function runWithOneFreeConnection(callback) {
  const transactions = await Promise.all(
    Array.from({ length: settings.databasePoolSize - 1 }, () => sequelize.transaction()),
  );
  try {
    return await callback(transactions[0]);
  } finally {
    await Promise.all(transactions.map((transaction) => transaction.rollback()));
  }
}

test('holds no scoring lock while a batch waits for its routing connection', async () => {
  const { id } = await readData(uploadFile(admin, 'leads', 'Name,Email\nBerg,berg@example.com'));
  await Import.update({ state: 'running' }, { where: { id } });

  const [{ isLockAvailable }] = await runWithOneFreeConnection(async (transaction) => {
    const pendingJob = runImportJob({ workspaceId, id }, 0);
    onTestFinished(() => pendingJob);
    await vi.waitUntil(() => sequelize.connectionManager.pool.waiting > 0, PROCESS_TIMEOUT_MS);
    return queryRows(
      { workspaceId, transaction },
      `SELECT pg_try_advisory_xact_lock(hashtext($workspaceId), hashtext($lockName))
         AS "isLockAvailable"`,
      { lockName: SCORING_LOCK_NAME },
    );
  });

  expect(isLockAvailable).toBe(true);
});
