import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, QueryContent, Screen, ScrollContent, Typography } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useServerQuery } from '../../../sync/useServerQuery';
import { previewTemplate } from '../api';

/** Route parameter: `template`, the editor's current values. */
export function TemplatePreviewScreen({ route }) {
  const { t } = useTranslation('templates');
  const { HtmlView } = usePlatform().components;
  const { template } = route.params;
  const query = useServerQuery({
    queryKey: ['template-preview', template],
    fetchData: (api) => previewTemplate(api, template),
    isPersisted: false,
  });

  function renderPreview({ subject, text, html }) {
    return (
      <>
        {subject !== '' && (
          <Card gap="xxs">
            <Typography variant="caption" color="textTertiary">
              {t('fields.subject')}
            </Typography>
            <Typography variant="bodyStrong">{subject}</Typography>
          </Card>
        )}
        {template.kind === 'saved_reply' ? (
          <Card>
            <Typography>{text}</Typography>
          </Card>
        ) : (
          <Card style={styles.email}>
            <HtmlView html={html} accessibilityLabel={t('preview.title')} />
          </Card>
        )}
      </>
    );
  }

  return (
    <Screen title={t('preview.title')} subtitle={t('preview.subtitle')}>
      <ScrollContent gap="md">
        <QueryContent query={query}>{renderPreview}</QueryContent>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  email: { flex: 1, minHeight: 360, padding: 0, overflow: 'hidden' },
});
