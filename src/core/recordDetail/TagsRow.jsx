import { useTranslation } from 'react-i18next';
import { DetailRow, Pill } from '../../design-system';

export function TagsRow({ tags = [] }) {
  const { t } = useTranslation();

  return (
    <DetailRow label={t('recordTags.label')}>
      {tags.length > 0 ? tags.map((tag) => <Pill key={tag} tone="primary" label={tag} />) : null}
    </DetailRow>
  );
}
