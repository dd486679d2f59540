import { useTranslation } from 'react-i18next';
import { Column, HtmlPreview, Screen, useBottomInset } from '../../../design-system';
import { useServerQuery } from '../../../sync/useServerQuery';

export function QuotePreviewScreen({ route }) {
  const { t } = useTranslation('quotes');
  const paddingBottom = useBottomInset();
  const query = useServerQuery({
    queryKey: ['quote-preview', route.params.id],
    fetchData: (api) => api.get(`/quotes/${route.params.id}/preview`),
    entities: ['quotes'],
    isPersisted: false,
  });

  return (
    <Screen title={t('preview.title')} subtitle={t('preview.subtitle')}>
      <Column fill style={{ paddingBottom }}>
        <HtmlPreview query={query} label={t('preview.subtitle')} />
      </Column>
    </Screen>
  );
}
