import { beforeEach, describe, expect, test } from 'vitest';
import {
  suggestMember,
  suggestStage,
} from '../../../src/services/dataTransfer/importRows/valueSuggestions.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { readData } from '../../helpers/apiClient.js';
import { importFile, importRecords, parseTable, uploadFile } from '../../helpers/importFixtures.js';

function toOptions(labels) {
  return labels.map((label) => ({ value: label, label }));
}

test.each([
  ['Proposal/Price Quote', 'Proposal'],
  ['Negotiation/Review', 'Negotiation'],
  ['Negotiations Started', 'Negotiation'],
  ['Value Proposition', 'Demo'],
  ['presentationscheduled', 'Demo'],
  ['Contract Sent', 'Negotiation'],
  ['Qualified To Buy', 'Discovery'],
  ['Handshake', undefined],
])('suggests for the stage "%s": %s', (text, expectedStage) => {
  const stages = toOptions(['Discovery', 'Demo', 'Proposal', 'Negotiation']);

  expect(suggestStage(text, stages)).toBe(expectedStage);
});

test.each([
  ['Muller, Zoe', 'Zoë Müller'],
  ['zoë', 'Zoë Müller'],
  ['Tom', undefined],
  ['Zoë Lind', undefined],
])('suggests for the owner "%s": %s', (text, expectedMember) => {
  expect(suggestMember(text, toOptions(['Zoë Müller', 'Tom Berg', 'Tom Tan']))).toBe(
    expectedMember,
  );
});

test.each([
  ['5|1.200,50', 'number'],
  ['01234|94107', 'text'],
  ['Yes|no', 'boolean'],
  ['2026-03-04|5 Jan 2026', 'date'],
  ['Gold|Gold|Gold|Silver|Silver|Gold', 'choice'],
  ['calm|eager', 'text'],
])('suggests for a new field with the cells %s: %s', async (cells, expectedType) => {
  const { columns } = await parseTable(`Name;Company\nA;${cells.replaceAll('|', '\nA;')}`);

  expect(columns[1].suggestedType).toBe(expectedType);
});

describe('an import', () => {
  const CONTENT = 'Name,Phase\nRaman,Working\nBerg,Hot';

  let admin;
  beforeEach(async () => {
    admin = await createAdminClient();
  });

  async function startImport(client, options) {
    const { id } = await readData(uploadFile(client, 'leads', CONTENT));
    return client.http.post(`/imports/${id}/start`).send(options);
  }

  test('lists the suggestion for each text of a column', async () => {
    const { id } = await readData(uploadFile(admin, 'leads', CONTENT));

    const query = { columnIndex: 1, field: 'status' };
    const { values } = await admin.getData(`/imports/${id}/values`, query);

    expect(values).toEqual([
      { text: 'Working', value: 'contacted' },
      { text: 'Hot', value: null },
    ]);
  });

  test('uses the chosen values, and the suggestions for the rest', async () => {
    const leads = await importRecords(admin, 'leads', CONTENT, {
      mapping: { Name: 'fullName', Phase: 'status' },
      valueMappings: [{ field: 'status', text: 'Hot', value: 'qualified' }],
    });

    expect(leads.map((lead) => lead.status)).toEqual(['contacted', 'qualified']);
  });

  test('refuses an owner who cannot own the records', async () => {
    const { member } = await addMemberClient(admin, 'agent');

    const response = await startImport(admin, {
      valueMappings: [{ field: 'owner', text: 'Hot', value: member.id }],
    });

    expect(response.body.error.code).toBe('INVALID_MAPPING');
  });

  test('creates a custom field from a column', async () => {
    const mapping = { Name: 'fullName', Phase: 'newCustomField.choice' };

    const [lead] = await importRecords(admin, 'leads', CONTENT, { mapping });

    const [field] = await admin.getData('/custom-fields');
    expect(field).toMatchObject({ name: 'Phase', type: 'choice', options: ['Working', 'Hot'] });
    expect(lead.customFields).toEqual({ [field.id]: 'Working' });
  });

  test('does not let a manager create a custom field', async () => {
    const mapping = { Name: 'fullName', Phase: 'newCustomField.text' };

    const response = await startImport(await addMemberClient(admin, 'manager'), { mapping });

    expect(response.status).toBe(403);
  });

  test('gives its corrected rejected rows the same mapping and choices', async () => {
    const { id } = await importFile(admin, 'leads', 'Name,Row,Status\nRaman,priya@,Hot', {
      mapping: { Name: 'company', Row: 'email', Status: 'status' },
      valueMappings: [{ field: 'status', text: 'Hot', value: 'qualified' }],
      tag: 'Expo',
    });
    const { text } = await admin.http.get(`/imports/${id}/rejected-rows`);

    const leads = await importRecords(admin, 'leads', text.replace('priya@', 'priya@example.com'));

    expect(leads).toMatchObject([
      { company: 'Raman', email: 'priya@example.com', status: 'qualified', tags: ['Expo'] },
    ]);
  });
});
