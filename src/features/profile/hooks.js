import { useTranslation } from 'react-i18next';
import { useProfile, useSession } from '../../api/sessionHooks';
import { useAction, useDialogs } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { countStoredChanges } from '../../sync/storedWorkspaces';
import { endAllSessions } from './api';

/** @param {'signOut' | 'signOutEverywhere'} stringsKey */
function useSignOutConfirmation(stringsKey) {
  const { t } = useTranslation('profile');
  const { storage } = usePlatform();
  const { user } = useProfile();
  const { confirmAction } = useDialogs();

  return async function confirmSignOut() {
    const pendingCount = await countStoredChanges(storage, { userId: user.id });
    const title = t(`${stringsKey}.title`);

    if (pendingCount > 0) {
      return confirmAction({
        title,
        message: t('pendingWarning', { count: pendingCount }),
        confirmLabel: t('discardAndSignOut'),
      });
    }
    return confirmAction({
      title,
      message: t(`${stringsKey}.message`),
      confirmLabel: t(`${stringsKey}.action`),
      tone: 'primary',
    });
  };
}

export function useSignOut() {
  const session = useSession();
  const confirmSignOut = useSignOutConfirmation('signOut');

  return useAction(async () => {
    if (await confirmSignOut()) {
      await session.signOut();
    }
  });
}

export function useSignOutEverywhere() {
  const session = useSession();
  const confirmSignOut = useSignOutConfirmation('signOutEverywhere');

  return useAction(async () => {
    if (await confirmSignOut()) {
      await endAllSessions(session.api);
      await session.signOut();
    }
  });
}
