import { BULK_BATCH_SIZE } from './transactions.js';

/**
 * Returns the first `items` that together write at most BULK_BATCH_SIZE rows, and at least one.
 * @param {(item: object) => number} getRowCount
 */
export function takeRowBatch(items, getRowCount) {
  const batch = [];
  let rowCount = 0;

  for (const item of items) {
    rowCount += getRowCount(item);
    if (rowCount > BULK_BATCH_SIZE && batch.length > 0) {
      break;
    }
    batch.push(item);
  }
  return batch;
}
