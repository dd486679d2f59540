import { expect, onTestFinished, test } from 'vitest';
import { createReleaseDatabase } from '../helpers/releaseDatabase.js';

const ATTACHMENTS_SQL = 'TABLE attachments ORDER BY file_name';

test("an upgrade from 1.1.0 makes an attachment's message its parent", async () => {
  const database = await createReleaseDatabase('1.1.0');
  onTestFinished(database.removeDatabase);
  const [ticketFile, leadFile] = await database.queryRows(ATTACHMENTS_SQL);

  await database.applyMigrations();

  expect(await database.queryRows(ATTACHMENTS_SQL)).toMatchObject([
    {
      file_name: 'order.txt',
      parent_entity: 'ticket-messages',
      parent_id: ticketFile.ticket_message_id,
    },
    { file_name: 'rates.txt', parent_entity: 'activities', parent_id: leadFile.activity_id },
    { file_name: 'unsent.txt', parent_entity: null, parent_id: null },
  ]);
});
