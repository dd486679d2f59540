import { Integration } from '../../../models/Integration.js';
import { SkippedRecord } from '../../../models/SkippedRecord.js';
import { deleteRecords, getRecord, insertRecord } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { listRecords } from '../../core/access/visibleRecords.js';
import { truncateVendorText } from '../../vendors/client/vendorText.js';

const SKIPPED_RECORD_LIST = {
  schemaName: 'SkippedRecord',
  model: SkippedRecord,
  permissions: { read: 'settings.manage' },
};

export async function listSkippedRecords(context, integrationId, { limit, cursor }) {
  await getRecord(context, Integration, integrationId);
  return listRecords(context, SKIPPED_RECORD_LIST, { integrationId, limit, cursor });
}

export function clearSkippedRecords(context, where) {
  return deleteRecords(context, SkippedRecord, {
    ...where,
    integrationId: context.sync.integration.id,
  });
}

export async function saveSkippedRecord(context, { direction, recordType, sourceId, ...values }) {
  await clearSkippedRecords(context, { direction, recordType, sourceId });
  await insertRecord(context, SkippedRecord, {
    ...values,
    integrationId: context.sync.integration.id,
    direction,
    recordType,
    sourceId,
    name: truncateVendorText(values.name) || sourceId,
    detail: truncateVendorText(values.detail),
  });
}

/** Makes the next sync repeat them. updateRecords would read every entry back. */
export async function resetSkippedWrites(context, integrationId) {
  await queryRows(
    context,
    `UPDATE skipped_records SET record_version = NULL
     WHERE workspace_id = $workspaceId AND integration_id = $integrationId
       AND record_version IS NOT NULL`,
    { integrationId },
  );
}

/** Removes the entries whose record has since been deleted in Tercet. */
export async function pruneSkippedRecords(context) {
  await queryRows(
    context,
    `DELETE FROM skipped_records skipped USING record_changes changes
     WHERE skipped.workspace_id = $workspaceId AND changes.workspace_id = $workspaceId
       AND changes.entity IN ('leads', 'contacts', 'opportunities')
       AND changes.record_id = skipped.record_id AND changes.deleted`,
  );
}
