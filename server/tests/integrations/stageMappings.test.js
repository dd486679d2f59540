import { expect, test } from 'vitest';
import { createSalesScenario, SALES_PROVIDERS } from '../support/vendorFixtures.js';

test.each(SALES_PROVIDERS)('suggests a stage for each open %s stage', async (provider) => {
  const { admin, connectAccount } = await createSalesScenario(provider);

  const { stageMappings } = await connectAccount();

  const stages = await admin.getData('/stages');
  expect(stageMappings).toMatchObject(stages.map(({ id }) => ({ stageId: id, isSuggested: true })));
});

test('moves imported deals to a newly mapped stage, and writes nothing back', async () => {
  const { admin, account, addDeal, connectWithWriteBack, updateSettings } =
    await createSalesScenario('hubspot');
  const deal = addDeal();
  await connectWithWriteBack();
  const { id: stageId } = (await admin.getData('/stages')).at(-1);

  const { stageMappings } = await updateSettings({
    stageMappings: [{ externalId: deal.stageId, stageId }],
  });

  expect(stageMappings[0]).toMatchObject({ stageId, isSuggested: false });
  expect(await admin.getData('/opportunities')).toMatchObject([{ stageId }]);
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

test('lists a deal whose stage no vendor stage maps to', async () => {
  const scenario = await createSalesScenario('salesforce');
  scenario.addDeal();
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
