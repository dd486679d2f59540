import { mapValues, sortBy } from 'es-toolkit';
import pg from 'pg';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createMemberActor } from '../../../src/services/core/access/actors.js';
import { loadBatchRecords } from '../../../src/services/core/sync/batchRecords.js';
import { readChangeBatch } from '../../../src/services/core/sync/changeBatch.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createCompanyFixture } from '../../helpers/companyFixtures.js';
import { listIds } from '../../helpers/responses.js';
import { createLeadFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { EARLIEST_INSTANT, queryWorkspace } from '../../helpers/syncFixtures.js';
import { createPopulatedWorkspace } from '../access/accessFixtures.js';

function sortChanges(changes) {
  return mapValues(JSON.parse(JSON.stringify(changes)), (page) => ({
    ...page,
    records: sortBy(page.records, ['id']),
    removedIds: page.removedIds.toSorted(),
  }));
}

/** Returns each client's part of one batch that covers the whole change feed. */
async function loadBatchChanges(clients) {
  const { id: workspaceId } = clients[0].workspace;
  const context = await findSystemContext(workspaceId, 'maintenance');
  const batch = await readChangeBatch(workspaceId, EARLIEST_INSTANT);
  const audiences = clients.map(({ member }) => batch.getAudience(createMemberActor(member)));

  const changesByAudience = await loadBatchRecords(context, batch, audiences);
  return audiences.map((audience) => sortChanges(changesByAudience.get(audience)));
}

async function pullAllChanges(client) {
  const { changes } = await client.getData('/sync/state', { updatedSince: EARLIEST_INSTANT });
  return sortChanges(changes);
}

test('a batch gives each member exactly what their pull returns', async () => {
  const { clientsByRole, records } = await createPopulatedWorkspace();
  const { admin, rep } = clientsByRole;
  const otherRep = await addMemberClient(admin, 'rep');
  const clients = [...Object.values(clientsByRole), otherRep, await addMemberClient(admin, 'rep')];
  await createOpportunityFixture(rep, { companyId: records.companies.id });
  await rep.createRecord('saved-views', { entity: 'contacts', name: 'Mine', filters: {} });
  await rep.submitDelete('leads', await createLeadFixture(rep));
  await admin.updateRecord('leads', await createLeadFixture(rep), { ownerId: otherRep.member.id });

  // A job, such as a mail delivery, can change a record between the two reads.
  await vi.waitFor(async () => {
    expect(await loadBatchChanges(clients)).toEqual(await Promise.all(clients.map(pullAllChanges)));
  }, 20_000);
});

describe('a batch for three reps', () => {
  let admin;
  let reps;

  beforeEach(async () => {
    admin = await createAdminClient();
    reps = await Promise.all(Array.from({ length: 3 }, () => addMemberClient(admin, 'rep')));
  });

  function addNote(parentType, { id: parentId }) {
    return admin.createRecord('activities', { parentType, parentId, kind: 'note', body: 'Called' });
  }

  /** Returns, for each rep, the parts of their changes that name `note`. */
  async function loadNoteOutcomes(note) {
    return (await loadBatchChanges(reps)).map(({ activities }) => ({
      isReceived: listIds(activities?.records ?? []).includes(note.id),
      isRemoved: activities?.removedIds.includes(note.id) ?? false,
    }));
  }

  async function countBatchStatements(clients) {
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');
    try {
      await loadBatchChanges(clients);
      const calls = querySpy.mock.calls.map((call) => JSON.stringify(call));
      return calls.filter((call) => call.includes(admin.workspace.id)).length;
    } finally {
      querySpy.mockRestore();
    }
  }

  test('moves a note to the new owner of its opportunity', async () => {
    const opportunity = await createOpportunityFixture(reps[0]);
    const note = await addNote('opportunity', opportunity);

    await admin.updateRecord('opportunities', opportunity, { ownerId: reps[1].member.id });

    expect(await loadNoteOutcomes(note)).toEqual([
      { isReceived: false, isRemoved: true },
      { isReceived: true, isRemoved: false },
      { isReceived: false, isRemoved: false },
    ]);
  });

  test('gives a note to the owners of its lead and of the lead’s opportunity', async () => {
    const lead = await createLeadFixture(reps[0]);
    await createOpportunityFixture(reps[1]);
    const sql = 'UPDATE opportunities SET lead_id = $leadId WHERE workspace_id = $workspaceId';
    await queryWorkspace(admin, sql, { leadId: lead.id });

    const note = await addNote('lead', lead);

    const outcomes = await loadNoteOutcomes(note);
    expect(outcomes.map(({ isReceived }) => isReceived)).toEqual([true, true, false]);
  });

  test('runs as many statements as for one rep', async () => {
    const { id: companyId } = await createCompanyFixture(admin);
    for (const rep of reps) {
      await addNote('opportunity', await createOpportunityFixture(rep, { companyId }));
    }

    // A job can run a statement for the workspace during a count.
    await vi.waitFor(async () => {
      const expectedCount = await countBatchStatements([reps[0]]);
      expect(expectedCount).toBeGreaterThan(0);
      expect(await countBatchStatements(reps)).toBe(expectedCount);
    }, 20_000);
  });
});
