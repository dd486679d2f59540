import { difference, lowerCase, pick, uniq } from 'es-toolkit';
import { Lead } from '../../../models/Lead.js';
import { Member } from '../../../models/Member.js';
import { recordAssignment } from './leadAssignment.js';
import { assertLeadIdentifiable } from './leadCreation.js';
import { saveScoredChanges } from './leads.js';
import { findRecord, pickChangedValues, updateRecords } from '../../core/records/recordStore.js';
import { replaceDuplicate } from '../../core/merges/batchedMerge.js';
import {
  BLANK_EMAIL_VALUES,
  PERSON_NOTE_FIELDS,
  selectPersonValues,
} from '../../core/merges/personMerge.js';
import {
  addMergeNote,
  lockMergeRecords,
  selectSourceRecord,
  selectValues,
} from '../../core/merges/recordMerge.js';

const NAME_FIELDS = ['firstName', 'lastName'];

function selectLeadValues(merge) {
  const { survivor, duplicate } = merge;
  // A converted lead's opportunity moves to the survivor, which therefore is converted too.
  const convertedLead = [survivor, duplicate].find((lead) => lead.status === 'converted');
  const { source, sourceRef } = selectSourceRecord(merge, 'source');
  const sourceRefs = [survivor, duplicate].flatMap((lead) => [
    lead.sourceRef,
    ...lead.otherSourceRefs,
  ]);

  return {
    ...selectValues(merge, NAME_FIELDS),
    ...selectPersonValues(merge),
    source,
    sourceRef,
    otherSourceRefs: difference(uniq(sourceRefs), [sourceRef, null]),
    ...pick(convertedLead ?? selectSourceRecord(merge, 'status'), [
      'status',
      'disqualifyReason',
      'convertedAt',
    ]),
  };
}

export async function mergeLeads(context, payload) {
  const merge = await lockMergeRecords(context, Lead, payload);
  if (merge.survivor.id === merge.duplicate.id) {
    return merge.survivor;
  }

  const values = selectLeadValues(merge);
  assertLeadIdentifiable(values);

  // Reassigning the duplicate first gives its activities and open tasks to the final owner.
  await updateRecords(context, Lead, { id: merge.duplicate.id }, { ownerId: values.ownerId });
  const survivor = await replaceDuplicate(context, merge, BLANK_EMAIL_VALUES);
  const lead = await saveScoredChanges(context, survivor, pickChangedValues(survivor, values));

  if (lead.ownerId !== survivor.ownerId) {
    await recordAssignment(context, lead, {
      owner: await findRecord(context, Member, { id: lead.ownerId }),
    });
  }
  await addMergeNote(context, merge, lead, {
    fields: [...NAME_FIELDS, ...PERSON_NOTE_FIELDS, 'source', 'status', 'disqualifyReason'],
    formatFunctionByField: { source: lowerCase },
  });
  return lead;
}
