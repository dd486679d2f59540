import { beforeEach, describe, expect, test } from 'vitest';
import { addMemberClient, createAdminClient } from '../../helpers/accountFixtures.js';
import { buildCreateItem, buildOutboxItem } from '../../helpers/apiClient.js';
import { createLeadPair, submitLeadMerge } from '../../helpers/mergeFixtures.js';
import {
  buildConversionItem,
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { listConflictLines, submitOfflineEdits } from '../../helpers/syncFixtures.js';

let admin;
let rep;

beforeEach(async () => {
  admin = await createAdminClient();
  rep = await addMemberClient(admin, 'rep');
});

describe('an edit of a merged duplicate', () => {
  const DISQUALIFICATION = { status: 'disqualified', disqualifyReason: 'Duplicate' };
  let survivor;
  let duplicate;

  beforeEach(async () => {
    const values = { company: 'Northfield', tags: ['expo'] };
    [survivor, duplicate] = await createLeadPair(rep, values, values);
    await submitLeadMerge(admin, survivor, duplicate);
  });

  const editBeforeMerge = (...changeSets) =>
    submitOfflineEdits(rep, 'leads', duplicate, changeSets);

  test.each([
    ['before', () => editBeforeMerge(DISQUALIFICATION)],
    ['after', () => rep.submitUpdate('leads', duplicate, DISQUALIFICATION)],
  ])('made %s the merge leaves the survivor’s status', async (_timing, submitEdit) => {
    const { record } = await submitEdit();

    expect(record).toMatchObject({ id: survivor.id, status: 'new', disqualifyReason: null });
    expect(await listConflictLines(admin, survivor)).toContain('Replaced: “Duplicate”');
  });

  test('made before the merge replaces no value', async () => {
    const { record } = await editBeforeMerge({ company: 'Fjord Cycles', tags: ['renewal'] });

    expect(record).toMatchObject({ company: 'Northfield', tags: ['expo', 'renewal'] });
    expect(await listConflictLines(admin, survivor)).toContain('Replaced: “Fjord Cycles”');
  });

  test('made before the merge fills a blank field with its latest value', async () => {
    const result = await editBeforeMerge({ phone: '555 0101' }, { phone: '555 0202' });

    expect(result).toMatchObject({ status: 'applied', record: { phone: '555 0202' } });
  });
});

describe('a deleted stage', () => {
  let stages;
  let stageId;

  beforeEach(async () => {
    stages = await admin.getData('/stages');
    stageId = stages[2].id;
  });

  const deleteStage = (id, destinationStageId) =>
    admin.submitItem(buildOutboxItem('stages', 'delete', { id, destinationStageId }));

  test('passes a conversion to its destination', async () => {
    const lead = await createLeadFixture(rep, { status: 'qualified' });
    await deleteStage(stageId, stages[3].id);

    const { record } = await rep.submitItem(buildConversionItem(lead, { stageId }));

    expect(record.stageId).toBe(stages[3].id);
  });

  test('passes a new opportunity on when its destination was deleted too', async () => {
    await deleteStage(stageId, stages[3].id);
    await deleteStage(stages[3].id, stages[0].id);

    expect(await createOpportunityFixture(rep, { stageId })).toHaveProperty(
      'stageId',
      stages[0].id,
    );
  });

  test('without a destination passes a new opportunity to the stage before it', async () => {
    await deleteStage(stageId);

    expect(await createOpportunityFixture(rep, { stageId })).toHaveProperty(
      'stageId',
      stages[1].id,
    );
  });

  test('does not pass its own edit to the destination', async () => {
    await deleteStage(stageId, stages[3].id);

    const result = await admin.submitUpdate('stages', stages[2], { name: 'Quote' });

    expect(result.error.code).toBe('RECORD_DELETED');
  });
});

describe('a new contact with the email of an existing one', () => {
  const email = 'priya@example.com';
  let contact;
  let item;

  beforeEach(async () => {
    contact = await createContactFixture(admin, { email });
    item = buildCreateItem('contacts', { name: 'P. Raman', email, phone: '555 0101' });
  });

  test('passes its opportunity to that contact', async () => {
    const values = { title: 'Fit-out', closeDate: '2099-01-15', contactId: item.payload.id };

    const [, result] = await rep.submitItems([item, buildCreateItem('opportunities', values)]);

    expect(result.record.contactId).toBe(contact.id);
  });

  test('fills its blank fields and notes the other values', async () => {
    const { record } = await rep.submitItem({ ...item, joinsDuplicate: true });

    expect(record).toMatchObject({ id: contact.id, name: 'Priya Raman', phone: '555 0101' });
    expect(await listConflictLines(admin, contact)).toContain('Replaced: “P. Raman”');
  });

  test('is rejected when nothing asks it to join', async () => {
    expect(await rep.submitItem(item)).toHaveProperty('error.code', 'DUPLICATE_CONTACT');
  });
});

test('a new company with the domain of an existing one passes its contact to that company', async () => {
  const values = { name: 'Northfield', domain: 'northfield.example' };
  const company = await admin.createRecord('companies', values);
  const item = buildCreateItem('companies', values);
  const contactItem = buildCreateItem('contacts', { name: 'Priya', companyId: item.payload.id });

  const [, result] = await rep.submitItems([item, contactItem]);

  expect(result.record.companyId).toBe(company.id);
});
