import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';

/** Returns a photo picker's error handler. After a refused permission, it resolves to no photos. */
export function useSettingsOffer() {
  const { t } = useTranslation('files');
  const { links } = usePlatform();
  const { confirmAction } = useDialogs();

  return async function offerSettings(error) {
    if (error.code !== 'PHOTO_ACCESS_DENIED') {
      throw error;
    }
    const isConfirmed = await confirmAction({
      title: t('denied.title'),
      message: t('denied.message'),
      confirmLabel: t('denied.openSettings'),
      tone: 'primary',
    });
    if (isConfirmed) {
      await links.openSettings();
    }
    return [];
  };
}
