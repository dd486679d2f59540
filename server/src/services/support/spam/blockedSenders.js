import { BlockedSender } from '../../../models/BlockedSender.js';
import { countRecords, deleteRecords, insertRecord } from '../../core/records/recordStore.js';

export async function isSenderBlocked(context, address) {
  return (await countRecords(context, BlockedSender, { address })) > 0;
}

export async function blockSender(context, address) {
  if (!(await isSenderBlocked(context, address))) {
    await insertRecord(context, BlockedSender, { address });
  }
}

export async function unblockSender(context, { address }) {
  await deleteRecords(context, BlockedSender, { address });
}
