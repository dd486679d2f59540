import SearchX from 'lucide-react-native/icons/search-x';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { haveSameFilters } from '../../../core/lists/filters/listFilters';
import { EmptyState, NoMatchesState } from '../../../design-system';
import { OPEN_LEAD_FILTERS, UNASSIGNED_QUEUE_FILTERS } from '../leadFilters';

export function LeadsEmptyState({ controls, isFirstUse, addAction, captureAction }) {
  const { t } = useTranslation('leads');
  const { filters, filterLabels, clearFilters, updateFilters } = controls;
  const hasFilters = (expectedFilters) => haveSameFilters('leads', filters, expectedFilters);
  const showAllAction = { label: t('empty.showAll'), onPress: clearFilters };
  const getTexts = (variant) => ({
    title: t(`empty.${variant}.title`),
    message: t(`empty.${variant}.message`, { searchText: filters.q }),
  });

  if (isFirstUse) {
    return (
      <EmptyState
        icon={UserPlus}
        {...getTexts('none')}
        action={addAction}
        secondaryAction={captureAction}
      />
    );
  }
  if (hasFilters(UNASSIGNED_QUEUE_FILTERS)) {
    return (
      <EmptyState
        icon={UserCheck}
        tone="success"
        {...getTexts('queue')}
        secondaryAction={showAllAction}
      />
    );
  }
  if (hasFilters(OPEN_LEAD_FILTERS)) {
    return (
      <EmptyState
        icon={UserCheck}
        tone="success"
        {...getTexts('open')}
        action={addAction}
        secondaryAction={showAllAction}
      />
    );
  }
  if (hasFilters({ ...OPEN_LEAD_FILTERS, q: filters.q })) {
    const action = { label: t('empty.searchAll'), onPress: () => updateFilters({ status: [] }) };
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        {...getTexts('openSearch')}
        secondaryAction={action}
      />
    );
  }
  return <NoMatchesState filterLabels={filterLabels} onClear={clearFilters} />;
}
