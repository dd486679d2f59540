import { Op } from 'sequelize';
import { Quote } from '../../../models/Quote.js';
import { startScheduledBatchTasks } from '../../core/batchTasks/batchTasks.js';
import { updateRecordBatch } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE, queryRows } from '../../core/records/transactions.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';

export function isPastValidity(workspace, { validUntil }) {
  return validUntil !== null && validUntil < getWorkspaceDate(workspace, new Date());
}

/** A quote is expired from midnight, also before expireQuotes stores that. */
export function getQuoteStatus(workspace, quote) {
  return quote.status === 'sent' && isPastValidity(workspace, quote) ? 'expired' : quote.status;
}

async function expireQuoteBatch(context) {
  const today = getWorkspaceDate(context.workspace, new Date());
  const condition = { status: 'sent', validUntil: { [Op.lt]: today } };
  const quotes = await updateRecordBatch(context, Quote, condition, { status: 'expired' });
  return quotes.length === BULK_BATCH_SIZE;
}

export const QUOTE_EXPIRY_TASK = { name: 'expire-quotes', runBatch: expireQuoteBatch };

/** Stores each expiry, so that it reaches the change feed and the history. */
export async function expireQuotes() {
  const rows = await queryRows(
    {},
    `SELECT DISTINCT workspace_id AS "workspaceId" FROM quotes
     WHERE status = 'sent' AND valid_until <= current_date`,
  );

  const workspaceIds = rows.map((row) => row.workspaceId);
  await startScheduledBatchTasks(workspaceIds, QUOTE_EXPIRY_TASK);
}
