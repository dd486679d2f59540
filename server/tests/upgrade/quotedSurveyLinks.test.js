import { afterAll, beforeAll, expect, test } from 'vitest';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

const SURVEY_URL = `https://crm.example.com/public/surveys/${'0a1b'.repeat(10)}?rating=5`;
const QUOTED_TEXT = `Grüße \\ ${SURVEY_URL}\n> ${SURVEY_URL.slice(0, 50)}\n> ${SURVEY_URL.slice(50)}`;
const EXPECTED_TEXT = 'Grüße \\ [link removed]\n> [link removed]';

const FILE_CASES = [
  ['plain.eml', 'message/rfc822', QUOTED_TEXT, EXPECTED_TEXT],
  ['base64.eml', 'message/rfc822', buildBase64Part(QUOTED_TEXT), buildBase64Part(EXPECTED_TEXT)],
  ['page.html', 'text/html', QUOTED_TEXT, EXPECTED_TEXT],
  ['checksum.txt', 'text/plain', `\n\n${'a'.repeat(41)}`, `\n\n${'a'.repeat(41)}`],
  ['signed.pdf', 'application/pdf', QUOTED_TEXT, QUOTED_TEXT],
];

let database;

function buildBase64Part(text) {
  const lines = Buffer.from(text)
    .toString('base64')
    .match(/.{1,76}/g);
  return ['Content-Transfer-Encoding: base64', '', ...lines, '', '--end--'].join('\r\n');
}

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
    'UPDATE surveys SET sent_at = now(), answered_at = NULL, rating = NULL, comment = NULL',
  );
  for (const [fileName, contentType, text] of FILE_CASES) {
    await database.queryRows(
      `INSERT INTO attachments (workspace_id, id, ticket_message_id, file_name, content_type, content, size)
       SELECT workspace_id, gen_random_uuid(), id, $1, $2, $3, length($3::bytea)
       FROM ticket_messages WHERE direction = 'in' LIMIT 1`,
      [fileName, contentType, Buffer.from(text)],
    );
  }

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

test.each(FILE_CASES)(
  'an upgrade from 1.1.0 removes survey links only from emails and text files: %s',
  async (fileName, _contentType, _text, expectedText) => {
    const content = Buffer.from(expectedText);

    const sql = 'SELECT content, size FROM attachments WHERE file_name = $1';
    const rows = await database.queryRows(sql, [fileName]);

    expect(rows).toEqual([{ content, size: content.length }]);
  },
);
