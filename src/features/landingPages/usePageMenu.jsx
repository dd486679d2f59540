import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAction, useDialogs, useFeedback, useMenuAction } from '../../design-system';
import { useOfflineReason } from '../../sync/useOfflineReason';
import { useRecordDeletion } from '../../sync/useRecordDeletion';
import { useRecordRequest } from '../../sync/useRecordRequest';
import { unpublishLandingPage } from './api';
import { PageLinksNotice } from './components/PageLinksNotice';

/** Returns the header action that opens the menu. */
export function usePageMenu(page) {
  const { t } = useTranslation('landingPages');
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const confirmAndDelete = useRecordDeletion('landing-pages');
  const sendRecordRequest = useRecordRequest('landing-pages');
  const offlineReason = useOfflineReason();

  const [unpublishPage] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('unpublish.title', { title: page.title }),
      message: t('unpublish.message'),
      notice: <PageLinksNotice page={page} staysAvailable />,
      confirmLabel: t('unpublish.confirm'),
    });
    if (isConfirmed) {
      await sendRecordRequest(page.id, unpublishLandingPage);
      showSuccess(t('unpublish.done'));
    }
  });

  function deletePage() {
    return confirmAndDelete(page, {
      title: t('deletion.title', { title: page.title }),
      message: t('deletion.message'),
      notice: <PageLinksNotice page={page} />,
      confirmLabel: t('deletion.confirm'),
      successMessage: t('deletion.done'),
      onDeleted: () => navigation.goBack(),
    });
  }

  // A deletion that waits in the outbox would leave a published page online.
  const disabledReason = page.published ? offlineReason : undefined;
  const availability = { description: disabledReason, disabled: Boolean(disabledReason) };
  const actions = [
    page.published && {
      label: t('unpublish.action'),
      icon: EyeOff,
      onPress: unpublishPage,
      ...availability,
    },
    {
      label: t('actions.delete'),
      icon: Trash,
      tone: 'danger',
      onPress: deletePage,
      ...availability,
    },
  ];
  return useMenuAction(page.title, actions);
}
