import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { useDialogs, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import * as ROUTES from '../routes';
import { canEditParent } from './activityPermissions';
import { buildDialUrl } from './dialUrl';

/** Returns `startCall`, which opens the dialer, and `logCall`, which opens the call form. */
export function usePhoneCall({ parentType, parentId, name, phone }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const { links } = usePlatform();
  const { confirmAction } = useDialogs();
  const { showWarning } = useFeedback();
  const canLogCall = canEditParent(useProfile(), parentType);

  function logCall() {
    navigation.navigate(ROUTES.ACTIVITY_FORM, { parentType, parentId, name, kind: 'call' });
  }

  /** The sheet opens behind the dialer, so it is there when the user returns. */
  async function offerCallLog() {
    const isConfirmed = await confirmAction({
      title: t('call.promptTitle'),
      message: t('call.promptMessage', { name }),
      confirmLabel: t('call.log'),
      cancelLabel: t('call.skip'),
      tone: 'primary',
    });
    if (isConfirmed) {
      logCall();
    }
  }

  async function startCall() {
    let isDialing;
    try {
      isDialing = await links.openUrl(buildDialUrl(phone));
    } catch {
      showWarning(t('call.unavailable'), canLogCall && { label: t('call.log'), onPress: logCall });
      return;
    }

    if (isDialing && canLogCall) {
      await offerCallLog();
    }
  }

  return { startCall, logCall };
}
