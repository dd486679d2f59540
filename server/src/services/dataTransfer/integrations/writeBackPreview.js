import { chunk, isEmptyObject } from 'es-toolkit';
import { Integration } from '../../../models/Integration.js';
import { getRecord } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { listStages } from '../../sales/opportunities/stages.js';
import { SALES_VENDORS } from '../../vendors/registry/salesVendors.js';
import { getRecordName } from './recordTypes.js';
import { listChangedRecords } from './writeBack.js';
import { planChanges } from './writePlans.js';

const MAX_LISTED_UPDATE_COUNT = 50;
const COUNT_NAME_BY_RECORD_TYPE = {
  lead: 'leads',
  contact: 'contacts',
  opportunity: 'opportunities',
};

function describeUpdate(stages, { recordType, record, link, changes }) {
  const formatValue = (field, value) =>
    (field === 'stageId' ? stages.find(({ id }) => id === value)?.name : value) || null;
  return {
    recordType,
    recordId: record.id,
    name: getRecordName(record),
    changes: Object.entries(changes).map(([field, value]) => ({
      field,
      oldValue: formatValue(field, link.syncedValues[field]),
      newValue: formatValue(field, value),
    })),
  };
}

/** Describes what turning write-back on would send. It asks the vendor nothing. */
export async function previewWriteBack(requestContext, integrationId) {
  const integration = await getRecord(requestContext, Integration, integrationId);
  const sync = { integration, vendor: SALES_VENDORS[integration.provider], startedAt: new Date() };
  const context = { ...requestContext, sync };
  const stages = await listStages(context);
  const preview = { unsentCounts: {}, updateCount: 0, updates: [] };

  for (const [recordType, countName] of Object.entries(COUNT_NAME_BY_RECORD_TYPE)) {
    const records = await listChangedRecords(context, recordType, new Date(0));
    const linkedIds = records.filter((record) => record.isLinked).map((record) => record.id);
    preview.unsentCounts[countName] = records.length - linkedIds.length;

    for (const batchIds of chunk(linkedIds, BULK_BATCH_SIZE)) {
      const writes = await planChanges(context, recordType, batchIds);
      const updates = writes.filter((write) => !isEmptyObject(write.changes));
      const listedUpdates = updates.slice(0, MAX_LISTED_UPDATE_COUNT - preview.updates.length);
      preview.updateCount += updates.length;
      preview.updates.push(...listedUpdates.map((write) => describeUpdate(stages, write)));
    }
  }
  return preview;
}
