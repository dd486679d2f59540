import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { Column, ListGroup, ListItem, SectionTitle } from '../../../design-system';
import { toCalendarDate } from '../../../utils/dates';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { TaskRow } from '../../tasks/components/TaskRow';
import { useTaskList } from '../../tasks/hooks';
import { findNextMeeting } from '../dayPlan';
import { useAgenda, useTodayItems } from '../hooks';
import { MeetingRow } from './DayMeetings';

const MAX_TASK_COUNT = 3;

/** The start of the member's day. `children` are further ListItem rows of the same card. */
export function UpNext({ children }) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const { member } = useProfile();
  const currentTime = useCurrentTime();
  const { records: tasks, isLoading, error } = useTaskList({ assigneeId: member.id });
  const { meetings } = useAgenda(toCalendarDate(currentTime), currentTime);
  const nextMeeting = findNextMeeting(meetings, currentTime);
  const otherItems = useTodayItems(currentTime).filter(({ activity }) => activity?.kind !== 'task');
  const isEmpty =
    !nextMeeting && tasks.length + otherItems.length + Children.toArray(children).length === 0;
  const openToday = () => navigation.navigate(ROUTES.TODAY);

  if (isEmpty && (isLoading || error)) {
    return null;
  }
  return (
    <Column gap="md">
      <SectionTitle
        title={t('upNext.title')}
        action={{ label: t('upNext.openToday'), onPress: openToday }}
      />
      <ListGroup>
        {nextMeeting && <MeetingRow meeting={nextMeeting} />}
        {tasks.slice(0, MAX_TASK_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {otherItems.length > 0 && (
          <ListItem
            icon={MessagesSquare}
            tone="info"
            title={t('upNext.otherItems', { count: otherItems.length })}
            description={t('upNext.otherItemsHint')}
            onPress={openToday}
          />
        )}
        {children}
        {isEmpty && (
          <ListItem
            icon={CheckCheck}
            tone="success"
            title={t('empty.title')}
            description={t('upNext.emptyMessage')}
          />
        )}
      </ListGroup>
    </Column>
  );
}
