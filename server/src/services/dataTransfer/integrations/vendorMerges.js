import { sortBy } from 'es-toolkit';
import { Op } from 'sequelize';
import { Opportunity } from '../../../models/Opportunity.js';
import { StageChange } from '../../../models/StageChange.js';
import { replaceDuplicate } from '../../core/merges/batchedMerge.js';
import { addMergeNote, lockMergeRecords } from '../../core/merges/recordMerge.js';
import { deleteRecords, updateRecords } from '../../core/records/recordStore.js';
import { mergeCompanies } from '../../customers/companies/companyMerge.js';
import { mergeContacts } from '../../customers/contacts/contactMerge.js';
import { mergeLeads } from '../../sales/leads/leadMerge.js';
import { loadLinkTargets } from './linkedRecords.js';
import { deleteLinks, findLinks, saveLink } from './links.js';
import { clearSkippedRecords } from './skippedRecords.js';

async function mergeOpportunities(context, payload) {
  const merge = await lockMergeRecords(context, Opportunity, payload);
  const { survivor, duplicate } = merge;

  // Reassigning the duplicate first gives its activities and open tasks to the final owner.
  await updateRecords(context, Opportunity, { id: duplicate.id }, { ownerId: survivor.ownerId });
  await deleteRecords(context, StageChange, { opportunityId: duplicate.id });
  const opportunity = await replaceDuplicate(context, merge);
  await addMergeNote(context, merge, opportunity, { fields: ['title', 'amount', 'closeDate'] });
}

const MERGE_FUNCTION_BY_RECORD_TYPE = {
  company: mergeCompanies,
  contact: mergeContacts,
  lead: mergeLeads,
  opportunity: mergeOpportunities,
};

async function applyVendorMerge(context, { recordType, externalId, mergedExternalIds }) {
  const condition = { recordType, externalId: [externalId, ...mergedExternalIds] };
  await clearSkippedRecords(context, { recordType, sourceId: mergedExternalIds });
  const links = await findLinks(context, condition);
  if (links.every((link) => link.externalId === externalId)) {
    return;
  }

  const targets = await loadLinkTargets(context, recordType, links);
  const [survivor, ...duplicates] = sortBy(
    targets.filter(({ link, record }) => link.recordId === record.id),
    [({ record }) => record.createdAt],
  );
  // When every record was deleted in Tercet, the remaining link prevents a new import.
  const retainedLink = survivor?.link ?? links[0];
  await deleteLinks(context, { ...condition, id: { [Op.ne]: retainedLink.id } });
  await saveLink(context, retainedLink, { externalId });

  for (const duplicateId of duplicates.map(({ record }) => record.id)) {
    const payload = { survivorId: survivor.record.id, duplicateId };
    await MERGE_FUNCTION_BY_RECORD_TYPE[recordType](context, payload);
  }
}

/** Merges the records that the vendor merged, and links the oldest to the vendor's remaining id. */
export async function applyVendorMerges(context, vendorRecords) {
  for (const vendorRecord of vendorRecords) {
    if (vendorRecord.mergedExternalIds?.length > 0) {
      await applyVendorMerge(context, vendorRecord);
    }
  }
}
