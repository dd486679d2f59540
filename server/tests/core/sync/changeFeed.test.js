import { keyBy } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { createLead } from '../../../src/services/sales/leads/leads.js';
import { queryRows, runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { listIds, readError } from '../../helpers/responses.js';
import { createLeadFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';
import {
  EARLIEST_INSTANT,
  insertLeads,
  pullChanges,
  pullRecentChanges,
  readAllPages,
} from '../../helpers/syncFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

test('returns only the changes after syncedAt', async () => {
  await createLeadFixture(admin);
  const { syncedAt } = await pullChanges(admin, 'leads');

  const newLead = await createLeadFixture(admin);

  expect(await pullChanges(admin, 'leads', syncedAt)).toHaveProperty('records', [newLead]);
});

test('reports a deleted record as removed', async () => {
  const lead = await createLeadFixture(admin);

  await admin.submitDelete('leads', lead);

  expect(await pullChanges(admin, 'leads')).toMatchObject({ records: [], removedIds: [lead.id] });
});

test('pages through records that share one commit time', async () => {
  await insertLeads(admin, 7);

  const query = { updatedSince: EARLIEST_INSTANT, limit: 3 };
  const { records } = await readAllPages(admin, 'leads', query);

  expect(listIds(records).sort()).toEqual(listIds(await admin.getData('/leads')).sort());
});

test('leaves the changes made after the first page to the next pull', async () => {
  await insertLeads(admin, 2);
  const query = { updatedSince: EARLIEST_INSTANT, limit: 1 };
  const { body: firstPage } = await admin.http.get('/leads').query(query);
  const laterLead = await createLeadFixture(admin);

  const cursor = firstPage.meta.nextCursor;
  const { meta } = (await admin.http.get('/leads').query({ ...query, cursor })).body;

  expect(meta.nextCursor).toBeNull();
  expect(await pullChanges(admin, 'leads', meta.syncedAt)).toHaveProperty('records', [laterLead]);
});

test('delivers a transaction that commits after a later one was pulled', async () => {
  const systemContext = await findSystemContext(admin.workspace.id, 'maintenance');
  const { lateLead, firstPull } = await runInTransaction(systemContext, async (context) => {
    const uncommittedLead = await createLead(context, { lastName: 'Late' });
    await createLeadFixture(admin);
    return { lateLead: uncommittedLead, firstPull: await pullChanges(admin, 'leads') };
  });

  const secondPull = await pullChanges(admin, 'leads', firstPull.syncedAt);

  expect(listIds(secondPull.records)).toEqual([lateLead.id]);
});

test('delivers one transaction to each workspace that it changed', async () => {
  const clients = [admin, await createAdminClient()];
  const leads = await Promise.all(clients.map((client) => createLeadFixture(client)));
  const firstPulls = await Promise.all(clients.map((client) => pullChanges(client, 'leads')));

  const sql = `UPDATE leads SET last_name = 'Renamed' WHERE id = ANY($ids::uuid[])`;
  await queryRows({}, sql, { ids: listIds(leads) });

  const secondPulls = await Promise.all(
    clients.map((client, index) => pullChanges(client, 'leads', firstPulls[index].syncedAt)),
  );
  expect(secondPulls).toMatchObject(
    leads.map(({ id }) => ({ records: [{ id, lastName: 'Renamed' }] })),
  );
});

test.each([
  ['the lead feed', (updatedSince) => readAllPages(admin, 'leads', { updatedSince, limit: 10 })],
  ['the sync state', (updatedSince) => pullRecentChanges(admin, 'leads', updatedSince)],
])(
  '%s keeps a replica exact while eight writers commit concurrently',
  async (_source, pullLeads) => {
    const replica = {};
    let syncedAt = EARLIEST_INSTANT;
    let isWriting = true;

    async function writeLeads() {
      for (let roundIndex = 0; roundIndex < 4; roundIndex += 1) {
        await admin.updateRecord('leads', await createLeadFixture(admin), { phone: '555 0101' });
        await admin.submitDelete('leads', await createLeadFixture(admin));
      }
    }

    async function updateReplica() {
      const changes = await pullLeads(syncedAt);
      Object.assign(
        replica,
        keyBy(changes.records, (lead) => lead.id),
      );
      changes.removedIds.forEach((id) => delete replica[id]);
      syncedAt = changes.syncedAt;
    }

    const pendingWrites = Promise.all(Array.from({ length: 8 }, writeLeads)).finally(() => {
      isWriting = false;
    });
    while (isWriting) {
      await updateReplica();
    }
    await pendingWrites;
    await updateReplica();

    expect(replica).toEqual(keyBy(await admin.getData('/leads'), (lead) => lead.id));
  },
);

test('requires a resync only when the backlog exceeds 5,000 changes', async () => {
  const getFirstPage = () => admin.http.get('/leads').query({ updatedSince: EARLIEST_INSTANT });

  await insertLeads(admin, 5000);
  expect(await getFirstPage()).toHaveProperty('body.meta.resyncRequired', false);

  await insertLeads(admin, 1);
  expect(await getFirstPage()).toHaveProperty('body.meta.resyncRequired', true);
});

test.each(['not JSON', '{"value":"tomorrow","id":"1"}'])('refuses the cursor %s', async (text) => {
  const query = { updatedSince: EARLIEST_INSTANT, cursor: Buffer.from(text).toString('base64url') };

  const error = await readError(admin.http.get('/leads').query(query));

  expect(error).toEqual({ status: 400, code: 'VALIDATION_FAILED' });
});

describe.each([
  ['leads', 'activities', createLeadFixture],
  ['opportunities', 'stage-changes', createOpportunityFixture],
])('reassignment of %s', (entityName, childEntityName, createRecord) => {
  let formerRep;
  let newRep;
  let record;
  let childIds;
  let syncedAt;

  beforeEach(async () => {
    formerRep = await addMemberClient(admin, 'rep');
    newRep = await addMemberClient(admin, 'rep');
    record = await createRecord(formerRep);
    const childChanges = await pullChanges(formerRep, childEntityName);
    childIds = listIds(childChanges.records);
    syncedAt = childChanges.syncedAt;

    await admin.updateRecord(entityName, record, { ownerId: newRep.member.id });
  });

  test('removes the record and its children for the former owner', async () => {
    const changes = await pullChanges(formerRep, entityName, syncedAt);
    const childChanges = await pullChanges(formerRep, childEntityName, syncedAt);

    expect(changes).toMatchObject({ records: [], removedIds: [record.id] });
    expect(childChanges.removedIds).toContain(childIds[0]);
  });

  test('delivers the record and its earlier children to the new owner', async () => {
    const changes = await pullChanges(newRep, entityName, syncedAt);
    const childChanges = await pullChanges(newRep, childEntityName, syncedAt);

    expect(listIds(changes.records)).toEqual([record.id]);
    expect(listIds(childChanges.records)).toContain(childIds[0]);
  });

  test('reports nothing to a rep who never owned the record', async () => {
    const changes = await pullChanges(await addMemberClient(admin, 'rep'), entityName);

    expect(changes).toMatchObject({ records: [], removedIds: [] });
  });
});
