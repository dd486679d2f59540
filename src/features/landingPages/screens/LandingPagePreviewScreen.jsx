import { useTranslation } from 'react-i18next';
import { Column, HtmlPreview, Screen, useBottomInset } from '../../../design-system';
import { usePagePreview } from '../hooks';

/** Takes the page's values as route parameters, so that it also shows unsaved text. */
export function LandingPagePreviewScreen({ route }) {
  const { t } = useTranslation('landingPages');
  const query = usePagePreview(route.params);
  const paddingBottom = useBottomInset();

  return (
    <Screen title={t('preview.title')} subtitle={t('preview.subtitle')}>
      <Column fill style={{ paddingBottom }}>
        <HtmlPreview query={query} label={t('preview.label')} />
      </Column>
    </Screen>
  );
}
