import { useAction, useDialogs } from '../../design-system';
import { useOfflineReason } from '../../sync/useOfflineReason';

/** Returns a `showActions` for async actions that need a connection. A failure shows a toast. */
export function useOnlineOnlyActions() {
  const { showActions } = useDialogs();
  const offlineReason = useOfflineReason();
  const [runAction] = useAction((action) => action.onPress());

  return ({ title, subtitle, actions }) =>
    showActions({
      title,
      subtitle: offlineReason ?? subtitle,
      actions: actions.filter(Boolean).map((action) => ({
        ...action,
        disabled: Boolean(offlineReason),
        onPress: () => runAction(action),
      })),
    });
}
