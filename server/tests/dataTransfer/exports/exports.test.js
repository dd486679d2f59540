import { pick } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { openApiDocument } from '../../../src/config/openApiDocument.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import { downloadRows, importRecords } from '../../helpers/importFixtures.js';
import {
  createAudience,
  createSenderClient,
  sendCampaignFixture,
} from '../../helpers/marketingFixtures.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { insertLeads } from '../../helpers/syncFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

const PAGING_PARAMETER_PATTERN = /\/(Limit|Cursor|UpdatedSince|WorkingSet|Fields)$/;

let admin;
beforeEach(async () => {
  admin = await createAdminClient({ timeZone: 'Asia/Tokyo' });
});

function listFilterNames(path) {
  return (openApiDocument.paths[path].get.parameters ?? [])
    .map((parameter) => parameter.name ?? parameter.$ref)
    .filter((name) => !PAGING_PARAMETER_PATTERN.test(name));
}

test.each([
  'leads',
  'contacts',
  'opportunities',
  'tickets',
  'campaigns',
  'suppressions',
  'landing-pages',
  'activities',
  'surveys',
  'social-posts',
])('the export of %s has the filters of its list', (entity) => {
  expect(listFilterNames(`/exports/${entity}`)).toEqual(listFilterNames(`/${entity}`));
});

test('sends a UTF-8 attachment with a byte order mark and CRLF', async () => {
  const response = await admin.http.get('/exports/contacts');

  expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(response.headers['content-disposition']).toMatch(
    /^attachment; filename="?contacts-[\d-]{10}\.csv/,
  );
  expect(response.text).toBe(
    '\uFEFFName,Email,Phone,Company,Created,Owner,Tags,Job title,Address,Other emails,Other phones,Email subscription,ID\r\n',
  );
});

test('applies the filters', async () => {
  await createLeadFixture(admin, { lastName: 'Match', status: 'qualified', tags: ['VIP'] });
  await createLeadFixture(admin, { status: 'new', tags: ['VIP'] });
  await createLeadFixture(admin, { status: 'qualified' });

  const rows = await downloadRows(admin, '/exports/leads', {
    status: 'contacted,qualified',
    tag: 'vip',
  });

  expect(rows).toMatchObject([{ 'Last name': 'Match' }]);
});

test('exports each record once across pages', async () => {
  await insertLeads(admin, 201);

  const rows = await downloadRows(admin, '/exports/leads');

  expect(rows).toHaveLength(201);
  expect(new Set(rows.map((row) => row['Last name'])).size).toBe(201);
});

describe('names replace ids', () => {
  let contact;

  beforeEach(async () => {
    contact = await createContactFixture(admin, { name: 'Priya Raman' });
  });

  test('in opportunities', async () => {
    await createOpportunityFixture(admin, { contactId: contact.id });

    expect(await downloadRows(admin, '/exports/opportunities')).toMatchObject([
      { Stage: 'Discovery', Owner: 'Ada Admin', Contact: 'Priya Raman' },
    ]);
  });

  test('in tickets', async () => {
    await createTicketFixture(admin, { contactId: contact.id, assigneeId: admin.member.id });

    expect(await downloadRows(admin, '/exports/tickets')).toMatchObject([
      { Assignee: 'Ada Admin', Contact: 'Priya Raman' },
    ]);
  });

  test('in activities', async () => {
    await admin.createRecord('activities', {
      parentType: 'contact',
      parentId: contact.id,
      kind: 'call',
    });

    expect(await downloadRows(admin, '/exports/activities', { kind: 'call' })).toMatchObject([
      { Record: 'Priya Raman', Author: 'Ada Admin' },
    ]);
  });
});

test('exports campaigns with their counts', async () => {
  await admin.createRecord('campaigns', { name: 'Spring' });

  expect(await downloadRows(admin, '/exports/campaigns')).toMatchObject([
    { Name: 'Spring', Status: 'Draft', Sent: '0' },
  ]);
});

test.each([
  ['sent', [{ 'First name': 'Priya', Status: 'Sent', Opened: '' }]],
  ['opened', []],
])('exports the recipients of a campaign for stat "%s"', async (stat, expectedRows) => {
  const sender = await createSenderClient();
  await createAudience(sender, 1);
  const campaign = await sendCampaignFixture(sender);

  const rows = await downloadRows(sender, '/exports/campaign-recipients', {
    campaignId: campaign.id,
    stat,
  });

  expect(rows).toMatchObject(expectedRows);
});

test('exports suppressed addresses with their reason', async () => {
  await admin.createRecord('suppressions', { email: 'mei@example.com' });

  expect(await downloadRows(admin, '/exports/suppressions')).toMatchObject([
    { Email: 'mei@example.com', Reason: 'Manual' },
  ]);
});

test('exports landing pages with their counts', async () => {
  await admin.createRecord('landing-pages', { title: 'Spring offer', slug: 'spring-offer' });

  expect(await downloadRows(admin, '/exports/landing-pages')).toMatchObject([
    { Title: 'Spring offer', 'Page address': 'spring-offer', Published: 'No', Views: '0' },
  ]);
});

test('writes times in the time zone of the workspace', async () => {
  const lead = await createLeadFixture(admin);

  const [row] = await downloadRows(admin, '/exports/leads');

  expect(Date.parse(`${row.Created.replace(' ', 'T')}+09:00`)).toBe(
    new Date(lead.createdAt).setMilliseconds(0),
  );
});

test.each(['=1+1', '+1 415 555 0101', '-2+3', '@SUM(A1)', '=1\n+2', '0155550102'])(
  'keeps %j as text in a spreadsheet',
  async (company) => {
    await createLeadFixture(admin, { company });

    expect(await downloadRows(admin, '/exports/leads')).toMatchObject([{ Company: `'${company}` }]);
  },
);

test.each(['rep', 'agent', 'marketer'])('forbids an export by the role %s', async (role) => {
  const member = await addMemberClient(admin, role);

  expect((await member.http.get('/exports/contacts')).status).toBe(403);
});

describe('importing an export', () => {
  async function exportAndImport(entity, record) {
    const { text } = await admin.http.get(`/exports/${entity}`);
    await admin.submitDelete(entity, record);
    const [importedRecord] = await importRecords(admin, entity, text);
    return importedRecord;
  }

  test('gives back the values of a lead', async () => {
    const values = {
      firstName: "'=Ζωή",
      lastName: '=Иванова',
      email: 'zoe+crm@example.com',
      phone: '+44 20 7946 0958',
      company: 'Smith, "Sons";\n& Co',
      status: 'disqualified',
      disqualifyReason: '-no budget',
      jobTitle: 'Buyer',
      address: '1 Quay St\nCork, Ireland',
      otherEmails: ['zoe@example.org', 'z@example.org'],
      otherPhones: ['+1 415 555 0101, ext. 2', '0155550102'],
      ownerId: admin.member.id,
      tags: ['Expo, 2027', '@vip', '5" pipes'],
    };

    const lead = await exportAndImport('leads', await createLeadFixture(admin, values));

    expect(pick(lead, Object.keys(values))).toEqual(values);
  });

  test('gives back the values of a contact', async () => {
    const values = {
      name: '山田 太郎',
      email: null,
      phone: '0312345678',
      company: '123456789012345678',
    };

    const contact = await exportAndImport('contacts', await createContactFixture(admin, values));

    expect(contact).toMatchObject(values);
  });

  test('gives back the values of an opportunity', async () => {
    const [, stage] = await admin.getData('/stages');
    const original = await createOpportunityFixture(admin, {
      amount: '1234.50',
      stageId: stage.id,
      status: 'lost',
      lostReason: 'Price',
    });

    const opportunity = await exportAndImport('opportunities', original);

    expect(opportunity).toMatchObject(
      pick(original, [
        'title',
        'amount',
        'stageId',
        'status',
        'lostReason',
        'closeDate',
        'ownerId',
        'contactId',
      ]),
    );
  });

  test.each([
    ['text', '+007'],
    ['number', -12.5],
    ['number', 1.234],
    ['date', '2027-02-01'],
    ['choice', 'North'],
    ['boolean', false],
  ])(
    'gives back the %s value %j of a custom field named like a standard column',
    async (type, value) => {
      const { id } = await createCustomFieldFixture(admin, {
        name: 'Status',
        type,
        options: ['North'],
      });

      const lead = await exportAndImport(
        'leads',
        await createLeadFixture(admin, { customFields: { [id]: value } }),
      );

      expect(lead.customFields).toEqual({ [id]: value });
    },
  );
});
