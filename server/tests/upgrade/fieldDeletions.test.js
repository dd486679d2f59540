import { expect, onTestFinished, test } from 'vitest';
import { FIELD_DELETION_TASK } from '../../src/services/core/customFields/customFieldDeletion.js';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

test('an upgrade from 1.1.0 turns an unfinished field deletion into a batch task', async () => {
  const database = await createReleaseDatabase('1.1.0');
  onTestFinished(database.removeDatabase);
  const [payload] = await database.queryRows(
    `INSERT INTO custom_field_deletions
     SELECT id, gen_random_uuid(), 'leads' FROM workspaces LIMIT 1
     RETURNING id, entity`,
  );

  await database.applyMigrations();

  expect(await database.queryRows('SELECT name, payload FROM batch_tasks')).toEqual([
    { name: FIELD_DELETION_TASK.name, payload },
  ]);
});
