import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

const UPDATED_AT = new Date('2026-03-04T10:00:00Z');

let database;

beforeAll(async () => {
  database = await createReleaseDatabase('1.1.0');
  await database.queryRows(
    `INSERT INTO leads
       (workspace_id, id, source_ref, updated_at, source, first_name, last_name, email, phone)
     SELECT (SELECT workspace_id FROM leads LIMIT 1), gen_random_uuid(), 'upgrade',
       '${UPDATED_AT.toISOString()}', *
     FROM (VALUES
       ('social', '', 'LinkedIn lead', NULL, NULL),
       ('web_form', 'Ana', 'Silva', 'ana@visitor.example', NULL),
       ('web_form', 'Cy', '555 0101', NULL, '555 0101'),
       ('web_form', 'Rosa', 'Rosa@visitor.example', 'rosa@visitor.example', NULL)
     ) AS input`,
  );
  await database.applyMigrations();
});

afterAll(() => database.removeDatabase());

test('an upgrade from 1.1.0 clears the last names that a capture invented', async () => {
  const leads = await database.queryRows(
    "SELECT last_name, updated_at FROM leads WHERE source_ref = 'upgrade' ORDER BY first_name",
  );

  expect(leads).toEqual(
    ['', 'Silva', '', ''].map((name) => ({ last_name: name, updated_at: UPDATED_AT })),
  );
});

test('an upgrade from 1.1.0 indexes the email of every lead and contact', async () => {
  const expectedRows = await database.queryRows(
    `SELECT id, lower(email) AS email FROM leads WHERE email IS NOT NULL
     UNION ALL SELECT id, lower(email) FROM contacts WHERE email IS NOT NULL ORDER BY id`,
  );

  const rows = await database.queryRows(
    'SELECT record_id AS id, email FROM person_emails ORDER BY id',
  );

  expect(rows).toEqual(expectedRows);
});
