import { expect, onTestFinished, test } from 'vitest';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

test('an upgrade from 1.1.0 counts a bounce as hard if it suppressed its address', async () => {
  const database = await createReleaseDatabase('1.1.0');
  onTestFinished(database.removeDatabase);
  const [recipient] = await database.queryRows(
    'UPDATE campaign_recipients SET bounced_at = now() RETURNING *',
  );
  await database.queryRows('DELETE FROM suppressions');
  await database.queryRows(
    "INSERT INTO suppressions (workspace_id, id, email, reason) VALUES ($1, gen_random_uuid(), $2, 'bounced')",
    [recipient.workspace_id, recipient.email],
  );

  await database.applyMigrations();

  expect(
    await database.queryRows(
      `SELECT email, hard_bounced_count FROM campaign_recipients
       JOIN campaigns ON campaigns.id = campaign_id WHERE is_hard_bounce AND campaign_id = $1`,
      [recipient.campaign_id],
    ),
  ).toEqual([{ email: recipient.email, hard_bounced_count: 1 }]);
});
