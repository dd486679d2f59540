import { range } from 'es-toolkit';
import { Op } from 'sequelize';
import { beforeEach, describe, expect, test } from 'vitest';
import { Lead } from '../../../src/models/Lead.js';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { buildCreateItem } from '../../helpers/apiClient.js';
import { finishBatchTasks } from '../../helpers/batchTaskFixtures.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import { importFile } from '../../helpers/importFixtures.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { createTicketFixture } from '../../helpers/ticketFixtures.js';

let admin;
beforeEach(async () => {
  admin = await createAdminClient();
});

describe('definitions', () => {
  test('an agent can read them', async () => {
    const customField = await createCustomFieldFixture(admin);
    const agent = await addMemberClient(admin, 'agent');

    expect(await agent.getData('/custom-fields')).toEqual([customField]);
  });

  test('an agent cannot update them', async () => {
    const customField = await createCustomFieldFixture(admin);
    const agent = await addMemberClient(admin, 'agent');

    const result = await agent.submitUpdate('custom-fields', customField, { name: 'Desks' });

    expect(result.error.status).toBe(403);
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
    const customField = await createCustomFieldFixture(admin);
    const otherField = await createCustomFieldFixture(admin, { name: 'Sites' });
    const lead = await createLeadFixture(admin, {
      customFields: { [customField.id]: 5, [otherField.id]: 2 },
    });

    await admin.submitDelete('custom-fields', customField);

    expect((await admin.getData(`/leads/${lead.id}`)).customFields).toEqual({ [otherField.id]: 2 });
  });

  test('clears more values than one batch holds', async () => {
    const customField = await createCustomFieldFixture(admin);
    await importFile(admin, 'leads', `Last name,Seats\n${'Raman,5\n'.repeat(1001)}`);

    await admin.submitDelete('custom-fields', customField);
    await finishBatchTasks(admin);

    const where = { workspaceId: admin.workspace.id, customFields: { [Op.eq]: {} } };
    expect(await Lead.count({ where })).toBe(1001);
  });

  test('removes the points of a scoring rule that names the field', async () => {
    const customField = await createCustomFieldFixture(admin);
    const field = `customFields.${customField.id}`;
    await admin.createRecord('scoring-rules', { field, operator: 'present', points: 20 });
    const lead = await createLeadFixture(admin, { customFields: { [customField.id]: 5 } });

    await admin.submitDelete('custom-fields', customField);

    expect(await admin.getData('/scoring-rules')).toEqual([]);
    await expect
      .poll(() => admin.getData(`/leads/${lead.id}`))
      .toMatchObject({ score: lead.score - 20 });
  });

  test('deletes a routing rule that names the field', async () => {
    const customField = await createCustomFieldFixture(admin);
    await admin.createRecord('routing-rules', {
      conditionField: `customFields.${customField.id}`,
      conditionValue: '5',
      targetMemberIds: [admin.member.id],
    });

    await admin.submitDelete('custom-fields', customField);

    expect(await admin.getData('/routing-rules')).toEqual([]);
  });

  test('applies the rest of an offline edit that names the deleted field', async () => {
    const customField = await createCustomFieldFixture(admin);
    const lead = await createLeadFixture(admin, { customFields: { [customField.id]: 5 } });
    await admin.submitDelete('custom-fields', customField);

    const result = await admin.submitUpdate('leads', lead, {
      phone: '555 0101',
      customFields: { [customField.id]: 8 },
    });

    expect(result).toMatchObject({ status: 'applied', record: { phone: '555 0101' } });
    expect(result.record.customFields).toEqual({});
  });
});
