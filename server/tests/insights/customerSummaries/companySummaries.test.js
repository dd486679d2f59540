import { beforeEach, describe, expect, test } from 'vitest';
import { addMemberClient } from '../../helpers/accountFixtures.js';
import { createHttpClient } from '../../helpers/apiClient.js';
import { createCompanyFixture } from '../../helpers/companyFixtures.js';
import {
  createAudience,
  createSenderClient,
  getMessageLinks,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import { submitMerge } from '../../helpers/mergeFixtures.js';
import { createContactFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { pullChanges, queryWorkspace } from '../../helpers/syncFixtures.js';
import {
  createTicketFixture,
  moveTicketToStatus,
  updateSupportSettings,
} from '../../helpers/ticketFixtures.js';

let admin;
let rep;
let company;
let contactId;
let ticket;

beforeEach(async () => {
  admin = await createSenderClient();
  rep = await addMemberClient(admin, 'rep');
  company = await createCompanyFixture(admin, { domain: 'kestrel.example' });
  ({ id: contactId } = await createContactFixture(admin, { email: 'elin@kestrel.example' }));
  await createOpportunityFixture(admin, { contactId, title: 'Hangar racking', amount: '7000' });
  await createOpportunityFixture(rep, { contactId, amount: '500' });
  ticket = await createTicketFixture(admin, { contactId, type: 'complaint' });
});

function getSummary(client, { id } = company) {
  return client.getData(`/company-summaries/${id}`);
}

test("a rep gets only the number of a colleague's opportunities", async () => {
  expect((await getSummary(rep)).sales).toEqual({
    openCount: 1,
    openAmount: '500.00',
    wonAmount: '0.00',
    colleagueCounts: [{ ownerId: admin.member.id, openCount: 1, wonCount: 0 }],
    opportunities: [],
  });
});

test("a rep gets no count of a colleague's lost opportunities", async () => {
  const [opportunity] = await admin.getData('/opportunities', { ownerId: admin.member.id });

  await admin.updateRecord('opportunities', opportunity, { status: 'lost', lostReason: 'Price' });

  expect((await getSummary(rep)).sales.colleagueCounts).toEqual([]);
});

test("a rep gets the name in their own lead's campaign click", async () => {
  const [lead] = await createAudience(admin, 1, { companyId: company.id, ownerId: rep.member.id });
  await sendCampaignFixture(admin);

  await createHttpClient().get(getMessageLinks(lead.email).clickPath);

  expect((await getSummary(rep)).marketing.clicks).toMatchObject([{ personName: 'Priya Raman' }]);
});

test('an agent gets the open opportunities in brief, and no campaign clicks', async () => {
  const summary = await getSummary(await addMemberClient(admin, 'agent'));

  expect(summary.sales.opportunities).toMatchObject([{ amount: '7000.00' }, { amount: '500.00' }]);
  expect(summary).not.toHaveProperty('marketing');
});

test('a marketer gets neither sales nor support', async () => {
  const summary = await getSummary(await addMemberClient(admin, 'marketer'));

  expect(summary).not.toHaveProperty('sales');
  expect(summary).not.toHaveProperty('support');
});

test("a merge gives the survivor the duplicate's figures", async () => {
  const survivor = await createCompanyFixture(admin);

  await submitMerge(admin, 'company-merges', { survivor, duplicate: company });

  expect(await admin.getData('/company-summaries')).toMatchObject([
    { id: survivor.id, sales: { openAmount: '7500.00' } },
  ]);
});

describe("a rep's next pull has", () => {
  let syncedAt;

  beforeEach(async () => {
    ({ syncedAt } = await pullChanges(rep, 'company-summaries'));
  });

  async function pullSummary() {
    const { records } = await pullChanges(rep, 'company-summaries', syncedAt);
    return records[0];
  }

  test("a ticket's new priority", async () => {
    await admin.updateRecord('tickets', ticket, { priority: 'urgent' });

    const { support } = await pullSummary();

    expect(support.tickets).toMatchObject([{ subject: ticket.subject, priority: 'urgent' }]);
  });

  test("the pause of a ticket's due time", async () => {
    await updateSupportSettings(admin, { pausesPendingTickets: true });
    await moveTicketToStatus(admin, ticket, 'pending');

    const { support } = await pullSummary();

    expect(support.tickets).toMatchObject([{ pausedAt: expect.any(String) }]);
  });

  test('a survey answer', async () => {
    await moveTicketToStatus(admin, ticket, 'resolved');
    await admin.http.post(`/tickets/${ticket.id}/survey`);
    const [{ token }] = await queryWorkspace(
      admin,
      'SELECT token FROM surveys WHERE workspace_id = $workspaceId',
    );
    ({ syncedAt } = await pullChanges(rep, 'company-summaries'));

    await createHttpClient().post(`/public/surveys/${token}`).type('form').send({ rating: 4 });

    expect((await pullSummary()).support).toMatchObject({ answerCount: 1, csat: 1 });
  });

  test("a campaign click, without the name of a colleague's lead", async () => {
    const [lead] = await createAudience(admin, 1, { companyId: company.id });
    const campaign = await sendCampaignFixture(admin);

    await createHttpClient().get(getMessageLinks(lead.email).clickPath);

    expect((await pullSummary()).marketing.clicks).toMatchObject([
      { campaignName: campaign.name, personName: null },
    ]);
  });
});
