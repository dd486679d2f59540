import { beforeEach, expect, test } from 'vitest';
import { BULK_BATCH_SIZE } from '../../../src/services/core/records/transactions.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { buildOutboxItem } from '../../helpers/apiClient.js';
import {
  finishBatchTasks,
  insertOpportunities,
  listTransactionSizes,
  MULTI_BATCH_ROW_COUNT,
  pauseBatchTasks,
} from '../../helpers/batchTaskFixtures.js';
import { createContactFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';

let admin;
let discovery;
let demo;
let proposal;

beforeEach(async () => {
  admin = await createAdminClient();
  [discovery, demo, proposal] = await admin.getData('/stages');
  const contact = await createContactFixture(admin);
  await insertOpportunities(admin, { contactId: contact.id, stageId: discovery.id });
  await pauseBatchTasks();
});

function submitDeletion(entityName, { id }, destinationStage) {
  const payload = { id, destinationStageId: destinationStage?.id };
  return admin.submitItem(buildOutboxItem(entityName, 'delete', payload));
}

async function getCountsByStageName() {
  const { stages } = await admin.getData('/pipeline');
  return Object.fromEntries(stages.map(({ name, count }) => [name, count]));
}

async function deleteFirstPipeline() {
  const { id: pipelineId } = await admin.createRecord('pipelines', { name: 'Renewals' });
  const stage = await admin.createRecord('stages', { name: 'Due', probability: 50, pipelineId });
  await submitDeletion('pipelines', { id: discovery.pipelineId }, stage);
}

test('keeps a large stage, with its replacement, until the job runs', async () => {
  await submitDeletion('stages', discovery, demo);

  expect(await admin.getData(`/stages/${discovery.id}`)).toMatchObject({
    replacementStageId: demo.id,
    version: discovery.version + 1,
  });
});

test("moves the opportunities one batch a transaction, in the admin's name", async () => {
  await submitDeletion('stages', discovery, demo);

  await finishBatchTasks(admin);

  const sizes = await listTransactionSizes(admin, 'stage_changes', 'by_member_id', admin.member.id);
  expect(sizes).toEqual([BULK_BATCH_SIZE, 1]);
});

test('also moves an opportunity that entered the stage meanwhile', async () => {
  await submitDeletion('stages', discovery, demo);
  await createOpportunityFixture(admin, { stageId: discovery.id });

  await finishBatchTasks(admin);

  expect(await getCountsByStageName()).toEqual({
    Demo: MULTI_BATCH_ROW_COUNT + 1,
    Proposal: 0,
    Negotiation: 0,
  });
});

test('starts a new opportunity in the first remaining stage', async () => {
  await submitDeletion('stages', discovery, proposal);

  expect(await createOpportunityFixture(admin)).toHaveProperty('stageId', demo.id);
});

test('follows a destination that is deleted meanwhile', async () => {
  await submitDeletion('stages', discovery, demo);
  await submitDeletion('stages', demo, proposal);

  await finishBatchTasks(admin);

  expect(await getCountsByStageName()).toEqual({ Proposal: MULTI_BATCH_ROW_COUNT, Negotiation: 0 });
});

test('refuses to make two stages replace each other', async () => {
  await submitDeletion('stages', discovery, demo);

  const result = await submitDeletion('stages', demo, discovery);

  expect(result.error.code).toBe('DESTINATION_REQUIRED');
});

test('deletes a large pipeline with its last stage', async () => {
  await deleteFirstPipeline();

  await finishBatchTasks(admin);

  expect(await admin.getData('/pipelines')).toMatchObject([{ name: 'Renewals' }]);
  expect(await getCountsByStageName()).toEqual({ Due: MULTI_BATCH_ROW_COUNT });
});

test('refuses a new stage in a pipeline that is being deleted', async () => {
  await deleteFirstPipeline();

  const values = { name: 'Contract', probability: 90, pipelineId: discovery.pipelineId };
  const result = await admin.submitCreate('stages', values);

  expect(result.error.code).toBe('NOT_FOUND');
});
