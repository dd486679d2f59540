import { IntegrationLink } from '../../../models/IntegrationLink.js';
import {
  deleteRecords,
  findRecord,
  findRecords,
  insertRecord,
  updateRecords,
  writeDerivedValues,
} from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';

// A link pairs a record with a vendor record. Its `syncedValues` are what the vendor is known to
// hold, so each side's changes are its differences from them, and no change is echoed back.

function scopeToIntegration({ sync }, values) {
  return { ...values, integrationId: sync.integration.id };
}

export function findLink(context, where) {
  return findRecord(context, IntegrationLink, scopeToIntegration(context, where));
}

export function findLinks(context, where) {
  return findRecords(context, IntegrationLink, scopeToIntegration(context, where));
}

export function deleteLinks(context, where) {
  return deleteRecords(context, IntegrationLink, scopeToIntegration(context, where));
}

function addOpportunityExternalId(context, { recordId, externalId }) {
  return writeDerivedValues(
    context,
    `UPDATE opportunities
     SET external_ids = external_ids || jsonb_build_object($provider::text, $externalId::text)
     WHERE workspace_id = $workspaceId AND id = $recordId`,
    { provider: context.sync.integration.provider, externalId, recordId },
  );
}

/** Updates `link`, or inserts one when it is absent. */
export async function saveLink(context, link, values) {
  const [savedLink] = link
    ? await updateRecords(context, IntegrationLink, { id: link.id }, values)
    : [await insertRecord(context, IntegrationLink, scopeToIntegration(context, values))];

  if (savedLink?.recordType === 'opportunity' && values.externalId && !link?.externalId) {
    await addOpportunityExternalId(context, savedLink);
  }
  return savedLink;
}

export async function countSyncedRecords(context) {
  const buildCountSql = (tableName, recordType) =>
    `SELECT count(*)::integer FROM integration_links links
     JOIN ${tableName} records ON (records.workspace_id, records.id) = (links.workspace_id, record_id)
     WHERE links.workspace_id = $workspaceId AND integration_id = $integrationId
       AND record_type = '${recordType}' AND external_id IS NOT NULL`;

  const [counts] = await queryRows(
    context,
    `SELECT (${buildCountSql('leads', 'lead')}) AS leads,
       (${buildCountSql('contacts', 'contact')}) AS contacts,
       (${buildCountSql('opportunities', 'opportunity')}) AS opportunities,
       (SELECT count(*)::integer FROM skipped_records
        WHERE workspace_id = $workspaceId AND integration_id = $integrationId) AS skipped`,
    scopeToIntegration(context),
  );
  return counts;
}
