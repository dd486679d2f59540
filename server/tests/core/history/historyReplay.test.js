import { isNull, omitBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { getTrackedValues } from '../../../src/services/core/records/changeTracking.js';
import { listRecordEntities } from '../../../src/services/core/records/entityRegistry.js';
import { findRecords } from '../../../src/services/core/records/recordStore.js';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { buildOutboxItem, readData } from '../../helpers/apiClient.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import { listHistoryEntries } from '../../helpers/historyFixtures.js';
import { importFile, undoImport } from '../../helpers/importFixtures.js';
import { receiveMail, sendMessageFixture } from '../../helpers/mailFixtures.js';
import {
  createAudience,
  createSenderClient,
  publishPageFixture,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import { submitMerge } from '../../helpers/mergeFixtures.js';
import {
  buildConversionItem,
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { createSalesScenario, createSocialScenario } from '../../helpers/vendorFixtures.js';

// A write that bypasses the record store leaves a record that its history does not add up to.

async function replayHistory(admin) {
  const entries = await listHistoryEntries(admin, {
    entity: listRecordEntities().map(({ name }) => name),
  });
  const valuesByRecord = {};
  for (const { entity, recordId, op, newValues } of entries) {
    const key = `${entity} ${recordId}`;
    if (op === 'delete') {
      delete valuesByRecord[key];
    } else {
      valuesByRecord[key] = omitBy({ ...valuesByRecord[key], ...newValues }, isNull);
    }
  }
  return valuesByRecord;
}

async function readStoredValues({ workspace }) {
  const valuesByRecord = {};
  for (const entity of listRecordEntities().filter(({ isDerived }) => !isDerived)) {
    for (const record of await findRecords({ workspaceId: workspace.id }, entity.model)) {
      if (!entity.isDerivedRecord?.(record)) {
        valuesByRecord[`${entity.name} ${record.id}`] = getTrackedValues(entity, record);
      }
    }
  }
  return JSON.parse(JSON.stringify(valuesByRecord));
}

async function assertApplied(pendingResult) {
  expect(await pendingResult).toMatchObject({ status: 'applied' });
}

async function createLeadWithTask(rep, values) {
  const lead = await createLeadFixture(rep, values);
  const task = { parentType: 'lead', parentId: lead.id, kind: 'task', body: 'Call back' };
  await rep.createRecord('activities', task);
  return lead;
}

async function reassignToAdmin(admin, owner) {
  const path = `/members/${owner.member.id}`;
  await readData(admin.http.post(`${path}/reassign`).send({ targetMemberId: admin.member.id }));
  await expect.poll(() => admin.getData(`${path}/open-records`)).toEqual([]);
}

/** Each returns the admin of the workspace that it wrote. */
const SCENARIOS = {
  async 'a bulk reassignment'() {
    const admin = await createAdminClient();
    const rep = await addMemberClient(admin, 'rep');
    await createLeadWithTask(rep);
    await createOpportunityFixture(rep);

    await reassignToAdmin(admin, rep);
    return admin;
  },

  async 'a stage deletion'() {
    const admin = await createAdminClient();
    const [{ id }, { id: destinationStageId }] = await admin.getData('/stages');
    await createOpportunityFixture(admin);

    const item = buildOutboxItem('stages', 'delete', { id, destinationStageId });
    await assertApplied(admin.submitItem(item));
    return admin;
  },

  async 'a conversion and a lead merge'() {
    const admin = await createAdminClient();
    const rep = await addMemberClient(admin, 'rep');
    const survivor = await createLeadFixture(admin, { ownerId: admin.member.id });
    const duplicate = await createLeadWithTask(rep, { status: 'qualified' });

    await assertApplied(admin.submitItem(buildConversionItem(duplicate)));
    await assertApplied(submitMerge(admin, 'lead-merges', { survivor, duplicate }));
    return admin;
  },

  async 'a contact merge'() {
    const admin = await createAdminClient();
    const survivor = await createContactFixture(admin);
    const duplicate = await createContactFixture(admin, { company: 'Northfield' });
    await createOpportunityFixture(admin, { contactId: duplicate.id });

    await assertApplied(submitMerge(admin, 'contact-merges', { survivor, duplicate }));
    return admin;
  },

  async 'a custom field deletion'() {
    const admin = await createAdminClient();
    const customField = await createCustomFieldFixture(admin);
    await createLeadFixture(admin, { customFields: { [customField.id]: 12 } });
    await publishPageFixture(admin, { fields: ['email', `customFields.${customField.id}`] });

    await assertApplied(admin.submitDelete('custom-fields', customField));
    return admin;
  },

  async 'imports and an undo'() {
    const admin = await createAdminClient();
    await admin.createRecord('routing-rules', { targetMemberIds: [admin.member.id] });

    await importFile(admin, 'leads', 'Last name\nRaman\nOkafor');
    await importFile(admin, 'opportunities', 'Title,Amount\nFit-out,10.5\nRacking,20');
    await undoImport(admin, await importFile(admin, 'contacts', 'Name\nPriya\nTess'));
    return admin;
  },

  async 'an answered and a deleted ticket'() {
    const admin = await createAdminClient();
    await receiveMail(admin, { from: generateEmail() });
    await receiveMail(admin, { from: generateEmail() });
    const [answeredTicket, deletedTicket] = await admin.getData('/tickets');

    await sendMessageFixture(admin, 'ticket', answeredTicket);
    await assertApplied(admin.submitDelete('tickets', deletedTicket));
    return admin;
  },

  async 'a deleted and restored lead'() {
    const admin = await createAdminClient();
    const lead = await createLeadWithTask(admin, { status: 'qualified' });
    await assertApplied(admin.submitItem(buildConversionItem(lead)));

    await assertApplied(admin.submitDelete('leads', lead));
    await assertApplied(admin.submitItem(buildOutboxItem('leads', 'restore', { id: lead.id })));
    return admin;
  },

  async 'a campaign'() {
    const admin = await createSenderClient();
    await createAudience(admin, 2);

    await sendCampaignFixture(admin);
    return admin;
  },

  async 'a sales tool sync'() {
    const scenario = await createSalesScenario('hubspot');
    scenario.addLead();
    scenario.addOpportunity();

    await scenario.connectWithWriteBack();
    return scenario.admin;
  },

  async 'a social page connection'() {
    const scenario = await createSocialScenario('meta');

    await scenario.connectPage();
    return scenario.admin;
  },
};

test.each(Object.keys(SCENARIOS))('the history adds up to the records after %s', async (name) => {
  const admin = await SCENARIOS[name]();

  expect(await replayHistory(admin)).toEqual(await readStoredValues(admin));
});
