import { range } from 'es-toolkit';
import { Op } from 'sequelize';
import { beforeEach, describe, expect, test } from 'vitest';
import { Lead } from '../../src/models/Lead.js';
import { clearDeletedFieldValues } from '../../src/services/customFields/customFieldDeletion.js';
import { addMemberClient, createAdminClient } from '../support/accountFixtures.js';
import { buildCreateItem } from '../support/apiClient.js';
import { createCustomFieldFixture } from '../support/customFieldFixtures.js';
import { importFile } from '../support/importFixtures.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../support/salesFixtures.js';
import { createTicketFixture } from '../support/ticketFixtures.js';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

describe('definitions', () => {
  test('every role reads them and only an admin writes them', async () => {
    const customField = await createCustomFieldFixture(admin);
    const agent = await addMemberClient(admin, 'agent');

    const result = await agent.submitUpdate('custom-fields', customField, { name: 'Desks' });

    expect(result.error.status).toBe(403);
    expect(await agent.getData('/custom-fields')).toEqual([customField]);
  });

  test.each([
    [{ name: ' SEATS ', type: 'text' }, 'DUPLICATE_NAME'],
    [{ name: 'Region', type: 'choice', options: [' '] }, 'OPTIONS_REQUIRED'],
  ])('rejects %o with %s', async (values, expectedCode) => {
    await createCustomFieldFixture(admin, { name: 'Seats' });

    const result = await admin.submitCreate('custom-fields', { entity: 'leads', ...values });

    expect(result.error.code).toBe(expectedCode);
  });

  test('rejects a change of type', async () => {
    const customField = await createCustomFieldFixture(admin);

    const result = await admin.submitUpdate('custom-fields', customField, { type: 'date' });

    expect(result.error.code).toBe('VALIDATION_FAILED');
  });

  test('rejects the 201st field', async () => {
    const buildValues = (index) => ({ entity: 'leads', name: `Field ${index}`, type: 'text' });
    await admin.submitItems(
      range(200).map((index) => buildCreateItem('custom-fields', buildValues(index))),
    );

    const result = await admin.submitCreate('custom-fields', buildValues(200));

    expect(result.error.code).toBe('LIMIT_REACHED');
  });
});

describe('values', () => {
  test.each([
    ['text', 'Dock 4'],
    ['number', 0],
    ['date', '2027-02-28'],
    ['choice', 'North'],
    ['boolean', false],
  ])('a %s field stores %j', async (type, value) => {
    const { id } = await createCustomFieldFixture(admin, { type, options: ['North'] });

    const lead = await createLeadFixture(admin, { customFields: { [id]: value } });

    expect(lead.customFields).toEqual({ [id]: value });
  });

  test.each([
    ['text', 4],
    ['number', 'many'],
    ['date', '2027-02-30'],
    ['choice', 'South'],
    ['boolean', 'yes'],
  ])('a %s field rejects %j', async (type, value) => {
    const { id } = await createCustomFieldFixture(admin, { type, options: ['North'] });

    const result = await admin.submitCreate('leads', {
      lastName: 'Raman',
      customFields: { [id]: value },
    });

    expect(result.error).toMatchObject({
      code: 'INVALID_CUSTOM_FIELD_VALUE',
      details: [{ field: `customFields.${id}` }],
    });
  });

  test.each([
    ['contacts', createContactFixture],
    ['opportunities', createOpportunityFixture],
    ['tickets', createTicketFixture],
  ])('an update of %s is validated', async (entity, createFixture) => {
    const { id } = await createCustomFieldFixture(admin, { entity });

    const result = await admin.submitUpdate(entity, await createFixture(admin), {
      customFields: { [id]: 'many' },
    });

    expect(result.error.code).toBe('INVALID_CUSTOM_FIELD_VALUE');
  });

  test('blank text clears a value', async () => {
    const { id } = await createCustomFieldFixture(admin, { type: 'text' });
    const lead = await createLeadFixture(admin, { customFields: { [id]: 'Dock 4' } });

    const updatedLead = await admin.updateRecord('leads', lead, { customFields: { [id]: ' ' } });

    expect(updatedLead.customFields).toEqual({});
  });

  test('a conflict note names the field', async () => {
    const { id } = await createCustomFieldFixture(admin, { name: 'Seats' });
    const lead = await createLeadFixture(admin, { customFields: { [id]: 5 } });
    await admin.updateRecord('leads', lead, { customFields: { [id]: 6 } });

    await admin.updateRecord('leads', lead, { customFields: { [id]: 7 } });

    const [note] = await admin.getData('/activities', { parentId: lead.id });
    expect(note.body).toMatch(/^Seats\nKept: “7”/);
  });
});

describe('deletion', () => {
  test('clears only the values of the deleted field', async () => {
    const seats = await createCustomFieldFixture(admin);
    const sites = await createCustomFieldFixture(admin, { name: 'Sites' });
    const lead = await createLeadFixture(admin, { customFields: { [seats.id]: 5, [sites.id]: 2 } });

    await admin.submitDelete('custom-fields', seats);

    expect((await admin.getData(`/leads/${lead.id}`)).customFields).toEqual({ [sites.id]: 2 });
  });

  test('clears more values than one batch holds', async () => {
    const seats = await createCustomFieldFixture(admin);
    await importFile(admin, 'leads', `Last name,Seats\n${'Raman,5\n'.repeat(1001)}`);

    await admin.submitDelete('custom-fields', seats);
    await clearDeletedFieldValues();

    const where = { workspaceId: admin.workspace.id, customFields: { [Op.eq]: {} } };
    expect(await Lead.count({ where })).toBe(1001);
  });

  test('deletes the rules that name the field and rescores', async () => {
    const seats = await createCustomFieldFixture(admin);
    const field = `customFields.${seats.id}`;
    await admin.createRecord('scoring-rules', { field, operator: 'present', points: 20 });
    await admin.createRecord('routing-rules', {
      conditionField: field,
      conditionValue: '5',
      targetMemberIds: [admin.member.id],
    });
    const lead = await createLeadFixture(admin, { customFields: { [seats.id]: 5 } });

    await admin.submitDelete('custom-fields', seats);

    expect(lead).toMatchObject({ score: 20, ownerId: admin.member.id });
    expect(await admin.getData('/scoring-rules')).toEqual([]);
    expect(await admin.getData('/routing-rules')).toEqual([]);
    await expect.poll(() => admin.getData(`/leads/${lead.id}`)).toMatchObject({ score: 0 });
  });

  test('applies the rest of an offline edit that names the deleted field', async () => {
    const seats = await createCustomFieldFixture(admin);
    const lead = await createLeadFixture(admin, { customFields: { [seats.id]: 5 } });
    await admin.submitDelete('custom-fields', seats);

    const result = await admin.submitUpdate('leads', lead, {
      phone: '555 0101',
      customFields: { [seats.id]: 8 },
    });

    expect(result).toMatchObject({ status: 'applied', record: { phone: '555 0101' } });
    expect(result.record.customFields).toEqual({});
  });
});
