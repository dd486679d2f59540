import { Op } from 'sequelize';
import { Quote } from '../../../models/Quote.js';
import { updateRecordBatch } from '../../core/records/recordStore.js';
import { queryRows, runInTransaction } from '../../core/records/transactions.js';
import { findSystemContext } from '../../core/workspaces/workspaceLookup.js';
import { getWorkspaceDate } from '../../core/workspaces/workspaceTime.js';

export function isPastValidity(workspace, { validUntil }) {
  return validUntil !== null && validUntil < getWorkspaceDate(workspace, new Date());
}

/** A quote is expired from midnight, also before expireQuotes stores that. */
export function getQuoteStatus(workspace, quote) {
  return quote.status === 'sent' && isPastValidity(workspace, quote) ? 'expired' : quote.status;
}

/** Stores each expiry, so that it reaches the change feed and the history. */
export async function expireQuotes() {
  const rows = await queryRows(
    {},
    `SELECT DISTINCT workspace_id AS "workspaceId" FROM quotes
     WHERE status = 'sent' AND valid_until <= current_date`,
  );

  for (const { workspaceId } of rows) {
    const systemContext = await findSystemContext(workspaceId, 'maintenance');
    if (systemContext) {
      const today = getWorkspaceDate(systemContext.workspace, new Date());
      const condition = { status: 'sent', validUntil: { [Op.lt]: today } };
      await runInTransaction(systemContext, (context) =>
        updateRecordBatch(context, Quote, condition, { status: 'expired' }),
      );
    }
  }
}
