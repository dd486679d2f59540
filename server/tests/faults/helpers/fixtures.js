import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { createHttpClient, createMemberClient, readData } from '../../helpers/apiClient.js';
import { uploadFile } from '../../helpers/importFixtures.js';
import { mailRecorder, queryDatabase } from './cluster.js';

export const RECIPIENT_COUNT = 500;
export const IMPORT_ROW_COUNT = 10_000;

/** Registers and verifies a user over HTTP, and returns the client for their new workspace. */
export async function registerAdmin() {
  const email = `${randomUUID()}@example.com`;
  const { accessToken, refreshToken, user } = await readData(
    createHttpClient()
      .post('/auth/register')
      .send({ email, password: randomUUID(), displayName: 'Ada Admin' }),
  );
  const http = createHttpClient(accessToken);

  await expect.poll(() => mailRecorder.listMails(email)).toHaveLength(1);
  const [code] = mailRecorder.listMails(email)[0].text.match(/^\d{6}$/m);
  await readData(http.post('/auth/verify-email').send({ code }));

  const membership = await readData(
    http.post('/workspaces').send({ name: 'Acme', currency: 'USD' }),
  );
  return { ...createMemberClient({ ...membership, user }), refreshToken };
}

export async function countRows({ workspace }, tableName, conditionSql = 'true') {
  const [{ count }] = await queryDatabase(
    `SELECT count(*)::integer FROM ${tableName} WHERE workspace_id = $1 AND ${conditionSql}`,
    [workspace.id],
  );
  return count;
}

/** Returns the list that collects the "changes" events of a socket on `server`. */
export async function subscribeToChanges({ accessToken }, server) {
  const socket = io(server.url, {
    auth: { accessToken },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => socket.disconnect());

  const events = [];
  socket.on('changes', (event) => events.push(event));
  await once(socket, 'connect');
  return events;
}

/** Starts a campaign to RECIPIENT_COUNT leads, and returns once the relay has its first message. */
export async function startCampaign(admin, sendOptions = {}) {
  const { id: workspaceId } = admin.workspace;
  await queryDatabase(
    `INSERT INTO leads (workspace_id, id, last_name, source, email)
     SELECT $1, gen_random_uuid(), 'Raman', 'import', number || '@example.com'
     FROM generate_series(1, $2) AS number`,
    [workspaceId, RECIPIENT_COUNT],
  );
  await readData(
    admin.http.patch(`/workspaces/${workspaceId}`).send({ postalAddress: '18 Wharf Street' }),
  );

  const subject = randomUUID();
  const { id } = await admin.createRecord('campaigns', { name: 'News', subject, body: 'Hello' });
  await readData(admin.http.post(`/campaigns/${id}/send`).send(sendOptions));

  const listRecipients = () =>
    mailRecorder.listMails().flatMap((mail) => (mail.subject === subject ? mail.recipients : []));
  await expect.poll(listRecipients).not.toEqual([]);
  return { id, listRecipients, getCampaign: () => admin.getData(`/campaigns/${id}`) };
}

/** Starts an import, and returns a function that reads it once its first batch has committed. */
export async function startImport(admin) {
  // The rows have no email, so de-duplication cannot hide a row that is imported twice.
  const content = `Name\n${'Raman\n'.repeat(IMPORT_ROW_COUNT)}`;
  const { id } = await readData(uploadFile(admin, 'leads', content));
  await readData(admin.http.post(`/imports/${id}/start`));

  const getImport = () => admin.getData(`/imports/${id}`);
  await expect.poll(getImport).not.toMatchObject({ processedCount: 0 });
  return getImport;
}
