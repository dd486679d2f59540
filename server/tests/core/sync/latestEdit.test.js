import { beforeEach, describe, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { buildUpdateItem } from '../../helpers/apiClient.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import {
  backdateRecords,
  listConflictLines,
  listTimelineEvents,
  submitOfflineEdits,
} from '../../helpers/syncFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

let admin;
let rep;
let opportunity;

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
  opportunity = await createOpportunityFixture(rep, { tags: ['expo'] });
  await backdateRecords(admin, 'opportunities');
});

const submitRepEdits = (...changeSets) =>
  submitOfflineEdits(rep, 'opportunities', opportunity, changeSets);

async function submitAdminEdits(...changeSets) {
  let record = opportunity;
  for (const changes of changeSets) {
    record = await admin.updateRecord('opportunities', record, changes);
  }
  return record;
}

test('a later win outlasts an earlier win and its Undo', async () => {
  const { closeDate } = await submitAdminEdits({ status: 'won' });

  const { record } = await submitRepEdits(
    { status: 'won' },
    { status: 'open', closeDate: opportunity.closeDate },
  );

  expect(record).toMatchObject({ status: 'won', closeDate });
  expect(await listConflictLines(admin, opportunity)).toContain('Replaced: “Open”');
  expect(await listTimelineEvents(admin, opportunity, 'opportunity_reopened')).toEqual([]);
});

test('a later stage outlasts earlier moves through it', async () => {
  const [, demoStage, proposalStage] = await admin.getData('/stages');
  await submitAdminEdits({ stageId: demoStage.id });

  const { record } = await submitRepEdits({ stageId: demoStage.id }, { stageId: proposalStage.id });

  expect(record.stageId).toBe(demoStage.id);
  expect(await listConflictLines(admin, opportunity)).toContain('Replaced: “Proposal”');
});

test('a value that was changed and changed back outlasts an earlier edit', async () => {
  await submitAdminEdits({ amount: '1200.00' }, { amount: '1000.00' });

  const { record } = await submitRepEdits({ amount: '700.50' });

  expect(record.amount).toBe('1000.00');
  expect(await listConflictLines(admin, opportunity)).toEqual([
    'Amount',
    'Kept: “$1,000”',
    'Replaced: “$700.50”',
  ]);
});

test('an Undo applies although a slow request dated its edit later', async () => {
  const editedRecord = await rep.updateRecord('opportunities', opportunity, { amount: '700.00' });

  const result = await submitOfflineEdits(rep, 'opportunities', editedRecord, [{ amount: '1000' }]);

  expect(result).toMatchObject({ status: 'applied', record: { amount: '1000.00' } });
});

describe('implied values', () => {
  test('a later close date outlasts the one that an earlier win implies', async () => {
    await submitAdminEdits({ closeDate: '2099-04-06' });

    const { record } = await submitRepEdits({ status: 'won' });

    expect(record).toMatchObject({ status: 'won', closeDate: '2099-04-06' });
    expect(await listConflictLines(admin, opportunity)).toContain('Kept: “Apr 6, 2099”');
  });

  test('a lost reason that loses to a win is in the note', async () => {
    await submitAdminEdits({ status: 'won' });

    await submitRepEdits({ status: 'lost', lostReason: 'Price' });

    expect(await listConflictLines(admin, opportunity)).toContain('Replaced: “Price”');
  });

  test('a disqualify reason that loses with its status is in the note', async () => {
    const lead = await createLeadFixture(rep);
    await admin.updateRecord('leads', lead, { status: 'contacted' });
    const changes = { status: 'disqualified', disqualifyReason: 'Spam' };

    await submitOfflineEdits(rep, 'leads', lead, [changes]);

    expect(await listConflictLines(admin, lead)).toContain('Replaced: “Spam”');
  });

  test('reopening restores the planned close date', async () => {
    const record = await submitAdminEdits(
      { status: 'won' },
      { status: 'lost', lostReason: 'Price' },
      { status: 'open' },
    );

    expect(record).toMatchObject({ closeDate: opportunity.closeDate, plannedCloseDate: null });
  });
});

describe('sets', () => {
  test.each([
    ['both additions', ['expo', 'renewal'], ['expo', 'priority', 'renewal']],
    ['an addition and a removal', [], ['priority']],
    ['one spelling of the same addition', ['expo', 'PRIORITY'], ['expo', 'priority']],
  ])('concurrent edits keep %s', async (_description, tags, expectedTags) => {
    await submitAdminEdits({ tags: ['expo', 'priority'] });

    const result = await submitRepEdits({ tags });

    expect(result).toMatchObject({ status: 'applied', record: { tags: expectedTags } });
  });

  test('concurrent edits keep both new participants', async () => {
    const buyer = { contactId: (await createContactFixture(rep)).id, role: 'Buyer' };
    const engineer = { contactId: (await createContactFixture(rep)).id, role: 'Engineer' };
    await submitAdminEdits({ participants: [buyer] });

    const { record } = await submitRepEdits({ participants: [engineer] });

    expect(record.participants).toEqual([buyer, engineer]);
  });

  test('the later edit wins when the union passes the limit', async () => {
    const buildTags = (prefix) => Array.from({ length: 30 }, (_, index) => `${prefix}${index}`);
    await submitAdminEdits({ tags: buildTags('admin') });

    const result = await submitRepEdits({ tags: buildTags('rep') });

    expect(result).toMatchObject({ status: 'conflict', record: { tags: buildTags('admin') } });
  });
});

describe('an edit made while the phone’s clock was at 2001', () => {
  async function resolveTicket(client, ticket, itemValues) {
    const overrides = { createdAt: '2001-01-01T00:00:00Z', ...itemValues };
    const item = buildUpdateItem('tickets', ticket, { status: 'resolved' }, overrides);
    return (await client.submitItem(item)).record;
  }

  test('is not older than its record', async () => {
    const ticket = await createTicketFixture(admin, { status: 'open' });

    const { resolvedAt } = await resolveTicket(admin, ticket);

    expect(Date.parse(resolvedAt)).toBeGreaterThan(Date.parse(ticket.createdAt));
  });

  test('is not older than the version that its user saw', async () => {
    const ticket = await createTicketFixture(admin, { status: 'open' });
    const agent = await addMemberClient(admin, 'agent');

    const { resolvedAt } = await resolveTicket(agent, ticket, { baseUpdatedAt: ticket.updatedAt });

    expect(resolvedAt).toBe(ticket.updatedAt);
  });
});
