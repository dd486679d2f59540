import { beforeEach, describe, expect, test } from 'vitest';
import {
  addMemberClient,
  createAdminClient,
  generateEmail,
} from '../../helpers/accountFixtures.js';
import { buildOutboxItem } from '../../helpers/apiClient.js';
import { createCompanyFixture } from '../../helpers/companyFixtures.js';
import { createCustomFieldFixture } from '../../helpers/customFieldFixtures.js';
import { submitMerge } from '../../helpers/mergeFixtures.js';
import { listIds } from '../../helpers/responses.js';
import {
  createContactFixture,
  createLeadFixture,
  createOpportunityFixture,
} from '../../helpers/salesFixtures.js';
import { queryWorkspace } from '../../helpers/syncFixtures.js';
import {
  createNoteFixture,
  postRestore,
  restoreRecord,
  trashRecord,
} from '../../helpers/trashFixtures.js';
import { createWorkflowFixture, waitForRuns } from '../../helpers/workflowFixtures.js';

let admin;

beforeEach(async () => {
  admin = await createAdminClient();
});

describe.each([
  ['leads', createLeadFixture, { email: 'priya@northfield.example' }],
  ['contacts', createContactFixture, { email: 'priya@northfield.example' }],
  ['companies', createCompanyFixture, { domain: 'northfield.example' }],
])('with a newer duplicate among the %s', (entityName, createFixture, uniqueValues) => {
  const [uniqueField] = Object.keys(uniqueValues);
  let record;
  let duplicate;

  beforeEach(async () => {
    record = await createFixture(admin, { ...uniqueValues, phone: '555 0101' });
    await trashRecord(admin, entityName, record);
    duplicate = await createFixture(admin, uniqueValues);
  });

  test('a restore is refused and names the duplicate', async () => {
    const { body } = await postRestore(admin, record).expect(409);

    expect(body.error).toMatchObject({
      code: 'DUPLICATE_RECORD',
      details: [{ field: uniqueField, recordId: duplicate.id }],
    });
  });

  test('survivorId merges the record into the duplicate', async () => {
    await restoreRecord(admin, record, { survivorId: duplicate.id });

    expect(await admin.getData(`/${entityName}`)).toMatchObject([
      { id: duplicate.id, phone: '555 0101', ...uniqueValues },
    ]);
  });

  test('keepsBoth restores the record without the taken value', async () => {
    const restoredRecord = await restoreRecord(admin, record, { keepsBoth: true });

    expect(restoredRecord).toMatchObject({ id: record.id, [uniqueField]: null });
  });
});

test('a merge gives the restored notes to the newer duplicate', async () => {
  const email = generateEmail();
  const lead = await createLeadFixture(admin, { otherEmails: [email] });
  const note = await createNoteFixture(admin, 'lead', lead);
  await trashRecord(admin, 'leads', lead);
  const duplicate = await createLeadFixture(admin, { email });

  await restoreRecord(admin, lead, { survivorId: duplicate.id });

  expect(await admin.getData(`/activities/${note.id}`)).toMatchObject({ parentId: duplicate.id });
});

describe("for a rep whose lead has another owner's duplicate", () => {
  let rep;
  let lead;
  let duplicate;

  beforeEach(async () => {
    rep = await addMemberClient(admin, 'rep');
    lead = await createLeadFixture(rep, { email: generateEmail() });
    await trashRecord(rep, 'leads', lead);
    duplicate = await createLeadFixture(admin, { email: lead.email, ownerId: admin.member.id });
  });

  test('the refusal does not name the duplicate', async () => {
    const { text } = await postRestore(rep, lead).expect(409);

    expect(text).not.toContain(duplicate.id);
  });

  test('a merge is forbidden, and the lead stays in the trash', async () => {
    await postRestore(rep, lead, { survivorId: duplicate.id }).expect(403);

    expect(listIds(await rep.getData('/trash'))).toEqual([lead.id]);
  });
});

describe('a restored opportunity', () => {
  let opportunity;
  let contact;

  beforeEach(async () => {
    contact = await createContactFixture(admin, { phone: '555 0101' });
    opportunity = await createOpportunityFixture(admin, { contactId: contact.id });
    await trashRecord(admin, 'opportunities', opportunity);
  });

  test('goes to the stage that replaced its own', async () => {
    const { id: destinationStageId } = (await admin.getData('/stages')).at(-1);
    const payload = { id: opportunity.stageId, destinationStageId };
    await admin.submitItem(buildOutboxItem('stages', 'delete', payload));

    expect(await restoreRecord(admin, opportunity)).toMatchObject({ stageId: destinationStageId });
  });

  test('follows the merge of its contact', async () => {
    const survivor = await createContactFixture(admin);
    await submitMerge(admin, 'contact-merges', { survivor, duplicate: contact });

    expect(await restoreRecord(admin, opportunity)).toMatchObject({ contactId: survivor.id });
  });

  test('brings its contact back from the trash', async () => {
    await trashRecord(admin, 'contacts', contact);

    await restoreRecord(admin, opportunity);

    expect(await admin.getData('/contacts')).toEqual([contact]);
  });

  test('gets a contact of the same name when its own is gone', async () => {
    await queryWorkspace(admin, 'DELETE FROM contacts WHERE workspace_id = $workspaceId');

    await restoreRecord(admin, opportunity);

    expect(await admin.getData('/contacts')).toMatchObject([{ name: contact.name, phone: null }]);
  });
});

test('a rep cannot restore an opportunity whose contact a manager trashed', async () => {
  const rep = await addMemberClient(admin, 'rep');
  const opportunity = await createOpportunityFixture(rep);
  await trashRecord(rep, 'opportunities', opportunity);
  await trashRecord(admin, 'contacts', { id: opportunity.contactId });

  const { body } = await postRestore(rep, opportunity);

  expect(body.error.code).toBe('CONTACT_IN_TRASH');
});

describe.each([
  { deletions: ['holder', 'target'], restores: ['holder', 'target'] },
  { deletions: ['target', 'holder'], restores: ['target', 'holder'] },
])('after deleting $deletions and restoring $restores', ({ deletions, restores }) => {
  async function trashAndRestore(pairsByRole) {
    for (const role of deletions) {
      await trashRecord(admin, ...pairsByRole[role]);
    }
    for (const role of restores) {
      await restoreRecord(admin, pairsByRole[role][1]);
    }
  }

  test('a contact has its company', async () => {
    const company = await createCompanyFixture(admin);
    const contact = await createContactFixture(admin, { companyId: company.id });

    await trashAndRestore({ holder: ['contacts', contact], target: ['companies', company] });

    expect(await admin.getData('/contacts')).toMatchObject([{ companyId: company.id }]);
  });

  test('an opportunity has its participant', async () => {
    const contact = await createContactFixture(admin);
    const participants = [{ contactId: contact.id, role: 'Buyer' }];
    const holder = ['opportunities', await createOpportunityFixture(admin, { participants })];

    await trashAndRestore({ holder, target: ['contacts', contact] });

    expect(await admin.getData('/opportunities')).toMatchObject([{ participants }]);
  });
});

test('a restored company does not take a contact who has joined another', async () => {
  const company = await createCompanyFixture(admin);
  const contact = await createContactFixture(admin, { companyId: company.id });
  await trashRecord(admin, 'companies', company);
  const { id: companyId } = await createCompanyFixture(admin, { name: 'Fjord Cycles' });
  await admin.updateRecord('contacts', { ...contact, companyId: null }, { companyId });

  await restoreRecord(admin, company);

  expect(await admin.getData('/contacts')).toMatchObject([{ companyId }]);
});

test('a restore drops the value of a deleted custom field', async () => {
  const customField = await createCustomFieldFixture(admin);
  const lead = await createLeadFixture(admin, { customFields: { [customField.id]: 12 } });
  await trashRecord(admin, 'leads', lead);
  await admin.submitDelete('custom-fields', customField);

  expect((await restoreRecord(admin, lead)).customFields).toEqual({});
});

test('a restored value follows the rename of its option', async () => {
  const customField = await createCustomFieldFixture(admin, { type: 'choice', options: ['SMB'] });
  const lead = await createLeadFixture(admin, { customFields: { [customField.id]: 'SMB' } });
  await trashRecord(admin, 'leads', lead);
  await admin.updateRecord('custom-fields', customField, {
    options: ['Small'],
    renamedOptions: [{ from: 'SMB', to: 'Small' }],
  });

  expect((await restoreRecord(admin, lead)).customFields).toEqual({ [customField.id]: 'Small' });
});

describe('a restored contact', () => {
  let company;
  let contact;

  beforeEach(async () => {
    company = await createCompanyFixture(admin);
    contact = await createContactFixture(admin, { companyId: company.id, company: company.name });
    await trashRecord(admin, 'contacts', contact);
  });

  test('follows the rename of its company', async () => {
    await admin.updateRecord('companies', company, { name: 'Fjord Cycles' });

    expect((await restoreRecord(admin, contact)).company).toBe('Fjord Cycles');
  });

  test('follows the merge of its company', async () => {
    const survivor = await createCompanyFixture(admin, { name: 'Fjord Cycles' });
    await submitMerge(admin, 'company-merges', { survivor, duplicate: company });

    expect(await restoreRecord(admin, contact)).toMatchObject({
      companyId: survivor.id,
      company: 'Fjord Cycles',
    });
  });
});

test('a restored opportunity keeps an owner who was deactivated', async () => {
  const rep = await addMemberClient(admin, 'rep');
  const opportunity = await createOpportunityFixture(rep);
  await trashRecord(rep, 'opportunities', opportunity);
  await admin.http.patch(`/members/${rep.member.id}`).send({ active: false }).expect(200);

  expect((await restoreRecord(admin, opportunity)).ownerId).toBe(rep.member.id);
});

test('a restored lead is scored by the present rules', async () => {
  const lead = await createLeadFixture(admin, { email: generateEmail() });
  await trashRecord(admin, 'leads', lead);
  await admin.createRecord('scoring-rules', { field: 'email', operator: 'present', points: 5 });

  expect((await restoreRecord(admin, lead)).score).toBe(5);
});

test('a restore starts no workflow', async () => {
  const lead = await createLeadFixture(admin);
  await trashRecord(admin, 'leads', lead);
  await createWorkflowFixture(admin);

  await restoreRecord(admin, lead);

  expect(await waitForRuns(admin)).toEqual([]);
});

test("a record with a trashed record's id does not inherit that record's history", async () => {
  const rep = await addMemberClient(admin, 'rep');
  const lead = await createLeadFixture(admin, { ownerId: admin.member.id });
  await trashRecord(admin, 'leads', lead);
  await createLeadFixture(rep, { id: lead.id });

  const result = await rep.submitDelete('leads', lead);

  expect(result.error.code).toBe('ALREADY_EXISTS');
});
