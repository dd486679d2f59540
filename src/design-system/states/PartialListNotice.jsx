import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';

/** For a list whose `isPartial` is true. */
export function PartialListNotice() {
  const { t } = useTranslation();
  return <Notice tone="neutral" icon={CloudOff} message={t('states.partialList')} />;
}
