import { beforeEach, describe, expect, test } from 'vitest';
import { listRecordEntities } from '../../../src/services/core/records/entityRegistry.js';
import { getColumnName } from '../../../src/services/core/records/references.js';
import { queryRows } from '../../../src/services/core/records/transactions.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { listIds } from '../../helpers/responses.js';
import { createLeadFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';
import {
  EARLIEST_INSTANT,
  insertLeads,
  pullRecentChanges,
  queryWorkspace,
} from '../../helpers/syncFixtures.js';
import { createPopulatedWorkspace } from '../access/accessFixtures.js';

let admin;
let rep;

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
});

/** Gives the change feed the state that an upgrade leaves. */
function clearReaderIds() {
  return queryWorkspace(
    admin,
    'UPDATE record_changes SET reader_ids = NULL, parent_type = NULL WHERE workspace_id = $workspaceId',
  );
}

test('each role’s changes are exactly the records that it can read', async () => {
  const { clientsByRole } = await createPopulatedWorkspace();

  for (const [role, client] of Object.entries(clientsByRole)) {
    const state = await client.getData('/sync/state', { updatedSince: EARLIEST_INSTANT });
    for (const entityName of Object.keys({ ...state.entities, ...state.changes })) {
      const records = await client.getData(`/${entityName}`, { workingSet: true, limit: 500 });
      const ids = listIds(state.changes[entityName]?.records ?? []).sort();

      expect({ role, entityName, ids }).toEqual({ role, entityName, ids: listIds(records).sort() });
    }
  }
});

test('the change feed logs the owner of each entity that has a readAll permission', async () => {
  const entities = listRecordEntities().filter(
    (entity) => entity.permissions.readAll && !entity.buildVisibilityCondition,
  );

  const [{ calls }] = await queryRows(
    {},
    `SELECT array_agg(split_part(pg_get_triggerdef(oid), 'FUNCTION ', 2)) AS calls
     FROM pg_trigger WHERE tgname = 'log_change'`,
  );

  const expectedCalls = entities.map(
    ({ name, model, ownerField }) =>
      `log_record_change('${name}', '${getColumnName(model, ownerField)}')`,
  );
  expect(calls).toEqual(expect.arrayContaining(expectedCalls));
});

test('a rep’s lead feed passes other members’ changes in one page', async () => {
  await insertLeads(admin, 3);
  const { entities } = await rep.getData('/sync/state');

  const { body } = await rep.http.get('/leads').query({ updatedSince: EARLIEST_INSTANT, limit: 1 });

  expect(body.meta).toMatchObject({ nextCursor: null, syncedAt: entities.leads });
});

test('a reassignment from before an upgrade reaches the former owner after a later edit', async () => {
  const ownerChange = { ownerId: admin.member.id };
  const lead = await admin.updateRecord('leads', await createLeadFixture(rep), ownerChange);
  await clearReaderIds();

  await admin.updateRecord('leads', lead, { phone: '555 0101' });

  expect(await pullRecentChanges(rep, 'leads')).toHaveProperty('removedIds', [lead.id]);
});

describe.each(['lead_id = $leadId', 'other_lead_ids = ARRAY[$leadId::uuid]'])(
  'the owner of an opportunity with %s',
  (assignmentSql) => {
    let lead;
    let earlierNote;

    function addNote() {
      const parent = { parentType: 'lead', parentId: lead.id };
      return admin.createRecord('activities', { ...parent, kind: 'note', body: 'Called' });
    }

    async function pullActivityIds() {
      return listIds((await pullRecentChanges(rep, 'activities')).records);
    }

    beforeEach(async () => {
      lead = await createLeadFixture(admin);
      earlierNote = await addNote();
      await createOpportunityFixture(rep);
      const sql = `UPDATE opportunities SET ${assignmentSql} WHERE workspace_id = $workspaceId`;
      await queryWorkspace(admin, sql, { leadId: lead.id });
    });

    test('receives the lead’s earlier and later notes', async () => {
      const laterNote = await addNote();

      expect(await pullActivityIds()).toEqual(
        expect.arrayContaining([earlierNote.id, laterNote.id]),
      );
    });

    test('receives the removal of a note from before an upgrade', async () => {
      await clearReaderIds();

      await admin.submitDelete('activities', earlierNote);

      const { removedIds } = await pullRecentChanges(rep, 'activities');
      expect(removedIds).toEqual([earlierNote.id]);
    });
  },
);
