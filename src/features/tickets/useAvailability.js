import { useProfile } from '../../api/sessionHooks';
import { useMember } from '../../core/members/hooks';
import { useAction } from '../../design-system';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { updateAvailability } from './api';

export function useAvailability() {
  const { api, cache } = useWorkspaceSync();
  const member = useMember(useProfile().member.id);

  const [setIsAway] = useAction(async (isAway) => {
    cache.storeFetchedRecords('members', [await updateAvailability(api, isAway)]);
  });
  return { isAway: Boolean(member?.isAway), setIsAway };
}
