import CirclePause from 'lucide-react-native/icons/circle-pause';
import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../design-system';
import { useIsFormClosed } from '../hooks';

export function PageStatePill({ page }) {
  const { t } = useTranslation('landingPages');
  const isFormClosed = useIsFormClosed(page);

  if (!page.published) {
    return <Pill icon={Pencil} label={t('draft')} />;
  }
  return isFormClosed ? (
    <Pill tone="warning" icon={CirclePause} label={t('closed.state')} />
  ) : (
    <Pill tone="success" icon={Globe} label={t('published')} />
  );
}
