import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import { useMember } from '../../../core/members/hooks';
import * as ROUTES from '../../../core/routes';
import { canEditActivity } from '../../../core/timeline/activityPermissions';
import { getActivitySummary } from '../../../core/timeline/activityPresentation';
import { useActivityParent } from '../../../core/timeline/hooks';
import {
  Column,
  IconButton,
  Pill,
  Row,
  spacing,
  SyncMarker,
  Touchable,
  Typography,
} from '../../../design-system';
import { formatDate, formatTime } from '../../../utils/dates';
import { abbreviateName } from '../../../utils/names';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { useTaskActions } from '../hooks';
import { isTaskOverdue } from '../taskSections';

function DueTime({ task }) {
  const { t } = useTranslation('tasks');
  const currentTime = useCurrentTime();
  const date = formatDate(task.dueAt);
  const time = formatTime(task.dueAt);
  const isToday = date === formatDate(currentTime);

  if (isTaskOverdue(task, currentTime)) {
    return (
      <Column gap="xxs" style={styles.dueTime}>
        <Pill tone="danger" label={t('sections.overdue')} />
        <Typography variant="caption" color="textTertiary">
          {isToday ? time : date}
        </Typography>
      </Column>
    );
  }
  return (
    <Column style={styles.dueTime}>
      <Typography variant="label" color="textSecondary">
        {isToday ? time : date}
      </Typography>
      {!isToday && (
        <Typography variant="caption" color="textTertiary">
          {time}
        </Typography>
      )}
    </Column>
  );
}

/** A task with its checkbox. `showsParent` is false on the screen of the task's own record. */
export function TaskRow({ task, showsParent = true }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const parent = useActivityParent(task);
  const assignee = useMember(task.assigneeId);
  const { toggleDone } = useTaskActions(task);
  const isReadOnly = !canEditActivity(profile, task);
  const showsAssignee = assignee && (!showsParent || assignee.id !== profile.member.id);
  const details = [
    showsParent && parent.name,
    showsAssignee && abbreviateName(assignee.displayName),
  ].filter(Boolean);

  return (
    <Row gap="xxs" style={styles.row}>
      <IconButton
        role="checkbox"
        aria-checked={Boolean(task.done)}
        label={getActivitySummary(task)}
        icon={task.done ? CircleCheck : Circle}
        iconSize={24}
        color={task.done ? 'success' : 'inputBorder'}
        disabled={isReadOnly}
        onPress={toggleDone}
      />
      <Touchable
        disabled={isReadOnly}
        onPress={() => navigation.navigate(ROUTES.TASK_FORM, { id: task.id })}
        style={styles.content}
      >
        <Column fill>
          <Typography
            variant="bodyStrong"
            color={task.done ? 'textTertiary' : 'textPrimary'}
            numberOfLines={2}
            style={task.done && styles.completed}
          >
            {task.body}
          </Typography>
          {details.length > 0 && (
            <Typography variant="caption" color="textTertiary" numberOfLines={1}>
              {details.join(' · ')}
            </Typography>
          )}
          <SyncMarker record={task} />
        </Column>
        {Boolean(task.dueAt) && <DueTime task={task} />}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: spacing.lg,
    paddingVertical: 10,
  },
  completed: { textDecorationLine: 'line-through' },
  dueTime: { alignItems: 'flex-end' },
});
