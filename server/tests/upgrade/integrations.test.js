import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

let database;

beforeAll(async () => {
  database = await createReleaseDatabase('1.1.0');
  await database.queryRows(
    `INSERT INTO integration_links (workspace_id, id, integration_id, record_type, external_id, created_at)
     SELECT workspace_id, gen_random_uuid(), id, input.* FROM integrations, (VALUES
       ('company', 'Fjord Cycles', now()),
       ('contact', 'customer', now() - interval '1 day'),
       ('lead', 'customer', now())
     ) AS input`,
  );
  await database.applyMigrations();
});

afterAll(() => database.removeDatabase());

test('an upgrade from 1.1.0 gives each link its account, and restarts the cursors', async () => {
  const rows = await database.queryRows(
    `SELECT DISTINCT links.account_id = integrations.account_id AS "isSameAccount", cursors
     FROM integration_links links JOIN integrations ON integrations.id = integration_id`,
  );

  expect(rows).toEqual([{ isSameAccount: true, cursors: {} }]);
});

test("an upgrade from 1.1.0 does not take a company's contact for a company", async () => {
  const rows = await database.queryRows(
    "SELECT record_type FROM integration_links WHERE external_id = 'Fjord Cycles'",
  );

  expect(rows).toEqual([{ record_type: 'company_contact' }]);
});

test("an upgrade from 1.1.0 exempts only a customer's later lead from conversion", async () => {
  const rows = await database.queryRows(
    'SELECT external_id FROM integration_links WHERE converted_at IS NOT NULL',
  );

  expect(rows).toEqual([{ external_id: 'customer' }]);
});
