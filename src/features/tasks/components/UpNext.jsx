import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { Column, ListGroup, ListItem, SectionTitle } from '../../../design-system';
import { useTaskList } from '../hooks';
import { TaskRow } from './TaskRow';

const MAX_TASK_COUNT = 3;

/** The member's earliest open tasks. `children` are further ListItem rows of the same card. */
export function UpNext({ children }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { member } = useProfile();
  const { records: tasks, isLoading, error } = useTaskList({ assigneeId: member.id });
  const isEmpty = tasks.length === 0 && Children.toArray(children).length === 0;

  if (isEmpty && (isLoading || error)) {
    return null;
  }
  return (
    <Column gap="md">
      <SectionTitle
        title={t('upNext.title')}
        action={{ label: t('upNext.allTasks'), onPress: () => navigation.navigate(ROUTES.TASKS) }}
      />
      <ListGroup>
        {tasks.slice(0, MAX_TASK_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {children}
        {isEmpty && (
          <ListItem
            icon={CheckCheck}
            tone="success"
            title={t('upNext.emptyTitle')}
            description={t('upNext.emptyMessage')}
          />
        )}
      </ListGroup>
    </Column>
  );
}
