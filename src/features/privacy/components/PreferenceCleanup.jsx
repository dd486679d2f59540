import { useEffect, useSyncExternalStore } from 'react';
import { useMemberPreference } from '../../../preferences/usePreference';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useDraftStore } from '../../messages/useMessageDraft';
import { useRecentSearches } from '../../search/hooks';

/** Removes the drafts and searches that can name a person, once their erasure has reached the cache. */
export function PreferenceCleanup() {
  const { cache, subscribe } = useWorkspaceSync();
  const erasedIds = useSyncExternalStore(subscribe, () => cache.getPullState().erasedIds);
  const [cleanedIds, setCleanedIds] = useMemberPreference('erasedIds');
  const { clearRecordDrafts } = useDraftStore();
  const { clearRecentSearches } = useRecentSearches();

  useEffect(() => {
    const newIds = erasedIds?.filter((id) => !cleanedIds?.includes(id)) ?? [];
    if (newIds.length > 0) {
      newIds.forEach(clearRecordDrafts);
      clearRecentSearches();
      setCleanedIds(erasedIds);
    }
  });

  return null;
}
