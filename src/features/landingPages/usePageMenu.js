import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useRecordEdits } from '../../sync/syncHooks';
import { useOfflineReason } from '../../sync/useOfflineReason';
import { useRecordRequest } from '../../sync/useRecordRequest';
import { unpublishLandingPage } from './api';

/** Returns `openMenu()`. */
export function usePageMenu(page) {
  const { t } = useTranslation('landingPages');
  const navigation = useNavigation();
  const { confirmAction, showActions } = useDialogs();
  const { showSuccess } = useFeedback();
  const { deleteRecord } = useRecordEdits();
  const sendRecordRequest = useRecordRequest('landing-pages');
  const offlineReason = useOfflineReason();

  /** @param {'unpublish' | 'deletion'} stringsKey */
  function confirmChange(stringsKey) {
    return confirmAction({
      title: t(`${stringsKey}.title`, { title: page.title }),
      message: t(`${stringsKey}.message`),
      confirmLabel: t(`${stringsKey}.confirm`),
    });
  }

  const [unpublishPage] = useAction(async () => {
    if (await confirmChange('unpublish')) {
      await sendRecordRequest(page.id, unpublishLandingPage);
      showSuccess(t('unpublish.done'));
    }
  });

  const [deletePage] = useAction(async () => {
    if (await confirmChange('deletion')) {
      await deleteRecord('landing-pages', page);
      showSuccess(t('deletion.done'));
      navigation.goBack();
    }
  });

  const actions = [
    page.published && {
      label: t('unpublish.action'),
      icon: EyeOff,
      description: offlineReason,
      disabled: Boolean(offlineReason),
      onPress: unpublishPage,
    },
    { label: t('actions.delete'), icon: Trash, tone: 'danger', onPress: deletePage },
  ];
  return () => showActions({ title: page.title, actions });
}
