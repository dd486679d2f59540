import { beforeEach, expect, test } from 'vitest';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { backdateRecords, pullChanges, queryWorkspace } from '../../helpers/syncFixtures.js';

let admin;
let opportunity;

beforeEach(async () => {
  admin = await createAdminClient();
  opportunity = await createOpportunityFixture(admin);
});

async function listFlagged() {
  return (await admin.getData('/pipeline-review')).flaggedOpportunities;
}

async function updateOpportunity(changes) {
  opportunity = await admin.updateRecord('opportunities', opportunity, changes);
}

function createComplaint() {
  return admin.createRecord('tickets', {
    contactId: opportunity.contactId,
    subject: 'Damaged',
    type: 'complaint',
  });
}

async function backdateOpportunity() {
  await backdateRecords(admin, 'opportunities');
  await queryWorkspace(
    admin,
    "UPDATE stage_changes SET at = '2020-01-01' WHERE workspace_id = $workspaceId",
  );
}

test.each([
  [{ isSlipped: true }, () => updateOpportunity({ closeDate: '2099-03-01' })],
  [{ isOverdue: true }, () => updateOpportunity({ closeDate: '2020-03-01' })],
  [{ reducedAmount: '100.00' }, () => updateOpportunity({ amount: '900' })],
  [{ hasOpenComplaint: true }, createComplaint],
  [{ isQuiet: true }, backdateOpportunity],
])('flags %j', async (expectedFlags, applyChange) => {
  await applyChange();

  expect(await listFlagged()).toMatchObject([expectedFlags]);
});

test('clears a slip when the close date is restored', async () => {
  const { closeDate } = opportunity;
  await updateOpportunity({ closeDate: '2099-03-01' });

  await updateOpportunity({ closeDate });

  expect(await listFlagged()).toEqual([]);
});

test('does not flag an old opportunity with a recent call', async () => {
  await backdateOpportunity();

  await admin.createRecord('activities', {
    parentType: 'opportunity',
    parentId: opportunity.id,
    kind: 'call',
  });

  expect(await listFlagged()).toEqual([]);
});

test('syncs a new complaint to the opportunity', async () => {
  const { syncedAt } = await pullChanges(admin, 'opportunities');

  await createComplaint();

  expect((await pullChanges(admin, 'opportunities', syncedAt)).records).toMatchObject([
    { hasOpenComplaint: true },
  ]);
});

test('lists a reduction in the history, with its author', async () => {
  await updateOpportunity({ amount: '420' });

  const { changes } = await admin.getData(`/opportunities/${opportunity.id}/history`);

  expect(changes).toMatchObject([
    { field: 'amount', oldValue: '1000.00', newValue: '420.00', byMemberId: admin.member.id },
  ]);
});
