import { Op } from 'sequelize';
import { Attachment } from '../../../models/Attachment.js';
import { TrashEntry } from '../../../models/TrashEntry.js';
import { TRASH_PARENT_ENTITY } from '../../core/files/attachments.js';
import { deleteRecords } from '../../core/records/recordStore.js';
import { BULK_BATCH_SIZE } from '../../core/records/transactions.js';
import { deleteBatch, findLastBatch } from '../../core/trash/batchReversal.js';
import { deleteTrashEntry, getTrashExpiryTime } from '../../core/trash/trashEntries.js';

/** Each statement commits alone. An expired entry cannot be restored, so none needs a lock. */
async function purgeEntry({ workspaceId, id }) {
  const context = { workspaceId };

  let batch = await findLastBatch(context, id);
  while (batch) {
    if (batch.tableName === Attachment.tableName) {
      const ids = batch.rows.map((row) => row.id);
      await deleteRecords(context, Attachment, { id: ids, parentEntity: TRASH_PARENT_ENTITY });
    }
    await deleteBatch(context, batch);
    batch = await findLastBatch(context, id);
  }
  await deleteTrashEntry(context, { id });
}

export async function purgeExpiredTrash() {
  let entries;
  do {
    entries = await TrashEntry.findAll({
      attributes: ['workspaceId', 'id'],
      where: { state: 'trashed', deletedAt: { [Op.lte]: getTrashExpiryTime() } },
      limit: BULK_BATCH_SIZE,
      raw: true,
    });
    for (const entry of entries) {
      await purgeEntry(entry);
    }
  } while (entries.length === BULK_BATCH_SIZE);
}
