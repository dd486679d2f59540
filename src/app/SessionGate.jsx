import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { ProfileContext, useSession } from '../api/sessionHooks';
import { ErrorState } from '../design-system';
import { AppLockGate } from '../features/appLock/components/AppLockGate';
import { RootNavigator } from '../navigation/RootNavigator';
import { WorkspaceProvider } from './WorkspaceProvider';

/** Restores the session, then shows the screens that fit it. */
export function SessionGate({ onLockChange }) {
  const session = useSession();
  const { isRestored, profile, workspaceSync } = useSyncExternalStore(
    session.subscribe,
    session.getState,
  );
  const [restoreError, setRestoreError] = useState(null);
  const [wasSignedOut, setWasSignedOut] = useState(false);

  if (isRestored && !profile && !wasSignedOut) {
    setWasSignedOut(true);
  }

  const restoreSession = useCallback(
    () => session.restoreSession().catch(setRestoreError),
    [session],
  );

  useEffect(() => {
    restoreSession();
  }, [restoreSession]);

  if (!isRestored) {
    return restoreError && <ErrorState error={restoreError} onRetry={restoreSession} />;
  }
  if (!profile) {
    return <RootNavigator sessionState="signedOut" />;
  }
  return (
    <ProfileContext value={profile}>
      <AppLockGate startsLocked={!wasSignedOut} onLockChange={onLockChange}>
        {workspaceSync ? (
          <WorkspaceProvider key={workspaceSync.workspaceId} workspaceSync={workspaceSync}>
            <RootNavigator sessionState="workspace" />
          </WorkspaceProvider>
        ) : (
          <RootNavigator sessionState="onboarding" />
        )}
      </AppLockGate>
    </ProfileContext>
  );
}
