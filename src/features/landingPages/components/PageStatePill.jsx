import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../design-system';

export function PageStatePill({ page }) {
  const { t } = useTranslation('landingPages');
  return page.published ? (
    <Pill tone="success" icon={Globe} label={t('published')} />
  ) : (
    <Pill icon={Pencil} label={t('draft')} />
  );
}
