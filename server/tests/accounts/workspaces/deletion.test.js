import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { OutgoingMail } from '../../../src/models/OutgoingMail.js';
import { Workspace } from '../../../src/models/Workspace.js';
import { getQueue } from '../../../src/queues/jobQueue.js';
import { mailQueue } from '../../../src/queues/mailQueue.js';
import { workspacePurgeQueue } from '../../../src/queues/workspacePurgeQueue.js';
import { purgeWorkspace } from '../../../src/services/accounts/workspaces/workspacePurge.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { createCampaignFixture, publishPageFixture } from '../../helpers/marketingFixtures.js';
import { readError } from '../../helpers/responses.js';
import { buildConversionItem, createLeadFixture } from '../../helpers/salesFixtures.js';
import { insertLeads, queryWorkspace } from '../../helpers/syncFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient({ name: 'Northfield' });
});

function postDeletion(name = 'Northfield') {
  return admin.http.post(`/workspaces/${admin.workspace.id}/delete`).send({ name });
}

test('refuses a name that differs from the workspace’s', async () => {
  const error = await readError(postDeletion('North'));

  expect(error).toEqual({ status: 400, code: 'WORKSPACE_NAME_MISMATCH' });
  expect(await admin.http.get('/leads')).toHaveProperty('status', 200);
});

describe('before the purge', () => {
  beforeEach(() => getQueue(workspacePurgeQueue.name).pause());
  afterEach(() => getQueue(workspacePurgeQueue.name).resume());

  test('refuses a member’s next request', async () => {
    const rep = await addMemberClient(admin, 'rep');

    await postDeletion();

    const error = await readError(rep.http.get('/sync/state'));
    expect(error).toEqual({ status: 403, code: 'NOT_A_MEMBER' });
  });

  test('returns 404 for the workspace’s public form', async () => {
    const { url } = await admin.createRecord('capture-sources', { kind: 'web_form', name: 'Site' });

    await postDeletion();

    const response = await createHttpClient().post(new URL(url).pathname).send({ name: 'Raman' });
    expect(response.status).toBe(404);
  });

  test('returns 404 for a published landing page', async () => {
    const { pathname } = new URL((await publishPageFixture(admin)).url);
    await createHttpClient().get(pathname).expect(200);

    await postDeletion();

    expect(await createHttpClient().get(pathname)).toHaveProperty('status', 404);
  });

  test('does not deliver queued mail', async () => {
    const workspaceId = admin.workspace.id;
    const mailTransport = { sendMail: vi.fn() };
    const { id } = await OutgoingMail.create({ workspaceId, message: { to: generateEmail() } });

    await postDeletion();
    await mailQueue.handleJob({ data: { id, workspaceId }, attemptsMade: 0 }, { mailTransport });

    expect(mailTransport.sendMail).not.toHaveBeenCalled();
  });

  test('lists the workspace for the sweep that recovers a lost job', async () => {
    await postDeletion();

    expect(await workspacePurgeQueue.findPendingRows()).toContainEqual({ id: admin.workspace.id });
  });
});

describe('the purge', () => {
  async function populateWorkspace(client) {
    const { member } = await addMemberClient(client, 'rep');
    await client.createRecord('routing-rules', { targetMemberIds: [member.id] });
    await client.createRecord('capture-sources', { kind: 'web_form', name: 'Site' });
    await client.http.post('/invitations').send({ email: generateEmail(), role: 'agent' });
    const lead = await createLeadFixture(client, { status: 'qualified' });
    await client.submitItem(buildConversionItem(lead));
    await createTicketFixture(client);
    await createCampaignFixture(client);
    await publishPageFixture(client);
  }

  /** Returns the workspace's row count for each table of the catalog that has any of its rows. */
  async function countRowsByTable(client) {
    const tables = await queryWorkspace(
      client,
      `SELECT table_name AS name FROM information_schema.columns
       WHERE table_schema = current_schema() AND column_name = 'workspace_id'`,
    );
    const countQueries = tables.map(
      ({ name }) => `SELECT '${name}' AS name, count(*)::integer AS "rowCount" FROM ${name}
        WHERE workspace_id = $workspaceId HAVING count(*) > 0`,
    );
    const counts = await queryWorkspace(client, countQueries.join(' UNION ALL '));
    return Object.fromEntries(counts.map(({ name, rowCount }) => [name, rowCount]));
  }

  async function deleteAndWaitForPurge() {
    await postDeletion();
    await expect.poll(() => Workspace.count({ where: { id: admin.workspace.id } })).toBe(0);
  }

  test('leaves no row in any table that has a workspace_id', async () => {
    await populateWorkspace(admin);
    await insertLeads(admin, 1500);
    expect(await countRowsByTable(admin)).toMatchObject({ leads: 1501, opportunities: 1 });

    await deleteAndWaitForPurge();

    expect(await countRowsByTable(admin)).toEqual({});
  });

  test('keeps the rows of another workspace', async () => {
    const otherAdmin = await createAdminClient();
    await populateWorkspace(otherAdmin);
    const expectedCounts = await countRowsByTable(otherAdmin);

    await deleteAndWaitForPurge();

    expect(await countRowsByTable(otherAdmin)).toEqual(expectedCounts);
  });

  test('keeps former members signed in', async () => {
    await deleteAndWaitForPurge();

    expect(await admin.getData('/me')).toMatchObject({ workspace: null, workspaces: [] });
  });

  test('ignores a workspace that is not marked deleted', async () => {
    await purgeWorkspace(admin.workspace.id);

    expect(await admin.getData('/stages')).toHaveLength(4);
  });
});
