import { useWorkspaceSync } from '../../sync/syncHooks';
import { useDraftStore } from './useMessageDraft';

/**
 * Returns `findDraftKey(parentId, suffix)`. A record without a draft of its own takes over that of
 * a record that was merged into it, whether on this phone or by a teammate.
 */
export function useDraftKeyFinder() {
  const { outbox, getRecordView } = useWorkspaceSync();
  const { hasDraft } = useDraftStore();

  return function findDraftKey(parentId, suffix = '') {
    const ownKey = parentId + suffix;
    if (hasDraft(ownKey)) {
      return ownKey;
    }

    const pendingIds = outbox
      .listItems()
      .filter(({ payload }) => payload.survivorId === parentId)
      .map(({ payload }) => payload.duplicateId);
    const mergedIds = getRecordView('activities')
      .records.filter((activity) => activity.parentId === parentId)
      .flatMap(({ event }) => event?.duplicateId ?? []);

    return [...pendingIds, ...mergedIds].map((id) => id + suffix).find(hasDraft) ?? ownKey;
  };
}
