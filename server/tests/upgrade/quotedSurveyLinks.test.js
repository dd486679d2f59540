import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

const SURVEY_URL = `https://crm.example.com/public/surveys/${'0a1b'.repeat(10)}?rating=5`;
const QUOTED_TEXT = `Grüße \\ ${SURVEY_URL}\n> ${SURVEY_URL.slice(0, 50)}\n> ${SURVEY_URL.slice(50)}`;
const EXPECTED_TEXT = 'Grüße \\ [link removed]\n> [link removed]';

let database;

beforeAll(async () => {
  database = await createReleaseDatabase('1.1.0');
  for (const tableName of ['ticket_messages', 'activities']) {
    await database.queryRows(
      `UPDATE ${tableName} SET direction = 'in', created_at = now(), body = $1,
         mail = mail || jsonb_build_object('quotedText', $1::text)
       WHERE mail IS NOT NULL`,
      [QUOTED_TEXT],
    );
  }
  await database.queryRows(
    "UPDATE attachments SET content_type = 'message/rfc822', created_at = now(), content = $1",
    [Buffer.from(QUOTED_TEXT)],
  );

  await database.applyMigrations();
});

afterAll(() => database.removeDatabase());

test.each(['ticket_messages', 'activities'])(
  'an upgrade from 1.1.0 removes survey links from %s',
  async (tableName) => {
    const rows = await database.queryRows(
      `SELECT DISTINCT body, mail ->> 'quotedText' AS "quotedText"
       FROM ${tableName} WHERE mail IS NOT NULL`,
    );

    expect(rows).toEqual([{ body: EXPECTED_TEXT, quotedText: EXPECTED_TEXT }]);
  },
);

test('an upgrade from 1.1.0 removes survey links from an attached email', async () => {
  const content = Buffer.from(EXPECTED_TEXT);

  const rows = await database.queryRows('SELECT DISTINCT content, size FROM attachments');

  expect(rows).toEqual([{ content, size: content.length }]);
});
