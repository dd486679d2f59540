import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ErrorState,
  ListShimmer,
  Screen,
  ScrollContent,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { TemplateGroups } from '../components/TemplateGroups';
import { useTemplateCreation } from '../hooks';
import { compareTemplateNames } from '../templatePresentation';

export function TemplatesScreen() {
  const { t } = useTranslation('templates');
  const list = useRecordList('templates');
  // A template without a name is shown, and so sorted, under a translated label.
  const templates = [...list.records].sort(compareTemplateNames);
  const addAction = { icon: Plus, label: t('add'), onPress: useTemplateCreation() };
  const hasTemplates = templates.length > 0;

  const fallback = list.error ? (
    <ErrorState error={list.error} onRetry={list.refresh} />
  ) : (
    <EmptyState
      icon={FileText}
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={addAction}
    />
  );

  return (
    <Screen title={t('title')} footer={hasTemplates && <Button {...addAction} />}>
      {list.isLoading ? (
        <ListShimmer />
      ) : (
        <ScrollContent onRefresh={list.refresh}>
          {hasTemplates ? <TemplateGroups templates={templates} /> : fallback}
        </ScrollContent>
      )}
    </Screen>
  );
}
