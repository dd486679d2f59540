import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import {
  Avatar,
  Card,
  HtmlPreview,
  ListItem,
  QueryContent,
  Screen,
  ScrollContent,
  Typography,
} from '../../../design-system';
import { useServerQuery } from '../../../sync/useServerQuery';
import { previewTemplate } from '../api';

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
  const { workspace } = useProfile();
  const { template } = route.params;
  const query = useServerQuery({
    queryKey: ['template-preview', template],
    fetchData: (api) => previewTemplate(api, template),
    isPersisted: false,
  });

  return (
    <Screen title={t('preview.title')} subtitle={t('preview.subtitle')}>
      {Boolean(query.data?.subject) && (
        <ListItem
          leading={<Avatar name={workspace.name} size={36} />}
          title={query.data.subject}
          description={t('preview.sender', { name: workspace.name })}
        />
      )}
      {template.kind === 'saved_reply' ? (
        <SavedReplyPreview query={query} />
      ) : (
        <HtmlPreview query={query} label={t('preview.title')} />
      )}
    </Screen>
  );
}
