import { compact, isUndefined, omitBy, partition, uniq } from 'es-toolkit';
import { IntegrationLink } from '../../../models/IntegrationLink.js';
import {
  deleteRecords,
  findRecord,
  findRecords,
  insertDerivedRecords,
  updateRecords,
  writeDerivedValues,
} from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';

// A link pairs a record with a vendor record. Its `syncedValues` are what the vendor is known to
// hold, so each side's changes are its differences from them, and no change is echoed back. Its
// `unsentValues` are the record's values that differ from the vendor's without being an edit.

function scopeToIntegration({ sync }, values) {
  return { ...values, integrationId: sync.integration.id, accountId: sync.integration.accountId };
}

export function findLink(context, where) {
  return findRecord(context, IntegrationLink, scopeToIntegration(context, where));
}

export function findLinks(context, where, options) {
  return findRecords(context, IntegrationLink, scopeToIntegration(context, where), options);
}

/** Blank ids are ignored. */
export async function mapLinksByExternalId(context, recordType, externalIds) {
  const externalId = uniq(compact(externalIds));
  const links = externalId.length > 0 ? await findLinks(context, { recordType, externalId }) : [];
  return new Map(links.map((link) => [link.externalId, link]));
}

export function updateLinks(context, where, values) {
  return updateRecords(context, IntegrationLink, scopeToIntegration(context, where), values);
}

export function deleteLinks(context, where) {
  return deleteRecords(context, IntegrationLink, scopeToIntegration(context, where));
}

/** Returns what a link stores about its vendor record, other than the synced values. */
export function buildLinkValues({ sync }, link, vendorRecord) {
  const { recordType, externalId, externalStageId, convertedAt } = vendorRecord;
  if (recordType !== 'lead') {
    const stage = sync.vendorStages.find((candidate) => candidate.externalId === externalStageId);
    return { recordType, externalId, pipelineId: stage?.pipelineId ?? null };
  }

  const getId = (field) => vendorRecord[field] ?? link?.[field] ?? null;
  return {
    recordType,
    externalId,
    externalContactId: getId('externalContactId'),
    externalOpportunityId: getId('externalOpportunityId'),
    convertedAt: link?.convertedAt ?? convertedAt ?? null,
    isConversionPending: link?.convertedAt ? link.isConversionPending : Boolean(convertedAt),
  };
}

async function saveOpportunityExternalIds(context, links) {
  const opportunityLinks = links.filter(
    (link) => link.recordType === 'opportunity' && link.externalId,
  );
  if (opportunityLinks.length === 0) {
    return;
  }
  await writeDerivedValues(
    context,
    `UPDATE opportunities
     SET external_ids = external_ids || jsonb_build_object(
       $provider::text, ($externalIds::text[])[array_position($recordIds::uuid[], id)]
     )
     WHERE workspace_id = $workspaceId AND id = ANY($recordIds::uuid[])`,
    {
      provider: context.sync.integration.provider,
      recordIds: opportunityLinks.map((link) => link.recordId),
      externalIds: opportunityLinks.map((link) => link.externalId),
    },
  );
}

/** Every link must set the same fields. */
export async function insertLinks(context, links) {
  await insertDerivedRecords(context, IntegrationLink, links, scopeToIntegration(context));
  await saveOpportunityExternalIds(context, links);
}

/** Updates `link`, or inserts one when it is absent. */
export async function saveLink(context, link, values) {
  if (!link) {
    await insertLinks(context, [omitBy(values, isUndefined)]);
    return;
  }
  const savedLinks = await updateLinks(context, { id: link.id }, values);
  const movedLinks = savedLinks.filter(({ externalId }) => externalId !== link.externalId);
  await saveOpportunityExternalIds(context, movedLinks);
}

/** The bulk form of saveLink, for `{ link, values }` pairs whose values set the same fields. */
export async function saveLinks(context, linkChanges) {
  const [updates, inserts] = partition(linkChanges, ({ link }) => Boolean(link));
  for (const { link, values } of updates) {
    await saveLink(context, link, values);
  }
  await insertLinks(
    context,
    inserts.map(({ values }) => values),
  );
}

export async function countSyncedRecords(context) {
  const buildCountSql = (tableName, recordType) =>
    `SELECT count(*)::integer FROM integration_links links
     JOIN ${tableName} records ON (records.workspace_id, records.id) = (links.workspace_id, record_id)
     WHERE links.workspace_id = $workspaceId AND integration_id = $integrationId
       AND account_id = $accountId AND record_type = '${recordType}' AND external_id IS NOT NULL`;

  const [counts] = await queryRows(
    context,
    `SELECT (${buildCountSql('leads', 'lead')}) AS leads,
       (${buildCountSql('contacts', 'contact')}) AS contacts,
       (${buildCountSql('opportunities', 'opportunity')}) AS opportunities,
       (${buildCountSql('companies', 'company')}) AS companies,
       (${buildCountSql('activities', 'note')}) AS notes,
       (SELECT count(*)::integer FROM skipped_records
        WHERE workspace_id = $workspaceId AND integration_id = $integrationId) AS skipped`,
    scopeToIntegration(context),
  );
  return counts;
}
