import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { canEditParent } from '../../../core/timeline/activityPermissions';
import { buildTimelineQuery } from '../../../core/timeline/timelineQuery';
import {
  Button,
  Column,
  ErrorState,
  MetricsShimmer,
  ListGroup,
  ListItem,
  PartialListNotice,
} from '../../../design-system';
import { useTaskList } from '../hooks';
import { TaskRow } from './TaskRow';

/** The open and completed tasks of a record and its related records, for use inside a ScrollContent. */
export function RecordTasks({ parentType, record: { id: parentId } }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const canAddTask = canEditParent(useProfile(), parentType);
  const query = buildTimelineQuery(parentType, parentId);
  const openTasks = useTaskList(query);
  const doneTasks = useTaskList({ ...query, done: true });
  const incompleteList = [openTasks, doneTasks].find((list) => list.hasMore);

  function renderTask(task) {
    return <TaskRow key={task.id} task={task} showsParent={task.parentId !== parentId} />;
  }

  if (openTasks.isLoading) {
    return <MetricsShimmer />;
  }
  if (openTasks.error && openTasks.records.length === 0) {
    return (
      <ErrorState
        error={openTasks.error}
        onRetry={() => Promise.all([openTasks.refresh(), doneTasks.refresh()])}
      />
    );
  }
  return (
    <Column gap="md">
      {(openTasks.isPartial || doneTasks.isPartial) && <PartialListNotice />}
      <ListGroup>
        {openTasks.records.map(renderTask)}
        {openTasks.records.length === 0 && (
          <ListItem
            icon={ListChecks}
            title={t('empty.title')}
            description={t(canAddTask ? 'empty.recordMessage' : 'empty.readOnlyMessage')}
          />
        )}
      </ListGroup>
      {canAddTask && (
        <Button
          variant="tonal"
          icon={Plus}
          label={t('add')}
          onPress={() => navigation.navigate(ROUTES.TASK_FORM, { parentType, parentId })}
        />
      )}
      {doneTasks.records.length > 0 && (
        <ListGroup title={t('sections.done')}>{doneTasks.records.map(renderTask)}</ListGroup>
      )}
      {incompleteList && (
        <Button variant="text" label={t('showMore')} onPress={incompleteList.loadMore} />
      )}
    </Column>
  );
}
