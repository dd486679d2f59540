import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import { canEditActivity, canEditParent } from '../../../core/timeline/activityPermissions';
import { useActivityDeletion } from '../../../core/timeline/hooks';
import {
  ListGroup,
  Pill,
  RecordList,
  Row,
  spacing,
  SwipeActions,
  Typography,
} from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useTaskActions } from '../hooks';
import { insertSectionHeaders } from '../taskSections';
import { TaskRow } from './TaskRow';

const TONE_BY_SECTION = {
  overdue: 'danger',
  today: 'primary',
  upcoming: 'neutral',
  done: 'success',
};

function SectionHeader({ section, taskCount }) {
  const { t } = useTranslation('tasks');

  return (
    <Row style={styles.header}>
      <Typography role="heading" variant="heading">
        {t(`sections.${section}`)}
      </Typography>
      {taskCount !== undefined && (
        <Pill tone={TONE_BY_SECTION[section]} label={formatNumber(taskCount)} />
      )}
    </Row>
  );
}

/** The task's form offers both swipe actions too. */
const TaskCard = memo(function TaskCard({ task }) {
  const { t } = useTranslation('tasks');
  const profile = useProfile();
  const { postponeTask } = useTaskActions(task);
  const deleteTask = useActivityDeletion();
  const actions = [
    !task.done &&
      canEditActivity(profile, task) && {
        icon: Sunrise,
        label: t('postpone'),
        onPress: postponeTask,
      },
    canEditParent(profile, task.parentType) && {
      icon: Trash,
      tone: 'danger',
      label: t('actions.delete'),
      onPress: () => deleteTask(task),
    },
  ];

  return (
    <SwipeActions recordId={task.id} actions={actions.filter(Boolean)}>
      <ListGroup>
        <TaskRow task={task} />
      </ListGroup>
    </SwipeActions>
  );
});

/** Shows the result of useTaskList under Overdue, Today and Upcoming. */
export function TaskSectionList({ list, ...listProps }) {
  const currentTime = useCurrentTime();
  const rows = useMemo(
    () => insertSectionHeaders(list.records, currentTime),
    [list.records, currentTime],
  );

  function renderRow({ item: row }) {
    if (row.section) {
      return (
        <SectionHeader section={row.section} taskCount={list.hasMore ? undefined : row.taskCount} />
      );
    }
    return <TaskCard task={row} />;
  }

  return (
    <RecordList
      list={list}
      data={rows}
      getItemType={(row) => (row.section ? 'header' : 'task')}
      renderItem={renderRow}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
});
