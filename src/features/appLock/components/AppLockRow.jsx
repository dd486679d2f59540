import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem, Toggle, useAction, useFeedback } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useAppLockPreference } from '../hooks';

/** Returns undefined while it loads, and null on a phone without a screen lock. */
function useUnlockMethod() {
  const { deviceLock } = usePlatform();
  const [method, setMethod] = useState();

  useEffect(() => {
    deviceLock.getUnlockMethod().then(setMethod, () => setMethod(null));
  }, [deviceLock]);

  return method;
}

export function AppLockRow() {
  const { t } = useTranslation('appLock');
  const { deviceLock } = usePlatform();
  const { showSuccess, showWarning } = useFeedback();
  const [isEnabled, setIsEnabled] = useAppLockPreference();
  const method = useUnlockMethod();

  const [changeLock] = useAction(async (shouldEnable) => {
    const prompt = { title: t('confirmPrompt'), cancel: t('actions.cancel') };
    // After the phone's screen lock was removed, nothing could confirm the user.
    const outcome = method === null ? 'confirmed' : await deviceLock.authenticateUser(prompt);

    if (outcome === 'confirmed') {
      setIsEnabled(shouldEnable);
      showSuccess(t(shouldEnable ? 'enabled' : 'disabled'));
    } else if (outcome === 'failed') {
      showWarning(t('notConfirmed'));
    }
  });

  const description = method && t('description', { method: t(`methods.${method}`) });

  return (
    <ListItem
      title={t('title')}
      description={method === null ? t('unavailable') : description}
      icon={LockKeyhole}
      tone="success"
      control={
        <Toggle
          label={t('title')}
          value={isEnabled}
          disabled={!method && !isEnabled}
          onChange={changeLock}
        />
      }
    />
  );
}
