import { Contact } from '../../../models/Contact.js';
import { pickChangedValues, saveRecordChanges } from '../../core/records/recordStore.js';
import {
  addMergeNote,
  lockMergeRecords,
  replaceDuplicate,
  selectValues,
} from '../../core/merges/recordMerge.js';

const CONTACT_FIELDS = ['name', 'email', 'phone', 'company'];

export async function mergeContacts(context, payload) {
  const merge = await lockMergeRecords(context, Contact, payload);
  if (merge.survivor.id === merge.duplicate.id) {
    return merge.survivor;
  }

  const survivor = await replaceDuplicate(context, Contact, merge);
  const changes = pickChangedValues(survivor, selectValues(merge, [...CONTACT_FIELDS, 'leadId']));
  const contact = await saveRecordChanges(context, Contact, survivor, changes);

  await addMergeNote(context, merge, contact, { fields: CONTACT_FIELDS });
  return contact;
}
