import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';

const MAP_SEARCH_URL = Platform.select({
  android: 'geo:0,0?q=',
  default: 'https://maps.apple.com/?q=',
});

/** Returns a function that opens `address` in the phone's maps app. */
export function useOpenMap(address) {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { showWarning } = useFeedback();

  return async function openMap() {
    if (!address) {
      showWarning(t('directions.noAddress'));
      return;
    }
    try {
      await links.openUrl(MAP_SEARCH_URL + encodeURIComponent(address.replace(/\n+/g, ', ')));
    } catch {
      showWarning(t('person.mapUnavailable'));
    }
  };
}
