import { ConflictError } from '../../../errors.js';
import { Contact } from '../../../models/Contact.js';
import { removeRepeatedAddresses } from '../../core/people/personAddresses.js';
import { buildEnrichment } from '../../core/people/personEnrichment.js';
import { findEmailConflict } from '../../core/people/personLookup.js';
import { normalizeRecordValues } from '../../core/records/normalization.js';
import {
  countRecords,
  findRecordByEmail,
  insertRecords,
  pickChangedValues,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { moveToTrash } from '../../core/trash/trashing.js';
import { findEntityByModel } from '../../core/records/entityRegistry.js';
import { listRestrictingReferences } from '../../core/records/references.js';
import { getAssignableMember } from '../../core/workspaces/memberLookup.js';
import { addCompanyChanges, linkPeopleToCompanies } from '../companies/companyLinks.js';

async function assertEmailsUnused(context, values) {
  const conflict = await findEmailConflict(context, Contact, values);
  if (conflict) {
    const { field, email, record } = conflict;
    const message = `A contact with email "${email}" already exists`;
    throw new ConflictError('DUPLICATE_CONTACT', message, [
      { field, message, recordId: record.id },
    ]);
  }
}

async function assertOwnerAssignable(context, { ownerId }) {
  if (ownerId) {
    await getAssignableMember(context, ownerId, 'contacts.edit');
  }
}

/** The caller checks for duplicate emails. Every input must set the same fields. */
export async function insertContacts(context, inputs) {
  const contacts = inputs.map((input) =>
    removeRepeatedAddresses(normalizeRecordValues(Contact, input)),
  );
  return insertRecords(context, Contact, await linkPeopleToCompanies(context, Contact, contacts));
}

export async function createContact(context, input) {
  await assertEmailsUnused(context, normalizeRecordValues(Contact, input));
  await assertOwnerAssignable(context, input);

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
  const values = removeRepeatedAddresses(normalizeRecordValues(Contact, input), contact);
  const changes = pickChangedValues(contact, values);
  await assertEmailsUnused(context, { ...changes, id: contact.id });
  await assertOwnerAssignable(context, changes);

  const linkedChanges = await addCompanyChanges(context, Contact, contact, changes);
  return saveRecordChanges(context, Contact, contact, linkedChanges);
}

/** Adds outside data to a locked contact: it fills blanks, adds addresses and overwrites nothing. */
export async function enrichContact(context, contact, input) {
  const { changes } = await buildEnrichment(context, Contact, contact, input);
  return Object.keys(changes).length > 0 ? updateContact(context, contact, changes) : contact;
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
  await moveToTrash(context, Contact, contact);
}
