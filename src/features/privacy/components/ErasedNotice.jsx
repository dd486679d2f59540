import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { formatDate } from '../../../utils/dates';

export function ErasedNotice({ parentType, record }) {
  const { t } = useTranslation('privacy');
  const isPerson = ['lead', 'contact'].includes(parentType);
  const date = formatDate(record.erasedAt);

  return (
    <Notice
      tone="neutral"
      icon={Eraser}
      message={t(isPerson ? 'erasedNotice.person' : 'erasedNotice.record', { date })}
    />
  );
}
