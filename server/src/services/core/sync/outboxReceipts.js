import { OutboxReceipt } from '../../../models/OutboxReceipt.js';
import { getRecord, updateRecords } from '../records/recordStore.js';
import { queryPreparedRows } from '../records/rowStatements.js';

/**
 * Stores the item's idempotency key and returns null, or returns the receipt of an earlier
 * delivery. The insert waits for a concurrent delivery of the same item.
 */
export async function claimReceipt(context, itemId) {
  const insertedRows = await queryPreparedRows(
    context,
    `INSERT INTO outbox_receipts (workspace_id, id, status)
     VALUES ($workspaceId, $itemId, 'applied')
     ON CONFLICT DO NOTHING RETURNING id`,
    { itemId },
  );
  return insertedRows.length > 0 ? null : getRecord(context, OutboxReceipt, itemId);
}

export async function markReceiptConflicted(context, itemId) {
  await updateRecords(context, OutboxReceipt, { id: itemId }, { status: 'conflict' });
}
