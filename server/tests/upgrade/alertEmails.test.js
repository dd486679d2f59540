import { expect, onTestFinished, test } from 'vitest';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

test('an upgrade from 1.1.0 makes no stored notification due for an alert email', async () => {
  const database = await createReleaseDatabase('1.1.0');
  onTestFinished(database.removeDatabase);

  await database.applyMigrations();

  expect(await database.queryRows('SELECT DISTINCT notified_at FROM notifications')).toEqual([
    { notified_at: null },
  ]);
});
