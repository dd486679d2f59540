import { beforeEach, describe, expect, test } from 'vitest';
import { getWorkspaceDate } from '../../../src/services/core/workspaces/workspaceTime.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createOpportunityFixture } from '../../helpers/salesFixtures.js';

let admin;
let rep;
let opportunity;

beforeEach(async () => {
  admin = await createAdminClient({ timeZone: 'Pacific/Auckland' });
  rep = await addMemberClient(admin, 'rep');
  opportunity = await createOpportunityFixture(rep);
});

function listTimeline() {
  return admin.getData('/activities', { parentId: opportunity.id });
}

test("sets a won opportunity's close date to the workspace's day", async () => {
  const wonOpportunity = await rep.updateRecord('opportunities', opportunity, { status: 'won' });

  expect(wonOpportunity.closeDate).toBe(
    getWorkspaceDate(admin.workspace, new Date(wonOpportunity.updatedAt)),
  );
});

test.each([
  [{ amount: '-1' }, 'amount'],
  [{ status: 'lost' }, 'lostReason'],
  [{ status: 'lost', lostReason: '  ' }, 'lostReason'],
])('rejects the change %o and names the field', async (changes, expectedField) => {
  const result = await rep.submitUpdate('opportunities', opportunity, changes);

  expect(result.error).toMatchObject({ status: 400, details: [{ field: expectedField }] });
});

test('puts a loss and its reason on the timeline', async () => {
  await rep.updateRecord('opportunities', opportunity, { status: 'lost', lostReason: 'Price' });

  expect(await listTimeline()).toMatchObject([
    { event: { type: 'opportunity_lost' }, body: 'Price' },
  ]);
});

describe('reopening a lost opportunity', () => {
  let reopenedOpportunity;

  beforeEach(async () => {
    const changes = { status: 'lost', lostReason: 'Price' };
    const lostOpportunity = await rep.updateRecord('opportunities', opportunity, changes);
    reopenedOpportunity = await rep.updateRecord('opportunities', lostOpportunity, {
      status: 'open',
    });
  });

  test('restores the values of an open one', () => {
    expect(reopenedOpportunity).toMatchObject({ probability: 10, lostReason: null });
  });

  test('adds a timeline event', async () => {
    const [latestActivity] = await listTimeline();

    expect(latestActivity.event.type).toBe('opportunity_reopened');
  });
});

test('notifies the owner when another member marks the opportunity won', async () => {
  await admin.updateRecord('opportunities', opportunity, { status: 'won' });

  expect(await rep.getData('/notifications')).toMatchObject([{ kind: 'opportunity_won' }]);
});

test('puts a reassignment on the timeline', async () => {
  const newOwner = await addMemberClient(admin, 'rep', 'Ines Carvalho');

  await admin.updateRecord('opportunities', opportunity, { ownerId: newOwner.member.id });

  expect(await listTimeline()).toMatchObject([{ event: { ownerName: 'Ines Carvalho' } }]);
});

test('notifies the new owner of a reassignment', async () => {
  const newOwner = await addMemberClient(admin, 'rep');

  await admin.updateRecord('opportunities', opportunity, { ownerId: newOwner.member.id });

  expect(await newOwner.getData('/notifications')).toMatchObject([
    { kind: 'opportunity_assigned', parentId: opportunity.id },
  ]);
});

test('forbids a rep to reassign an opportunity', async () => {
  const result = await rep.submitUpdate('opportunities', opportunity, { ownerId: admin.member.id });

  expect(result.error.status).toBe(403);
});
