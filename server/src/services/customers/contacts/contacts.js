import { ConflictError } from '../../../errors.js';
import { Contact } from '../../../models/Contact.js';
import { normalizeRecordValues } from '../../core/records/normalization.js';
import {
  countRecords,
  deleteRecords,
  findRecordByEmail,
  insertRecords,
  pickChangedValues,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { findEntityByModel } from '../../core/records/entityRegistry.js';
import { listRestrictingReferences } from '../../core/records/references.js';
import { addCompanyChanges, linkPeopleToCompanies } from '../companies/companyLinks.js';

async function assertEmailUnused(context, { id, email }) {
  const existingContact = await findRecordByEmail(context, Contact, email);
  if (existingContact && existingContact.id !== id) {
    const message = `A contact with email "${email}" already exists`;
    throw new ConflictError('DUPLICATE_CONTACT', message, [
      { field: 'email', message, recordId: existingContact.id },
    ]);
  }
}

/** The caller checks for duplicate emails. Every input must set the same fields. */
export async function insertContacts(context, inputs) {
  const contacts = inputs.map((input) => normalizeRecordValues(Contact, input));
  return insertRecords(context, Contact, await linkPeopleToCompanies(context, Contact, contacts));
}

export async function createContact(context, input) {
  await assertEmailUnused(context, normalizeRecordValues(Contact, input));

  const [contact] = await insertContacts(context, [input]);
  return contact;
}

/** Returns the locked contact that has `input.email`, unchanged, or creates one. */
export async function findOrCreateContact(context, input) {
  const { email } = normalizeRecordValues(Contact, input);
  const existingContact = await findRecordByEmail(context, Contact, email, { lock: true });
  if (existingContact) {
    return existingContact;
  }

  const [contact] = await insertContacts(context, [input]);
  return contact;
}

export async function updateContact(context, contact, input) {
  const changes = pickChangedValues(contact, normalizeRecordValues(Contact, input));
  await assertEmailUnused(context, { id: contact.id, email: changes.email });

  const linkedChanges = await addCompanyChanges(context, Contact, contact, changes);
  return saveRecordChanges(context, Contact, contact, linkedChanges);
}

export async function deleteContact(context, contact) {
  for (const { model, field } of listRestrictingReferences(findEntityByModel(Contact))) {
    const recordCount = await countRecords(context, model, { [field]: contact.id });
    if (recordCount > 0) {
      throw new ConflictError(
        'CONTACT_IN_USE',
        `Contact "${contact.id}" has ${recordCount} ${model.tableName}`,
      );
    }
  }
  await deleteRecords(context, Contact, { id: contact.id });
}
