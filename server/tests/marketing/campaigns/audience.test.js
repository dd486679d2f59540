import { beforeEach, describe, expect, test } from 'vitest';
import { runInTransaction } from '../../../src/services/core/records/transactions.js';
import { findSystemContext } from '../../../src/services/core/workspaces/workspaceLookup.js';
import { recordRecipientEvent } from '../../../src/services/marketing/campaigns/recipientEvents.js';
import { addMemberClient, generateEmail } from '../../helpers/accountFixtures.js';
import { createHttpClient, readData } from '../../helpers/apiClient.js';
import { MULTI_BATCH_ROW_COUNT, pauseBatchTasks } from '../../helpers/batchTaskFixtures.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import {
  createCampaignFixture,
  createSenderClient,
  getCampaign,
  getMessageLinks,
  requestSend,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import { readError } from '../../helpers/responses.js';
import {
  buildConversionItem,
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import { mailRecorder } from '../../helpers/testServer.js';

const entities = ['leads', 'contacts'];

let admin;

beforeEach(async () => {
  admin = await createSenderClient();
});

const createLead = (values) => createLeadFixture(admin, { email: generateEmail(), ...values });
const createContact = (values) =>
  createContactFixture(admin, { email: generateEmail(), ...values });

async function countRecipients(segment) {
  return (await readData(admin.http.post('/campaign-audience').send({ segment }))).recipientCount;
}

async function listRecipientEmails(segment) {
  const { id } = await sendCampaignFixture(admin, { segment });
  return (await admin.getData(`/campaigns/${id}/recipients`)).map(({ email }) => email).sort();
}

function listEmails(...people) {
  return people.map(({ email }) => email).sort();
}

function createRegionField(entity) {
  const values = { entity, name: 'Region', type: 'choice', options: ['North', 'South'] };
  return createCustomFieldFixture(admin, values);
}

function buildNotSouthCondition({ id }) {
  return { field: `customFields.${id}`, operator: 'not_equals', value: 'South' };
}

async function recordClick(campaign, { email }) {
  const recipients = await admin.getData(`/campaigns/${campaign.id}/recipients`);
  const { id } = recipients.find((recipient) => recipient.email === email);
  await runInTransaction(await findSystemContext(admin.workspace.id, 'campaign'), (context) =>
    recordRecipientEvent(context, id, 'clicked'),
  );
}

describe('filters', () => {
  test.each([
    [{}, 2],
    [{ entities: ['contacts'] }, 1],
    [{ entities }, 3],
    [{ entities, statuses: ['qualified'] }, 2],
    [{ entities, tags: ['VIP'] }, 2],
    [{ entities, conditions: [{ field: 'tags', operator: 'not_equals', value: 'vip' }] }, 1],
    [{ entities, conditions: [{ field: 'tags', operator: 'equals', value: "$5 o'clock $$" }] }, 1],
    [{ sources: ['import'] }, 1],
    [{ minScore: 1 }, 0],
  ])('the segment %j has %i recipients', async (segment, expectedCount) => {
    await createLead({ status: 'qualified', tags: ['vip'] });
    await createLead({ source: 'import', tags: ["$5 o'clock $$"] });
    await createContact({ tags: ['vip'] });

    expect(await countRecipients(segment)).toBe(expectedCount);
  });

  test('selects by owner', async () => {
    const { member } = await addMemberClient(admin, 'rep');
    const ownedContact = await createContact({ ownerId: member.id });
    await createLead();

    expect(await listRecipientEmails({ entities, ownerId: member.id })).toEqual(
      listEmails(ownedContact),
    );
  });

  test('splits people into customers and others', async () => {
    const { id: companyId } = await admin.createRecord('companies', { name: 'Northwind' });
    const buyer = await createContact({ companyId, email: 'buyer@northwind.example' });
    const colleague = await createLead({ companyId, email: 'colleague@northwind.example' });
    const prospect = await createContact({ email: 'prospect@globex.example' });
    await createOpportunityFixture(admin, { contactId: prospect.id });
    const opportunity = await createOpportunityFixture(admin, { contactId: buyer.id });
    await admin.updateRecord('opportunities', opportunity, { status: 'won' });

    expect(await listRecipientEmails({ entities, isCustomer: true })).toEqual(
      listEmails(buyer, colleague),
    );
    expect(await listRecipientEmails({ entities, isCustomer: false })).toEqual(
      listEmails(prospect),
    );
  });

  test("splits an earlier campaign's recipients by their clicks", async () => {
    const [clicker, reader] = [await createContact(), await createLead()];
    const campaign = await sendCampaignFixture(admin, { segment: { entities } });
    await recordClick(campaign, clicker);
    await createLead();

    expect(await listRecipientEmails({ entities, clickedCampaignId: campaign.id })).toEqual(
      listEmails(clicker),
    );
    expect(await listRecipientEmails({ entities, unclickedCampaignId: campaign.id })).toEqual(
      listEmails(reader),
    );
  });
});

describe('a condition on a custom field', () => {
  test('applies to the field of contacts that has the same name', async () => {
    const [leadField, contactField] = [
      await createRegionField('leads'),
      await createRegionField('contacts'),
    ];
    await createContact({ customFields: { [contactField.id]: 'South' } });

    expect(
      await countRecipients({ entities, conditions: [buildNotSouthCondition(leadField)] }),
    ).toBe(0);
  });

  test('excludes the records that a rename has not reached yet', async () => {
    const region = await createRegionField('leads');
    await queryWorkspace(
      admin,
      `INSERT INTO leads (workspace_id, id, source, email, custom_fields)
       SELECT $workspaceId, gen_random_uuid(), 'import', index || '@example.com', '{"${region.id}": "South"}'
       FROM generate_series(1, ${MULTI_BATCH_ROW_COUNT}) AS index`,
    );
    const draft = await createCampaignFixture(admin, {
      segment: { conditions: [buildNotSouthCondition(region)] },
    });
    await pauseBatchTasks();

    await admin.updateRecord('custom-fields', region, { options: ['North', 'Southern'] });

    expect(await countRecipients((await getCampaign(admin, draft)).segment)).toBe(0);
  });

  describe('that is deleted', () => {
    let campaign;

    beforeEach(async () => {
      const region = await createRegionField('leads');
      await createLead();
      campaign = await createCampaignFixture(admin, {
        segment: { conditions: [buildNotSouthCondition(region)] },
      });
      await readData(requestSend(admin, campaign, { scheduledAt: '2099-03-29T07:00:00.000Z' }));
      await admin.submitDelete('custom-fields', region);
    });

    test('returns a scheduled campaign to draft, and notifies its author', async () => {
      expect(await getCampaign(admin, campaign)).toMatchObject({
        state: 'draft',
        errorCode: 'AUDIENCE_OUTDATED',
      });
      expect(await admin.getData('/notifications')).toMatchObject([{ kind: 'campaign_failed' }]);
    });

    test('refuses the send', async () => {
      expect(await readError(requestSend(admin, campaign))).toHaveProperty(
        'code',
        'AUDIENCE_OUTDATED',
      );
    });
  });
});

describe('a lead and a contact with one address', () => {
  test('get one message', async () => {
    const lead = await createLead();
    const contact = await createContact({ email: lead.email.toUpperCase() });

    const { id } = await sendCampaignFixture(admin, { segment: { entities } });

    expect(await countRecipients({ entities })).toBe(1);
    expect(await admin.getData(`/campaigns/${id}/recipients`)).toMatchObject([
      { leadId: lead.id, contactId: contact.id },
    ]);
  });

  test("are skipped when the contact's other address is suppressed", async () => {
    const { email } = await createLead();
    const { otherEmails } = await createContact({ email, otherEmails: [generateEmail()] });
    await admin.createRecord('suppressions', { email: otherEmails[0] });

    expect(await countRecipients({ entities })).toBe(0);
  });

  test("have one entry on the contact's timeline after a conversion", async () => {
    const lead = await createLead({ status: 'qualified' });
    const { contactId } = (await admin.submitItem(buildConversionItem(lead))).record;

    await sendCampaignFixture(admin, { segment: { entities } });

    const activities = await admin.getData('/activities', { contactId });
    expect(activities.filter(({ event }) => event?.type === 'campaign_sent')).toHaveLength(1);
  });
});

describe('a contact that received a campaign', () => {
  let contact;
  let campaign;

  beforeEach(async () => {
    contact = await createContact({ name: 'Dr. Ana Silva', company: 'Northwind' });
    campaign = await sendCampaignFixture(admin, {
      subject: '{{firstName}}, {{lastName}}, {{company}}',
      segment: { entities: ['contacts'] },
    });
  });

  test('has its names merged', () => {
    expect(mailRecorder.listMails(contact.email)).toMatchObject([
      { subject: 'Ana, Silva, Northwind' },
    ]);
  });

  test('has the message and the click on its timeline', async () => {
    await recordClick(campaign, contact);

    expect(await admin.getData('/activities', { parentId: contact.id })).toMatchObject([
      { event: { type: 'campaign_clicked' } },
      { event: { type: 'campaign_sent' } },
    ]);
  });

  test("has its click in its company's summary", async () => {
    await recordClick(campaign, contact);

    const { marketing } = await admin.getData(`/company-summaries/${contact.companyId}`);
    expect(marketing.clicks).toMatchObject([{ personName: 'Dr. Ana Silva' }]);
  });

  test('can unsubscribe', async () => {
    await createHttpClient().post(getMessageLinks(contact.email).unsubscribePath);

    expect(await getCampaign(admin, campaign)).toHaveProperty('stats.unsubscribed', 1);
    expect(await countRecipients({ entities })).toBe(0);
  });

  test('converts once when deals are opened for it', async () => {
    await createOpportunityFixture(admin, { contactId: contact.id });
    await createOpportunityFixture(admin, { contactId: contact.id });

    expect(await getCampaign(admin, campaign)).toHaveProperty('stats.converted', 1);
  });
});

test('merges no name that holds a URL', async () => {
  const { email } = await createLead({ firstName: 'visit https://prize.example' });

  await sendCampaignFixture(admin, { subject: 'Hi {{firstName|there}}' });

  expect(mailRecorder.listMails(email)).toMatchObject([{ subject: 'Hi there' }]);
});
