import { subMinutes } from 'date-fns/subMinutes';
import { chunk, uniq } from 'es-toolkit';
import { queryRows } from '../../core/records/transactions.js';
import { addAccountSetup } from './accountSetup.js';
import { OVERLAP_MINUTES } from './collectionImport.js';
import { listUnsentConversions, sendConversions } from './leadConversions.js';
import { RECORD_TYPES } from './recordTypes.js';
import { buildProgress, commitSyncState } from './syncState.js';
import { writeBatch } from './writeBatches.js';

/**
 * Lists the records that changed since their last write-back, and Tercet's own records that were
 * created or edited since `writeBackSince`. An interrupted create is repeated only after
 * the imports have had time to find its result.
 */
export function listChangedRecords(context, recordType, writeBackSince) {
  const { integration, startedAt } = context.sync;
  return queryRows(
    context,
    `SELECT records.id, links.external_id IS NOT NULL AS "isLinked"
     FROM ${RECORD_TYPES[recordType].model.tableName} records
     LEFT JOIN integration_links links ON links.workspace_id = $workspaceId
       AND links.record_id = records.id AND links.integration_id = $integrationId
       AND links.account_id = $accountId
     WHERE records.workspace_id = $workspaceId AND records.erased_at IS NULL
       AND CASE
         WHEN links.id IS NULL THEN records.updated_at >= $writeBackSince
           ${recordType === 'lead' ? "AND records.status <> 'converted'" : ''}
           AND NOT EXISTS (
             SELECT FROM integration_links
             WHERE workspace_id = $workspaceId AND record_id = records.id AND is_imported
           )
         WHEN links.external_id IS NULL THEN links.created_at < $pendingBefore
         ELSE links.record_type = $recordType AND links.synced_version IS DISTINCT FROM records.version
       END
       AND NOT EXISTS (
         SELECT FROM skipped_records
         WHERE workspace_id = $workspaceId AND integration_id = $integrationId
           AND record_id = records.id
           AND (record_version = records.version
             OR (direction = 'import' AND reason_code = 'CURRENCY_MISMATCH'))
       )
     ORDER BY records.updated_at`,
    {
      recordType,
      integrationId: integration.id,
      accountId: integration.accountId,
      writeBackSince,
      pendingBefore: subMinutes(startedAt, OVERLAP_MINUTES),
    },
  );
}

async function listChangedIds(context, recordType) {
  const { writeBackSince } = context.sync.integration;
  const records = await listChangedRecords(context, recordType, writeBackSince);
  return records.map((record) => record.id);
}

/** Lists the contacts that the vendor needs before it can create any of `opportunityIds`. */
async function listUnlinkedContactIds(context, opportunityIds) {
  const { id: integrationId, accountId } = context.sync.integration;
  const rows = await queryRows(
    context,
    `SELECT DISTINCT contact_id AS id FROM opportunities
     WHERE workspace_id = $workspaceId AND id = ANY($opportunityIds)
       AND NOT EXISTS (
         SELECT FROM integration_links
         WHERE workspace_id = $workspaceId AND integration_id = $integrationId
           AND account_id = $accountId AND record_id IN (opportunities.id, opportunities.contact_id)
       )
       AND NOT EXISTS (
         SELECT FROM skipped_records JOIN contacts USING (workspace_id)
         WHERE workspace_id = $workspaceId AND integration_id = $integrationId
           AND contacts.id = opportunities.contact_id
           AND record_id = contacts.id AND record_version = contacts.version
       )`,
    { opportunityIds, integrationId, accountId },
  );
  return rows.map((row) => row.id);
}

/** Yields `{ recordType, recordIds }` in the order of writing, and sends the due conversions. */
async function* prepareWriteBatches(context) {
  const { writeBatchSize } = context.sync.vendor;
  const buildBatches = (recordType, ids) =>
    chunk(ids, writeBatchSize).map((recordIds) => ({ recordType, recordIds }));

  const opportunityIds = await listChangedIds(context, 'opportunity');
  const leadIds = await listChangedIds(context, 'lead');
  const contactIds = new Set([
    ...(await listChangedIds(context, 'contact')),
    ...(await listUnlinkedContactIds(context, opportunityIds)),
  ]);

  yield* buildBatches('lead', leadIds);

  // A conversion follows the lead's last edits, and creates the vendor's contact. That contact is
  // linked at once, because the import of a resumed sync could otherwise duplicate it.
  const unsentConversions = await listUnsentConversions(context, opportunityIds);
  for (const conversions of chunk(unsentConversions, writeBatchSize)) {
    await sendConversions(context, conversions);
    const convertedIds = uniq(conversions.map(({ contactId }) => contactId));
    yield* buildBatches(
      'contact',
      convertedIds.filter((id) => contactIds.has(id)),
    );
    convertedIds.forEach((id) => contactIds.delete(id));
  }

  yield* buildBatches('contact', [...contactIds]);
  yield* buildBatches('opportunity', opportunityIds);
}

/** A written or skipped record is not listed again, so a resumed sync continues with the others. */
export async function writeBackChanges(context, checkpoint) {
  let writeCount = checkpoint.writeCount ?? 0;

  for await (const { recordType, recordIds } of prepareWriteBatches(context)) {
    const progress = buildProgress(context, 'write_back', writeCount);
    writeCount += recordIds.length;
    await commitSyncState(context, { progress, checkpoint: { ...checkpoint, writeCount } });

    await writeBatch(await addAccountSetup(context), recordType, recordIds);
    await context.yieldIfDue();
  }
}
