import { pick } from 'es-toolkit';
import { Lead } from '../../../models/Lead.js';
import { Member } from '../../../models/Member.js';
import { recordAssignment } from './leadAssignment.js';
import { getLeadName } from '../../core/people/personNames.js';
import { assertLeadHasName } from './leadCreation.js';
import { saveLeadChanges } from './leads.js';
import { normalizeTags } from '../../core/records/normalization.js';
import { findRecord, pickChangedValues, updateRecords } from '../../core/records/recordStore.js';
import {
  addMergeNote,
  lockMergeRecords,
  replaceDuplicate,
  selectSourceRecord,
  selectValues,
} from '../../core/merges/recordMerge.js';

const MAX_TAG_COUNT = 50;
const INDEPENDENT_FIELDS = ['firstName', 'lastName', 'email', 'phone', 'company', 'ownerId'];

function selectLeadValues(merge) {
  const { survivor, duplicate } = merge;
  // A converted lead's opportunity moves to the survivor, which therefore is converted too.
  const convertedLead = [survivor, duplicate].find((lead) => lead.status === 'converted');

  return {
    ...selectValues(merge, INDEPENDENT_FIELDS),
    ...pick(selectSourceRecord(merge, 'source'), ['source', 'sourceRef']),
    ...pick(convertedLead ?? selectSourceRecord(merge, 'status'), [
      'status',
      'disqualifyReason',
      'convertedAt',
    ]),
    tags: normalizeTags([...survivor.tags, ...duplicate.tags]).slice(0, MAX_TAG_COUNT),
  };
}

export async function mergeLeads(context, payload) {
  const merge = await lockMergeRecords(context, Lead, payload);
  if (merge.survivor.id === merge.duplicate.id) {
    return merge.survivor;
  }

  const values = selectLeadValues(merge);
  assertLeadHasName(values);

  // Reassigning the duplicate first gives its activities and open tasks to the final owner.
  await updateRecords(context, Lead, { id: merge.duplicate.id }, { ownerId: values.ownerId });
  const survivor = await replaceDuplicate(context, Lead, merge);
  const lead = await saveLeadChanges(context, survivor, pickChangedValues(survivor, values));

  if (lead.ownerId !== survivor.ownerId) {
    await recordAssignment(context, lead, {
      owner: await findRecord(context, Member, { id: lead.ownerId }),
    });
  }
  await addMergeNote(context, { type: 'lead', record: lead }, merge, {
    entityName: 'leads',
    fields: [...INDEPENDENT_FIELDS, 'source', 'status', 'disqualifyReason', 'tags'],
    duplicateName: getLeadName(merge.duplicate),
  });
  return lead;
}
