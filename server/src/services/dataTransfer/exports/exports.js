import { delay } from 'es-toolkit';
import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { assertPermission } from '../../core/access/permissions.js';
import { RECIPIENT_EXPORT_COLUMNS } from '../../marketing/campaigns/exportColumns.js';
import { buildRecipientQuery } from '../../marketing/campaigns/recipients.js';
import { createFairSemaphore } from '../../core/concurrency/fairSemaphore.js';
import { listCustomFields } from '../../core/customFields/customFields.js';
import { recordExport } from '../../core/history/auditEvents.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { parseConditions } from '../../core/records/listConditions.js';
import { findPage } from '../../core/records/pagination.js';
import { isPoolUsedByOtherWorkspace } from '../../core/records/poolShares.js';
import { buildVisibleListQuery } from '../../core/access/visibleRecords.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import { loadReferencedRecords } from '../../core/records/referencedRecords.js';
import { listExportColumns } from './exportColumns.js';
import { loadSuppressionLookup } from '../../mail/suppressions/bulkSuppressions.js';

// Formatting a page blocks the event loop, so pages shrink once another workspace is active.
const PAGE_SIZE = 100;
const CONTENDED_PAGE_SIZE = 50;

// Before a page, another workspace's request in progress gets this long to finish.
const CONTENTION_DELAY_MS = 20;

// A workspace's exports read one page at a time, so any number of them cost as much as one.
const pageSemaphore = createFairSemaphore({
  name: 'export pages',
  maxPermitCount: 2,
  maxPermitCountPerKey: 1,
  timeoutMs: 60_000,
});

const RECIPIENT_EXPORT = {
  name: 'campaign-recipients',
  model: CampaignRecipient,
  exportColumns: RECIPIENT_EXPORT_COLUMNS,
};

function createLookups({ workspace }, referencedRecords) {
  return {
    workspace,
    findRecord: (id) => referencedRecords.get(id)?.record,
    getTitle: (id) => referencedRecords.get(id)?.title,
  };
}

async function* generateRows(context, { model, references = [] }, query, columns) {
  // The Swedish locale writes "2027-01-08 14:05:00", which Excel reads as a time in every locale.
  const timeFormatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone: context.workspace.timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const formatCell = (value) => (value instanceof Date ? timeFormatter.format(value) : value);

  yield columns.map((column) => column.header);

  let referencedRecords;
  let pageSize = PAGE_SIZE;
  async function readPage(position) {
    if (isPoolUsedByOtherWorkspace(context)) {
      pageSize = CONTENDED_PAGE_SIZE;
      await delay(CONTENTION_DELAY_MS);
    }

    const page = await findPage(context, model, { ...query, position, limit: pageSize });
    referencedRecords = await loadReferencedRecords(
      context,
      references,
      page.records,
      referencedRecords,
    );
    const lookups = {
      ...createLookups(context, referencedRecords),
      findSuppressionReason: await loadSuppressionLookup(context, page.records),
    };
    const rows = page.records.map((record) =>
      columns.map((column) => formatCell(column.getCell(record, lookups))),
    );
    return { rows, nextPosition: page.nextPosition };
  }

  let position = null;
  do {
    const page = await pageSemaphore.runWithPermit(context.workspaceId, () => readPage(position));
    yield* page.rows;
    position = page.nextPosition;
  } while (position);
}

async function createExport(context, source, query) {
  const { name, exportColumns } = source;
  const columns = listExportColumns(exportColumns, await listCustomFields(context, name));
  return {
    fileName: `${name}-${getWorkspaceDate(context.workspace, new Date())}.csv`,
    rows: generateRows(context, source, query, columns),
  };
}

/**
 * @param {object} filters The filters of the entity's list route.
 * @returns {Promise<{ fileName: string, rows: AsyncIterable<unknown[]> }>} Pages load as read.
 */
export async function exportRecords(context, entityName, filters) {
  assertPermission(context, 'records.export');

  const entity = findEntity(entityName);
  const query = buildVisibleListQuery(context, entity, filters);
  const conditions = filters.conditions && parseConditions(filters.conditions);
  await recordExport(context, entityName, { ...filters, conditions });
  return createExport(context, entity, query);
}

export async function exportCampaignRecipients(context, { campaignId, stat }) {
  assertPermission(context, 'records.export');

  const query = await buildRecipientQuery(context, campaignId, stat);
  await recordExport(context, RECIPIENT_EXPORT.name, { campaignId, stat });
  return createExport(context, RECIPIENT_EXPORT, query);
}
