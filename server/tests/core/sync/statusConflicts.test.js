import { subMinutes } from 'date-fns/subMinutes';
import { beforeEach, describe, expect, test } from 'vitest';
import { createAdminClient, generateEmail } from '../../helpers/accountFixtures.js';
import { buildUpdateItem } from '../../helpers/apiClient.js';
import { receiveMail } from '../../helpers/mailFixtures.js';
import { createLeadFixture, createOpportunityFixture } from '../../helpers/salesFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

function submitOfflineEdit(entity, record, changes, ageMinutes) {
  const createdAt = subMinutes(new Date(), ageMinutes);
  return admin.submitItem(buildUpdateItem(entity, record, changes, { createdAt }));
}

describe('a later offline status edit that is no longer a valid transition', () => {
  test('is rejected for a lead', async () => {
    const lead = await createLeadFixture(admin, { status: 'contacted' });
    await submitOfflineEdit(
      'leads',
      lead,
      { status: 'disqualified', disqualifyReason: 'Spam' },
      60,
    );

    const result = await submitOfflineEdit('leads', lead, { status: 'qualified' }, 30);

    expect(result.error).toMatchObject({ status: 409, code: 'INVALID_STATUS_TRANSITION' });
  });

  test('is rejected for a ticket', async () => {
    const ticket = await createTicketFixture(admin, { status: 'open' });
    await admin.updateRecord('tickets', ticket, { status: 'resolved' });

    const result = await submitOfflineEdit('tickets', ticket, { status: 'pending' }, 0);

    expect(result.error).toMatchObject({ status: 409, code: 'INVALID_STATUS_TRANSITION' });
  });

  test('saves none of its other fields', async () => {
    const lead = await createLeadFixture(admin, { status: 'contacted' });
    await submitOfflineEdit(
      'leads',
      lead,
      { status: 'disqualified', disqualifyReason: 'Spam' },
      60,
    );

    await submitOfflineEdit('leads', lead, { status: 'qualified', phone: '555 0101' }, 30);

    expect(await admin.getData(`/leads/${lead.id}`)).toMatchObject({
      status: 'disqualified',
      phone: null,
    });
  });
});

describe('an earlier offline status edit that loses its conflict', () => {
  test('leaves no disqualifyReason on a qualified lead', async () => {
    const lead = await createLeadFixture(admin, { status: 'contacted' });
    await admin.updateRecord('leads', lead, { status: 'qualified' });
    const changes = { status: 'disqualified', disqualifyReason: 'Spam' };

    const { record } = await submitOfflineEdit('leads', lead, changes, 60);

    expect(record).toMatchObject({ status: 'qualified', disqualifyReason: null });
  });

  test('leaves no lostReason on a won opportunity', async () => {
    const opportunity = await createOpportunityFixture(admin);
    await admin.updateRecord('opportunities', opportunity, { status: 'won' });
    const changes = { status: 'lost', lostReason: 'Price' };

    const { record } = await submitOfflineEdit('opportunities', opportunity, changes, 60);

    expect(record).toMatchObject({ status: 'won', lostReason: null });
  });
});

describe('an offline ticket edit that precedes an inbound mail', () => {
  async function createTicketWithMail(mailValues) {
    const email = generateEmail();
    const ticket = await createTicketFixture(admin, { email, status: 'open' });
    await receiveMail(admin, { from: email, subject: ticket.subject, ...mailValues });
    return ticket;
  }

  test.each(['pending', 'resolved'])('to %s leaves the ticket open', async (status) => {
    const ticket = await createTicketWithMail();

    const { record } = await submitOfflineEdit('tickets', ticket, { status }, 5);

    expect(record).toMatchObject({ status: 'open', resolvedAt: null });
  });

  test('applies when the mail is automated', async () => {
    const ticket = await createTicketWithMail({ headers: { 'Auto-Submitted': 'auto-replied' } });

    const { record } = await submitOfflineEdit('tickets', ticket, { status: 'resolved' }, 5);

    expect(record.status).toBe('resolved');
  });
});
