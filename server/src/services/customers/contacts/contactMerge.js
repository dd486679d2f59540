import { Contact } from '../../../models/Contact.js';
import { pickChangedValues, saveRecordChanges } from '../../core/records/recordStore.js';
import { replaceDuplicate } from '../../core/merges/batchedMerge.js';
import {
  BLANK_EMAIL_VALUES,
  PERSON_NOTE_FIELDS,
  selectPersonValues,
} from '../../core/merges/personMerge.js';
import { addMergeNote, lockMergeRecords, selectValues } from '../../core/merges/recordMerge.js';
import { combineSourceLeads } from '../../core/timeline/sourceLeads.js';

export async function mergeContacts(context, payload) {
  const merge = await lockMergeRecords(context, Contact, payload);
  if (merge.survivor.id === merge.duplicate.id) {
    return merge.survivor;
  }

  const survivor = await replaceDuplicate(context, merge, BLANK_EMAIL_VALUES);
  const values = {
    ...selectValues(merge, ['name']),
    ...selectPersonValues(merge),
    ...combineSourceLeads([merge.survivor, merge.duplicate]),
  };
  const changes = pickChangedValues(survivor, values);
  const contact = await saveRecordChanges(context, Contact, survivor, changes);

  await addMergeNote(context, merge, contact, { fields: ['name', ...PERSON_NOTE_FIELDS] });
  return contact;
}
