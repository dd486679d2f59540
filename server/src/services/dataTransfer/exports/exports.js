import { CampaignRecipient } from '../../../models/CampaignRecipient.js';
import { Contact } from '../../../models/Contact.js';
import { Lead } from '../../../models/Lead.js';
import { Member } from '../../../models/Member.js';
import { Opportunity } from '../../../models/Opportunity.js';
import { Stage } from '../../../models/Stage.js';
import { Ticket } from '../../../models/Ticket.js';
import { assertPermission } from '../../core/access/permissions.js';
import { buildRecipientQuery } from '../../marketing/campaigns/recipients.js';
import { listCustomFields } from '../../core/customFields/customFields.js';
import { getLeadName } from '../../core/people/personNames.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { findPage } from '../../core/records/pagination.js';
import { findRecords } from '../../core/records/recordStore.js';
import { buildVisibleListQuery } from '../../core/access/visibleRecords.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';
import { listExportColumns } from './exportColumns.js';

// Formatting a page blocks the event loop, and so delays each statement of other requests.
const PAGE_SIZE = 100;

/** Loads the records that the ids in `records` refer to. */
async function loadLookups(context, records, membersAndStages) {
  const relatedRecords = [...membersAndStages];

  const relatedIds = records.flatMap(
    (record) => record.parentId ?? record.contactId ?? record.ticketId ?? [],
  );
  if (relatedIds.length > 0) {
    for (const model of [Contact, Lead, Opportunity, Ticket]) {
      relatedRecords.push(...(await findRecords(context, model, { id: relatedIds })));
    }
  }

  const recordsById = new Map(relatedRecords.map((record) => [record.id, record]));
  return {
    workspace: context.workspace,
    findRecord: (id) => recordsById.get(id),
    getName(id) {
      const record = recordsById.get(id) ?? {};
      return (
        record.displayName ?? record.name ?? record.title ?? record.subject ?? getLeadName(record)
      );
    },
  };
}

async function* generateRows(context, model, query, columns) {
  // The Swedish locale writes "2027-01-08 14:05:00", which Excel reads as a time in every locale.
  const timeFormatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone: context.workspace.timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const formatCell = (value) => (value instanceof Date ? timeFormatter.format(value) : value);

  yield columns.map((column) => column.header);

  const membersAndStages = [
    ...(await findRecords(context, Member)),
    ...(await findRecords(context, Stage)),
  ];
  let position = null;
  do {
    const page = await findPage(context, model, { ...query, position, limit: PAGE_SIZE });
    const lookups = await loadLookups(context, page.records, membersAndStages);
    yield* page.records.map((record) =>
      columns.map((column) => formatCell(column.getCell(record, lookups))),
    );
    position = page.nextPosition;
  } while (position);
}

async function createExport(context, entityName, model, query) {
  const columns = listExportColumns(entityName, await listCustomFields(context, entityName));
  return {
    fileName: `${entityName}-${getWorkspaceDate(context.workspace, new Date())}.csv`,
    rows: generateRows(context, model, query, columns),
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
  return createExport(context, entityName, entity.model, query);
}

export async function exportCampaignRecipients(context, { campaignId, stat }) {
  assertPermission(context, 'records.export');

  const query = await buildRecipientQuery(context, campaignId, stat);
  return createExport(context, 'campaign-recipients', CampaignRecipient, query);
}
