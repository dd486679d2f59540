import { subHours } from 'date-fns/subHours';
import { difference, pick } from 'es-toolkit';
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

/**
 * Returns a VendorWrite (salesVendors.js) for each record, with its `link`. One that cannot be
 * sent has `skip: { reasonCode, detail }`.
 */
export async function planWrites(context, recordType, recordIds) {
  const { model, writableFields } = RECORD_TYPES[recordType];
  const fields = difference(writableFields, context.sync.vendor.readOnlyFields[recordType] ?? []);
  const records = await findRecords(context, model, { id: recordIds });
  const links = await findLinks(context, { recordId: recordIds });

  const writes = records.map((record) => {
    const link = links.find(({ recordId }) => recordId === record.id);
    const externalId = link?.externalId ?? undefined;
    const changes = pickDifferingValues(pick(record, fields), externalId ? link.syncedValues : {});
    return { recordType, record, link, externalId, changes };
  });
  if (recordType !== 'opportunity') {
    return writes;
  }

  const contactIds = records.map((record) => record.contactId);
  const contactLinks = await findLinks(context, { recordType: 'contact', recordId: contactIds });
  return writes.map((write) => {
    const contactLink = contactLinks.find(({ recordId }) => recordId === write.record.contactId);
    return addOpportunityFields(context, write, contactLink);
  });
}
