import { subHours } from 'date-fns/subHours';
import { difference, isEmptyObject, omitBy, pick } from 'es-toolkit';
import { isPlaceholderName } from '../../core/people/personNames.js';
import { findRecords } from '../../core/records/recordStore.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import { findLinks } from './links.js';
import { pickDifferingValues, RECORD_TYPES } from './recordTypes.js';
import { findVendorStage } from './stageMappings.js';

/** Returns an instant that falls on `date` both in UTC and in the workspace's time zone. */
function getInstantOnDate(workspace, date) {
  const noon = new Date(`${date}T12:00:00Z`);
  const instant = getWorkspaceDate(workspace, noon) === date ? noon : subHours(noon, 12);
  return instant.toISOString().replace('.000', '');
}

function addOpportunityFields({ sync, workspace }, write, contactLink) {
  const { record, changes, link, externalId } = write;
  const { account, stages } = sync;
  if (account.isSingleCurrency && account.currency !== workspace.currency) {
    return { ...write, skip: { reasonCode: 'CURRENCY_MISMATCH', detail: account.currency } };
  }

  const needsStage = Boolean(changes.stageId || changes.status);
  const stage = needsStage ? findVendorStage(sync, record, link?.pipelineId) : undefined;
  if (needsStage && !stage) {
    const stageName = stages.find(({ id }) => id === record.stageId)?.name;
    return { ...write, skip: { reasonCode: 'STAGE_NOT_MAPPED', detail: stageName } };
  }

  const newOpportunityFields = {
    currency: workspace.currency,
    externalContactId: contactLink?.externalId ?? undefined,
  };
  return {
    ...write,
    ...(!externalId && newOpportunityFields),
    stage,
    closesAt: changes.closeDate && getInstantOnDate(workspace, changes.closeDate),
  };
}

function pickChanges(record, fields, link) {
  // Once converted on both sides, a lead is history, and its contact carries the edits.
  if (record.status === 'converted' && link?.convertedAt) {
    return {};
  }
  const { syncedValues = {}, unsentValues = {} } = link?.externalId ? link : {};
  const values = omitBy(
    pick(record, fields),
    (value, field) =>
      value === unsentValues[field] || (field === 'name' && isPlaceholderName(value, record)),
  );
  return pickDifferingValues(values, syncedValues);
}

/** Returns `{ recordType, record, link, externalId, changes }` for each record. */
export async function planChanges(context, recordType, recordIds) {
  const { model, writableFields } = RECORD_TYPES[recordType];
  const fields = difference(writableFields, context.sync.vendor.readOnlyFields[recordType] ?? []);
  const records = await findRecords(context, model, { id: recordIds });
  const links = await findLinks(context, { recordId: recordIds });
  const linksByRecordId = new Map(links.map((link) => [link.recordId, link]));

  return records.map((record) => {
    const link = linksByRecordId.get(record.id);
    const externalId = link?.externalId ?? undefined;
    // The vendor's values are unknown until the import has read them.
    const awaitsFirstMatch = externalId && isEmptyObject(link.syncedValues);
    const changes = awaitsFirstMatch ? {} : pickChanges(record, fields, link);
    return { recordType, record, link, externalId, changes };
  });
}

function addOwner({ sync }, write) {
  const externalOwnerId = sync.ownerIdByMemberId.get(write.record.ownerId);
  return write.externalId ? write : { ...write, externalOwnerId };
}

/**
 * Returns a VendorWrite (salesVendors.js) for each record, with its `link`. One that cannot be
 * sent has `skip: { reasonCode, detail }`.
 */
export async function planWrites(context, recordType, recordIds) {
  const plannedChanges = await planChanges(context, recordType, recordIds);
  const writes = plannedChanges.map((write) => addOwner(context, write));
  if (recordType !== 'opportunity') {
    return writes;
  }

  const contactIds = writes.map((write) => write.record.contactId);
  const contactLinks = await findLinks(context, { recordType: 'contact', recordId: contactIds });
  return writes.map((write) => {
    const contactLink = contactLinks.find(({ recordId }) => recordId === write.record.contactId);
    return addOpportunityFields(context, write, contactLink);
  });
}
