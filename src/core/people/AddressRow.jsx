import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DetailRow, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';

const MAP_SEARCH_URL = Platform.select({
  android: 'geo:0,0?q=',
  default: 'https://maps.apple.com/?q=',
});

/** A postal address that opens in the phone's maps app. */
export function AddressRow({ address }) {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { showWarning } = useFeedback();

  async function openMap() {
    try {
      await links.openUrl(MAP_SEARCH_URL + encodeURIComponent(address.replace(/\n+/g, ', ')));
    } catch {
      showWarning(t('person.mapUnavailable'));
    }
  }

  return <DetailRow label={t('person.address')} value={address} onPress={openMap} />;
}
