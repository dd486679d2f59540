import { buildAreaPrefix } from '../../api/storageKeys';
import { createScopedStorage } from '../../utils/scopedStorage';

/** Counts the user's unsent and rejected edits in every workspace on this phone. */
export async function countPendingChanges(storage, userId) {
  const entries = await createScopedStorage(storage, buildAreaPrefix(userId, 'outbox')).entries();
  return entries.filter(([, itemJson]) => !JSON.parse(itemJson).isAcknowledged).length;
}
