import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { createObservable } from '../utils/observable';
import { useWorkspaceSync } from './syncHooks';

// Only an open workspace tracks the connection. Without one, a request reports its own failure.
const UNTRACKED_STATUS = createObservable({ isOffline: false });

/** Returns the text that explains a disabled action while offline, otherwise undefined. */
export function useOfflineReason() {
  const { t } = useTranslation();
  const status = useWorkspaceSync()?.status ?? UNTRACKED_STATUS;
  const isOffline = useSyncExternalStore(status.subscribe, () => status.getState().isOffline);
  return isOffline ? t('states.needsConnection') : undefined;
}
