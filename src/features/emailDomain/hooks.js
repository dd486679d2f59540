import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../core/routes';
import { useAction, useFeedback, useMenuAction } from '../../design-system';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { useRecordDeletion } from '../../sync/useRecordDeletion';
import { verifySendingDomain } from './api';

/** Returns `[checkDomain, isChecking]`. */
export function useDomainCheck({ id }) {
  const { t } = useTranslation('emailDomain');
  const { api, cache } = useWorkspaceSync();
  const { showSuccess } = useFeedback();

  return useAction(async () => {
    const sendingDomain = await verifySendingDomain(api, id);
    cache.storeFetchedRecords('sending-domains', [sendingDomain]);
    if (sendingDomain.status === 'verified' && !sendingDomain.hasLookupFailed) {
      showSuccess(t('check.verified'));
    }
  });
}

/** Returns the header action that opens the menu. */
export function useDomainMenu(sendingDomain) {
  const { t } = useTranslation('emailDomain');
  const navigation = useNavigation();
  const confirmAndDelete = useRecordDeletion('sending-domains');
  const { id, domain } = sendingDomain;

  const editAddress = () => navigation.navigate(ROUTES.EMAIL_DOMAIN_FORM, { id });
  const removeDomain = () =>
    confirmAndDelete(sendingDomain, {
      title: t('removal.title', { domain }),
      message: t('removal.message'),
      confirmLabel: t('removal.action'),
      successMessage: t('removal.done'),
    });

  return useMenuAction(domain, [
    { label: t('form.editTitle'), icon: Pencil, onPress: editAddress },
    { label: t('removal.action'), icon: Trash, tone: 'danger', onPress: removeDomain },
  ]);
}
