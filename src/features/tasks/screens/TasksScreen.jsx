import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { getEnumValues } from '../../../api/validation';
import { useMemberOptions } from '../../../core/members/hooks';
import * as ROUTES from '../../../core/routes';
import { listEditableParentTypes } from '../../../core/timeline/activityPermissions';
import {
  Chip,
  ChipRow,
  EmptyState,
  FilterChip,
  NoMatchesState,
  Screen,
} from '../../../design-system';
import { useExportMenu } from '../../dataTransfer/hooks';
import { TaskSectionList } from '../components/TaskSectionList';
import { useTaskList } from '../hooks';

const ALL_ROLES = getEnumValues('Role');

/** Route parameter: `done`, which starts on the completed tasks. */
export function TasksScreen({ navigation, route }) {
  const { t } = useTranslation('tasks');
  const profile = useProfile();
  const defaultFilters = { assigneeId: profile.member.id, done: false };
  const [filters, setFilters] = useState({ ...defaultFilters, done: route.params?.done ?? false });
  const list = useTaskList(filters);
  const otherMemberOptions = useMemberOptions(ALL_ROLES).filter(
    ({ value }) => value !== profile.member.id,
  );

  const { assigneeId, done } = filters;
  const filterLabels = [
    otherMemberOptions.find(({ value }) => value === assigneeId)?.label,
    done && t('sections.done'),
  ].filter(Boolean);
  const addAction = listEditableParentTypes(profile).length > 0 && {
    icon: Plus,
    label: t('add'),
    onPress: () => navigation.navigate(ROUTES.TASK_FORM),
  };
  const menuAction = useExportMenu(
    'activities',
    { ...filters, kind: 'task', sort: 'dueAt' },
    t('title'),
  );

  const emptyState =
    filterLabels.length > 0 ? (
      <NoMatchesState filterLabels={filterLabels} onClear={() => setFilters(defaultFilters)} />
    ) : (
      <EmptyState
        icon={ListChecks}
        title={t('empty.title')}
        message={t(addAction ? 'empty.message' : 'empty.readOnlyMessage')}
        action={addAction}
      />
    );
  const isTotalKnown = list.total !== undefined;

  return (
    <Screen
      title={t('title')}
      subtitle={isTotalKnown && t(done ? 'doneCount' : 'openCount', { count: list.total })}
      actions={[menuAction]}
      addAction={(list.records.length > 0 || filterLabels.length > 0) && addAction}
    >
      <ChipRow>
        <FilterChip
          label={t('filters.assignee')}
          options={[
            { value: profile.member.id, label: t('filters.mine') },
            { value: undefined, label: t('filters.everyone') },
            ...otherMemberOptions,
          ]}
          value={assigneeId}
          onChange={(value) => setFilters({ assigneeId: value, done })}
        />
        <Chip
          role="switch"
          aria-checked={done}
          icon={Check}
          label={t('sections.done')}
          isSelected={done}
          onPress={() => setFilters({ assigneeId, done: !done })}
        />
      </ChipRow>
      <TaskSectionList list={list} emptyState={emptyState} scrollResetKey={filters} />
    </Screen>
  );
}
