import { useTranslation } from 'react-i18next';
import { DetailRow } from '../../design-system';
import { useOpenMap } from './useOpenMap';

/** A postal address that opens in the phone's maps app. */
export function AddressRow({ address }) {
  const { t } = useTranslation();
  const openMap = useOpenMap(address);

  return <DetailRow label={t('person.address')} value={address} onPress={openMap} />;
}
