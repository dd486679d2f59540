import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useProfile, useSession } from '../../api/sessionHooks';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useUserPreference } from '../../preferences/usePreference';
import { isPendingChange } from '../../sync/outboxItems';
import { useApi, useWorkspaceSync } from '../../sync/syncHooks';
import { leaveWorkspace } from './api';

const ACCESS_POLL_INTERVAL_MS = 5000;

/** The `{ id, name }` of the workspace that was open last, and its setter. */
export function useLastWorkspace() {
  return useUserPreference('lastWorkspace');
}

/** Invitations have no realtime event, so the profile loads on mount and on each return to the app. */
export function useRefreshedProfile() {
  const session = useSession();

  useEffect(() => {
    session.reloadProfileInBackground();
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && session.reloadProfileInBackground(),
    );
    return () => subscription.remove();
  }, [session]);

  return useProfile();
}

/** A member who is kept out of a workspace has no socket that could report the return of access. */
export function useAccessPolling() {
  const session = useSession();
  const { deactivatedWorkspaces, twoStepRequiredBy } = useProfile();
  const canRegainAccess = deactivatedWorkspaces.length > 0 || Boolean(twoStepRequiredBy);

  useEffect(() => {
    if (!canRegainAccess) {
      return undefined;
    }
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') {
        session.reloadProfileInBackground();
      }
    }, ACCESS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canRegainAccess, session]);
}

/**
 * Only the open workspace syncs, so its edits are pushed before it closes.
 * @returns {() => Promise<number>} Resolves to the number of edits that remain unsent.
 */
export function usePushPendingChanges() {
  const workspaceSync = useWorkspaceSync();
  const countItems = () => workspaceSync?.outbox.listItems().filter(isPendingChange).length ?? 0;

  return async function pushPendingChanges() {
    if (countItems() > 0) {
      await workspaceSync.requestSync();
    }
    return countItems();
  };
}

/** Returns `closeWorkspace(message)`, to call after the user has left or deleted the workspace. */
export function useCloseWorkspace() {
  const session = useSession();
  const [, setLastWorkspace] = useLastWorkspace();
  const { showSuccess } = useFeedback();

  return async function closeWorkspace(message) {
    setLastWorkspace(undefined);
    await session.reloadProfile();
    showSuccess(message);
  };
}

export function useLeaveWorkspace() {
  const { t } = useTranslation('workspaces');
  const { id, name } = useProfile().workspace;
  const api = useApi();
  const { confirmAction } = useDialogs();
  const pushPendingChanges = usePushPendingChanges();
  const closeWorkspace = useCloseWorkspace();

  return useAction(async () => {
    const pendingCount = await pushPendingChanges();
    const isConfirmed = await confirmAction({
      title: t('leave.title', { name }),
      subtitle: pendingCount > 0 && t('leave.pendingWarning', { count: pendingCount }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
    });
    if (isConfirmed) {
      await leaveWorkspace(api, id);
      await closeWorkspace(t('leave.done', { name }));
    }
  });
}
