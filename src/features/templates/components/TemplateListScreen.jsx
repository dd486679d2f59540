import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { EmptyState, ErrorState, ListShimmer, Screen, ScrollContent } from '../../../design-system';
import { compareTemplateNames } from '../templatePresentation';
import { TemplateGroups } from './TemplateGroups';

export function TemplateListScreen({ title, list, addLabel, emptyTitle, emptyMessage, onAdd }) {
  // A template without a name is shown, and so sorted, under a translated label.
  const templates = [...list.records].sort(compareTemplateNames);
  const addAction = { icon: Plus, label: addLabel, onPress: onAdd };
  const hasTemplates = templates.length > 0;

  const fallback = list.error ? (
    <ErrorState error={list.error} onRetry={list.refresh} />
  ) : (
    <EmptyState icon={FileText} title={emptyTitle} message={emptyMessage} action={addAction} />
  );

  return (
    <Screen title={title} addAction={hasTemplates && addAction}>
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
