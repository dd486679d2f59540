import { useTranslation } from 'react-i18next';
import { formatFileSize } from '../../core/files/attachments';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useApi } from '../../sync/syncHooks';
import { useServerList } from '../../sync/useServerList';
import { deleteImage, fetchImagePage } from './api';
import { ImageInUseSheet, MailedImageNotice } from './components/ImageUses';

export function useImageList() {
  return useServerList({
    queryKey: ['images'],
    fetchPage: fetchImagePage,
    entities: ['campaigns', 'landing-pages', 'social-posts', 'templates', 'sequences'],
  });
}

/** Returns a function that deletes an image after a confirmation, or names what still shows it. */
export function useImageDeletion(refreshList) {
  const { t } = useTranslation('images');
  const api = useApi();
  const { confirmAction, showSheet } = useDialogs();
  const { showSuccess } = useFeedback();

  const [confirmAndDelete] = useAction(async ({ id, size, isMailed, uses }) => {
    const currentUses = uses.filter(({ isSent }) => !isSent);
    if (currentUses.length > 0) {
      await showSheet(ImageInUseSheet, { title: t('inUse.title'), uses: currentUses });
      return;
    }

    const isConfirmed = await confirmAction({
      title: t('deletion.title'),
      message: t('deletion.message', { size: formatFileSize(size) }),
      notice: isMailed && <MailedImageNotice uses={uses} />,
      confirmLabel: t(isMailed ? 'deletion.confirmMailed' : 'deletion.confirm'),
    });
    if (isConfirmed) {
      await deleteImage(api, id, { breaksSentMail: isMailed }).finally(refreshList);
      showSuccess(t('deletion.done'));
    }
  });
  return confirmAndDelete;
}
