import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { TrashBatch } from '../../src/models/TrashBatch.js';
import { TrashEntry } from '../../src/models/TrashEntry.js';
import { insertDerivedRecords } from '../../src/services/core/records/recordStore.js';
import { createAdminClient } from '../helpers/accountFixtures.js';
import { queryWorkspace } from '../helpers/syncFixtures.js';
import { restoreRecord } from '../helpers/trashFixtures.js';

// The first release with a trash wrote this file. Change it only as a migration changes those rows.
const FIXTURE_URL = new URL('../fixtures/trashedRecords.json', import.meta.url);

async function loadTrash(admin) {
  const [stage] = await admin.getData('/stages');
  const text = (await readFile(FIXTURE_URL, 'utf8'))
    .replaceAll('WORKSPACE_ID', admin.workspace.id)
    .replaceAll('MEMBER_ID', admin.member.id)
    .replaceAll('STAGE_ID', stage.id);
  const { entries, batches } = JSON.parse(text);

  const context = { workspaceId: admin.workspace.id };
  await insertDerivedRecords(context, TrashEntry, entries, { deletedAt: new Date() });
  await insertDerivedRecords(context, TrashBatch, batches);
  return { entries, batches };
}

test('restores every row that an earlier release trashed', async () => {
  const admin = await createAdminClient();
  const { entries, batches } = await loadTrash(admin);

  for (const entry of entries) {
    await restoreRecord(admin, entry);
  }

  for (const { tableName, rows } of batches) {
    const sql = `SELECT id FROM ${tableName} WHERE workspace_id = $workspaceId`;
    expect(await queryWorkspace(admin, sql)).toEqual(
      expect.arrayContaining(rows.map(({ id }) => ({ id }))),
    );
  }
});
