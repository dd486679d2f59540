import { beforeEach, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { buildOutboxItem } from '../../helpers/apiClient.js';
import { createOpportunityFixture } from '../../helpers/salesFixtures.js';

let admin;
let stages;

beforeEach(async () => {
  admin = await createAdminClient();
  stages = await admin.getData('/stages');
});

function deleteStage({ id }, destinationStageId) {
  return admin.submitItem(buildOutboxItem('stages', 'delete', { id, destinationStageId }));
}

test('appends a new stage', async () => {
  await admin.createRecord('stages', { name: ' Contract ', probability: 90 });

  expect((await admin.getData('/stages')).at(-1).name).toBe('Contract');
});

test('renames a stage', async () => {
  const stage = await admin.updateRecord('stages', stages[0], { name: 'Review' });

  expect(stage.name).toBe('Review');
});

test('reorders a stage', async () => {
  await admin.updateRecord('stages', stages[0], { order: 9 });

  expect((await admin.getData('/stages')).at(-1).id).toBe(stages[0].id);
});

test.each([
  [{ name: ' demo ' }, 'DUPLICATE_STAGE'],
  [{ probability: 101 }, 'VALIDATION_FAILED'],
])('rejects the change %o', async (changes, expectedCode) => {
  const result = await admin.submitUpdate('stages', stages[0], changes);

  expect(result.error.code).toBe(expectedCode);
});

test('forbids a manager to change a stage', async () => {
  const manager = await addMemberClient(admin, 'manager');

  const result = await manager.submitUpdate('stages', stages[0], { probability: 5 });

  expect(result.error.status).toBe(403);
});

test("moves a deleted stage's opportunities to the destination", async () => {
  await createOpportunityFixture(admin, { amount: '1000' });

  await deleteStage(stages[0], stages[2].id);

  expect((await admin.getData('/pipeline')).stages).toMatchObject([
    { name: 'Demo', count: 0 },
    { name: 'Proposal', count: 1, weightedAmount: '500.00' },
    { name: 'Negotiation', count: 0 },
  ]);
});

test("keeps a deleted stage's name in the stage history", async () => {
  const opportunity = await createOpportunityFixture(admin);

  await deleteStage(stages[0], stages[2].id);

  expect(await admin.getData('/stage-changes', { opportunityId: opportunity.id })).toContainEqual(
    expect.objectContaining({ fromStageName: 'Discovery', toStageName: 'Proposal' }),
  );
});

test('requires another stage as the destination of opportunities', async () => {
  await createOpportunityFixture(admin, { status: 'won' });

  expect((await deleteStage(stages[0])).error.code).toBe('DESTINATION_REQUIRED');
  expect((await deleteStage(stages[0], stages[0].id)).error.code).toBe('DESTINATION_REQUIRED');
});

test('keeps one stage when all are deleted concurrently', async () => {
  const results = await Promise.all(stages.map((stage) => deleteStage(stage)));

  expect(results.flatMap((result) => result.error?.code ?? [])).toEqual(['LAST_STAGE']);
  expect(await admin.getData('/stages')).toHaveLength(1);
});

test('accepts a destinationStageId in upper case', async () => {
  await createOpportunityFixture(admin);

  const result = await deleteStage(stages[0], stages[1].id.toUpperCase());

  expect(result.status).toBe('applied');
});
