import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { useDialogs, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { listPhones } from '../../utils/phones';
import * as ROUTES from '../routes';
import { canEditParent } from './activityPermissions';
import { buildDialUrl, buildTextUrl, buildWhatsAppUrl } from './dialUrl';
import { InteractionSheet } from './InteractionSheet';

/**
 * The record that takes the log, with the details of the person behind it.
 * @typedef {{ parentType: string, parentId: string, name: string, phone?: string, otherPhones?: string[] }} Callee
 */

const URL_BUILDER_BY_KIND = { call: buildDialUrl, text: buildTextUrl, whatsapp: buildWhatsAppUrl };

/**
 * Returns `startInteraction(kind, callee, sheetProps)`, which opens the phone's dialer, messages or
 * WhatsApp and offers to log. It resolves to true once the log is saved.
 */
export function usePhoneInteraction() {
  const { t } = useTranslation('activities');
  const profile = useProfile();
  const { links } = usePlatform();
  const { chooseOption, showSheet } = useDialogs();
  const { showSuccess, showWarning } = useFeedback();

  async function choosePhone(callee) {
    const phones = listPhones(callee);
    if (phones.length <= 1) {
      return phones[0];
    }
    const options = phones.map((phone) => ({ value: phone, label: phone }));
    const option = await chooseOption({
      title: t('call.chooseNumber'),
      subtitle: callee.name,
      options,
    });
    return option?.value;
  }

  async function offerLog(kind, callee, sheetProps) {
    const isSaved = await showSheet(InteractionSheet, {
      title: t(kind === 'call' ? 'call.promptTitle' : 'message.promptTitle'),
      subtitle: [callee.name, t('duration.justNow')].filter(Boolean).join(' · '),
      kind,
      callee,
      ...sheetProps,
    });
    if (isSaved) {
      showSuccess(t(`editor.${kind}.saved`));
    }
    return Boolean(isSaved);
  }

  return async function startInteraction(kind, callee, sheetProps) {
    const phone = await choosePhone(callee);
    if (!phone) {
      return false;
    }
    const url = URL_BUILDER_BY_KIND[kind](phone);
    if (!url) {
      showWarning(t('message.countryCodeMissing'));
      return false;
    }

    const canLog = canEditParent(profile, callee.parentType);
    const openLog = () => offerLog(kind, callee, sheetProps);
    const isOpened = await links.openUrl(url).catch(() => {
      const message = t(kind === 'call' ? 'call.unavailable' : 'message.unavailable');
      showWarning(message, canLog && { label: t('call.logAnyway'), onPress: openLog });
      return false;
    });

    // The sheet opens behind the other app, so it is there when the user returns.
    return isOpened && canLog && openLog();
  };
}

/**
 * Returns `startCall`, which opens the dialer, and `logCall`, which opens the call form.
 * @param {Callee} callee
 */
export function usePhoneCall(callee) {
  const navigation = useNavigation();
  const startInteraction = usePhoneInteraction();
  const { parentType, parentId, name } = callee;

  return {
    startCall: () => startInteraction('call', callee),
    logCall: () =>
      navigation.navigate(ROUTES.ACTIVITY_FORM, { parentType, parentId, name, kind: 'call' }),
  };
}
