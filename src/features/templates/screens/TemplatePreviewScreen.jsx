import { useTranslation } from 'react-i18next';
import {
  Card,
  HtmlPreview,
  QueryContent,
  Screen,
  ScrollContent,
  Typography,
} from '../../../design-system';
import { useServerQuery } from '../../../sync/useServerQuery';
import { previewTemplate } from '../api';
import { EmailPreviewHeader } from '../components/EmailPreviewHeader';

function SavedReplyPreview({ query }) {
  return (
    <ScrollContent>
      <QueryContent query={query}>
        {({ text }) => (
          <Card>
            <Typography>{text}</Typography>
          </Card>
        )}
      </QueryContent>
    </ScrollContent>
  );
}

/** Route parameter: `template`, the editor's current values. */
export function TemplatePreviewScreen({ route }) {
  const { t } = useTranslation('templates');
  const { template } = route.params;
  const query = useServerQuery({
    queryKey: ['template-preview', template],
    fetchData: (api) => previewTemplate(api, template),
    isPersisted: false,
  });

  return (
    <Screen title={t('preview.title')} subtitle={t('preview.subtitle')}>
      {Boolean(query.data?.subject) && <EmailPreviewHeader subject={query.data.subject} />}
      {template.kind === 'saved_reply' ? (
        <SavedReplyPreview query={query} />
      ) : (
        <HtmlPreview query={query} label={t('preview.title')} />
      )}
    </Screen>
  );
}
