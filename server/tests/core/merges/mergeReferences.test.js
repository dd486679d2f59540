import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { CampaignRecipient } from '../../../src/models/CampaignRecipient.js';
import { Integration } from '../../../src/models/Integration.js';
import { IntegrationLink } from '../../../src/models/IntegrationLink.js';
import { findEntity } from '../../../src/services/core/records/entityRegistry.js';
import { getColumnName, listReferencesTo } from '../../../src/services/core/records/references.js';
import { queryRows } from '../../../src/services/core/records/transactions.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createLeadPair, submitLeadMerge } from '../../helpers/mergeFixtures.js';
import { buildConversionItem } from '../../helpers/salesFixtures.js';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

async function createIntegrationLinks(provider, leads) {
  const workspaceId = admin.workspace.id;
  const { id: integrationId } = await Integration.create({ workspaceId, provider });
  return IntegrationLink.bulkCreate(
    leads.map((lead) => ({
      workspaceId,
      integrationId,
      accountId: `${provider}-account`,
      recordType: 'lead',
      recordId: lead.id,
      externalId: randomUUID(),
    })),
  );
}

test.each(['leads', 'contacts'])('a merge handles every foreign key to %s', async (tableName) => {
  // A generated column follows the column that it is computed from.
  const foreignKeys = await queryRows(
    {},
    `SELECT conrelid::regclass::text AS table, attname AS column
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
     WHERE confrelid = $tableName::regclass AND attname <> 'workspace_id' AND attgenerated = ''`,
    { tableName },
  );

  const handledKeys = listReferencesTo(findEntity(tableName)).map(({ model, field }) => ({
    table: model.tableName,
    column: getColumnName(model, field),
  }));
  expect(foreignKeys).not.toEqual([]);
  expect(handledKeys).toEqual(expect.arrayContaining(foreignKeys));
});

test('gives the open tasks of the duplicate to the owner of the survivor', async () => {
  const [owner, formerOwner] = [
    await addMemberClient(admin, 'rep'),
    await addMemberClient(admin, 'rep'),
  ];
  const [survivor, duplicate] = await createLeadPair(
    admin,
    { ownerId: owner.member.id },
    { ownerId: formerOwner.member.id },
  );
  const task = await admin.createRecord('activities', {
    parentType: 'lead',
    parentId: duplicate.id,
    body: 'Call back',
    kind: 'task',
    assigneeId: formerOwner.member.id,
  });

  await submitLeadMerge(admin, survivor, duplicate);

  expect(await owner.getData(`/activities/${task.id}`)).toMatchObject({
    parentId: survivor.id,
    assigneeId: owner.member.id,
  });
  expect(await formerOwner.getData('/activities')).toEqual([]);
  expect(await formerOwner.getData('/notifications')).toEqual([]);
});

test('points notifications at the survivor', async () => {
  const rep = await addMemberClient(admin, 'rep');
  const [survivor, duplicate] = await createLeadPair(
    admin,
    { ownerId: rep.member.id },
    { ownerId: rep.member.id },
  );

  await submitLeadMerge(admin, survivor, duplicate);

  expect(await rep.getData('/notifications')).toMatchObject([
    { parentId: survivor.id },
    { parentId: survivor.id },
  ]);
});

test('takes over the conversion of a converted duplicate', async () => {
  const [survivor, duplicate] = await createLeadPair(admin, {}, { status: 'qualified' });
  await admin.submitItem(buildConversionItem(duplicate));

  const { record } = await submitLeadMerge(admin, survivor, duplicate);

  expect(record).toMatchObject({ status: 'converted', convertedAt: expect.any(String) });
  expect(await admin.getData('/opportunities')).toMatchObject([{ leadId: survivor.id }]);
  expect(await admin.getData('/contacts')).toMatchObject([{ leadId: survivor.id }]);
});

test('moves the campaign messages of the duplicate', async () => {
  const [survivor, duplicate] = await createLeadPair(admin);
  const campaign = await admin.createRecord('campaigns', { name: 'Spring' });
  const recipient = await CampaignRecipient.create({
    workspaceId: admin.workspace.id,
    campaignId: campaign.id,
    leadId: duplicate.id,
    email: 'priya@example.com',
    firstName: '',
    lastName: 'Raman',
  });

  await submitLeadMerge(admin, survivor, duplicate);

  expect((await recipient.reload()).leadId).toBe(survivor.id);
});

test('moves an integration link, unless the survivor has one to that integration', async () => {
  const [survivor, duplicate] = await createLeadPair(admin);
  const [movedLink] = await createIntegrationLinks('hubspot', [duplicate]);
  const [keptLink] = await createIntegrationLinks('pipedrive', [duplicate, survivor]);

  await submitLeadMerge(admin, survivor, duplicate);

  expect((await movedLink.reload()).recordId).toBe(survivor.id);
  expect((await keptLink.reload()).recordId).toBe(duplicate.id);
});
