import { beforeEach, expect, test } from 'vitest';
import { buildStageMappings } from '../../../src/services/dataTransfer/integrations/stageMappings.js';
import { listStages } from '../../../src/services/sales/opportunities/stages.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { buildOutboxItem } from '../../helpers/apiClient.js';
import { importFile } from '../../helpers/importFixtures.js';
import { createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { buildWorkflowValues, waitForRuns } from '../../helpers/workflowFixtures.js';

let admin;
let salesStages;
let renewals;
let renewalStage;

beforeEach(async () => {
  admin = await createAdminClient();
  salesStages = await admin.getData('/stages');
  renewals = await admin.createRecord('pipelines', { name: 'Renewals' });
  renewalStage = await admin.createRecord('stages', {
    pipelineId: renewals.id,
    name: 'Proposal',
    probability: 80,
    order: 0,
  });
});

function submitDeletion(entity, { id }, destinationStageId) {
  return admin.submitItem(buildOutboxItem(entity, 'delete', { id, destinationStageId }));
}

test('starts an opportunity in the first pipeline', async () => {
  expect(await createOpportunityFixture(admin)).toMatchObject({
    stageId: salesStages[0].id,
    pipelineId: salesStages[0].pipelineId,
  });
});

test('limits the forecast to a pipeline', async () => {
  await createOpportunityFixture(admin);
  await createOpportunityFixture(admin, { stageId: renewalStage.id });

  const forecast = await admin.getData('/forecast', { from: '2099-01', pipelineId: renewals.id });

  expect(forecast.totalAmount).toBe('800.00');
});

test('limits the win rate to a pipeline', async () => {
  await createOpportunityFixture(admin, { status: 'lost', lostReason: 'Price' });
  await createOpportunityFixture(admin, { status: 'won', stageId: renewalStage.id });

  const { summary } = await admin.getData('/reports/win-rate', { pipelineId: renewals.id });

  expect(summary[0]).toMatchObject({ key: 'winRate', value: 1 });
});

test('runs a workflow only for the pipeline of its condition', async () => {
  const conditions = [{ field: 'pipelineId', operator: 'equals', value: renewals.id }];
  await admin.createRecord(
    'workflows',
    buildWorkflowValues({ trigger: 'stage_changed', conditions }),
  );
  const renewal = await createOpportunityFixture(admin);
  const sale = await createOpportunityFixture(admin);

  await admin.updateRecord('opportunities', sale, { stageId: salesStages[1].id });
  await admin.updateRecord('opportunities', renewal, { stageId: renewalStage.id });

  expect(await waitForRuns(admin)).toMatchObject([{ parentId: renewal.id }]);
});

test("imports a deal into its pipeline's stage of that name", async () => {
  await importFile(
    admin,
    'opportunities',
    'Title,Pipeline,Stage\nSupport plan,Renewals,Proposal\n',
  );

  expect(await admin.getData('/opportunities')).toMatchObject([{ stageId: renewalStage.id }]);
});

test("maps a vendor's stage within the pipeline of the same name", async () => {
  const stages = await listStages({ workspaceId: admin.workspace.id });
  const vendorStages = ['Renewals', 'Other'].map((pipelineName) => ({
    externalId: pipelineName,
    pipelineName,
    name: 'Proposal',
    status: 'open',
  }));

  const mappings = buildStageMappings(stages, vendorStages, []);

  expect(mappings.map(({ stageId }) => stageId)).toEqual([renewalStage.id, salesStages[2].id]);
});

test("moves a deleted pipeline's opportunities to the destination", async () => {
  await createOpportunityFixture(admin, { stageId: renewalStage.id });

  await submitDeletion('pipelines', renewals, salesStages[1].id);

  expect(await admin.getData('/opportunities')).toMatchObject([{ stageId: salesStages[1].id }]);
});

test('keeps the last pipeline that has stages', async () => {
  await submitDeletion('pipelines', renewals);

  const result = await submitDeletion('pipelines', { id: salesStages[0].pipelineId });

  expect(result.error.code).toBe('LAST_PIPELINE');
});

test('adds no move to a won opportunity when its stage is deleted', async () => {
  await createOpportunityFixture(admin, { status: 'won' });

  await submitDeletion('stages', salesStages[0], salesStages[1].id);

  expect(await admin.getData('/stage-changes')).toMatchObject([{ toStageName: 'Discovery' }]);
});
