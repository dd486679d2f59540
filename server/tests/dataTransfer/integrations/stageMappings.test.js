import { expect, test } from 'vitest';
import { createSalesScenario, SALES_PROVIDERS } from '../../helpers/vendorFixtures.js';

test.each(SALES_PROVIDERS)('suggests a stage for each open %s stage', async (provider) => {
  const { admin, connectAccount } = await createSalesScenario(provider);

  const { stageMappings } = await connectAccount();

  const stages = await admin.getData('/stages');
  expect(stageMappings).toMatchObject(stages.map(({ id }) => ({ stageId: id, isSuggested: true })));
});

/** Imports an opportunity with write-back on, then maps its vendor stage to the last stage. */
async function remapOpportunityStage() {
  const { admin, account, addOpportunity, connectWithWriteBack, updateSettings } =
    await createSalesScenario('hubspot');
  const vendorOpportunity = addOpportunity();
  await connectWithWriteBack();
  const { id: stageId } = (await admin.getData('/stages')).at(-1);

  const { stageMappings } = await updateSettings({
    stageMappings: [{ externalId: vendorOpportunity.stageId, stageId }],
  });
  return { admin, account, stageId, stageMappings };
}

test('marks a chosen mapping as no longer suggested', async () => {
  const { stageId, stageMappings } = await remapOpportunityStage();

  expect(stageMappings[0]).toMatchObject({ stageId, isSuggested: false });
});

test('moves imported opportunities to a newly mapped stage', async () => {
  const { admin, stageId } = await remapOpportunityStage();

  expect(await admin.getData('/opportunities')).toMatchObject([{ stageId }]);
});

test('writes nothing back after a change of mapping', async () => {
  const { account } = await remapOpportunityStage();

  expect(account.writeCount).toBe(0);
});

test("refuses another workspace's stage", async () => {
  const { admin, connectAccount, buildPath } = await createSalesScenario('hubspot');
  const { stageMappings } = await connectAccount();
  const { admin: otherAdmin } = await createSalesScenario('hubspot');
  const [otherStage] = await otherAdmin.getData('/stages');

  const response = await admin.http
    .patch(await buildPath())
    .send({ stageMappings: [{ ...stageMappings[0], stageId: otherStage.id }] });

  expect(response.status).toBe(400);
});

test('lists an opportunity whose stage no vendor stage maps to', async () => {
  const scenario = await createSalesScenario('salesforce');
  scenario.addOpportunity();
  const { stageMappings } = await scenario.connectWithWriteBack();
  const [firstMapping, secondMapping] = stageMappings;
  await scenario.updateSettings({
    stageMappings: [{ ...secondMapping, stageId: firstMapping.stageId }],
  });
  const [opportunity] = await scenario.admin.getData('/opportunities');
  await scenario.admin.updateRecord('opportunities', opportunity, {
    stageId: secondMapping.stageId,
  });

  await scenario.runSync();

  expect(await scenario.listSkippedRecords()).toMatchObject([
    { reasonCode: 'STAGE_NOT_MAPPED', detail: 'Demo' },
  ]);
});
