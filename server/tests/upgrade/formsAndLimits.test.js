import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

let database;
let source;
let leadId;

beforeAll(async () => {
  database = await createReleaseDatabase('1.1.0');
  [source] = await database.queryRows(
    "UPDATE capture_sources SET enabled = false WHERE kind = 'landing_page' RETURNING *",
  );
  const event = {
    type: 'lead_captured',
    sourceKind: source.kind,
    sourceName: source.name,
    isRepeat: true,
  };
  [{ parent_id: leadId }] = await database.queryRows(
    `INSERT INTO activities (workspace_id, id, parent_type, parent_id, kind, event, at)
     SELECT workspace_id, gen_random_uuid(), 'lead', id, 'note', $2, now() FROM leads
     WHERE workspace_id = $1 AND source <> 'landing_page' LIMIT 1
     RETURNING parent_id`,
    [source.workspace_id, event],
  );

  await database.applyMigrations();
});

afterAll(() => database.removeDatabase());

test('an upgrade marks the form of a page whose source is disabled', async () => {
  const pages = await database.queryRows(
    'SELECT is_form_enabled FROM landing_pages WHERE id = $1',
    [source.id],
  );

  expect(pages).toEqual([{ is_form_enabled: false }]);
});

test('an upgrade links a lead to the page of its repeat capture', async () => {
  const [lead] = await database.queryRows('SELECT other_source_refs FROM leads WHERE id = $1', [
    leadId,
  ]);

  expect(lead.other_source_refs).toContain(source.id);
});

test('an upgrade gives no existing workspace a lower mail limit', async () => {
  expect(await database.queryRows('SELECT DISTINCT daily_mail_limit FROM workspaces')).toEqual([
    { daily_mail_limit: null },
  ]);
});
