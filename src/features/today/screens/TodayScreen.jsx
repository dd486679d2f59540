import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Play from 'lucide-react-native/icons/play';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { listEditableParentTypes } from '../../../core/timeline/activityPermissions';
import {
  Button,
  Column,
  EmptyState,
  RecordList,
  Screen,
  SectionTitle,
  useDialogs,
} from '../../../design-system';
import { useEntityCoverage, useWorkspaceSync } from '../../../sync/syncHooks';
import { formatDate, toCalendarDate } from '../../../utils/dates';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { DayItemRow } from '../components/DayItemRow';
import { DayMeetings } from '../components/DayMeetings';
import { DayPicker } from '../components/DayPicker';
import { findNextMeeting } from '../dayPlan';
import { useAgenda, useTodayItems } from '../hooks';

/** `date` is the day on which the new task or meeting is due; undefined for the forms' defaults. */
function useAddAction(date) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const { showActions } = useDialogs();
  const canAdd = listEditableParentTypes(useProfile()).length > 0;
  const actions = [
    {
      icon: SquareCheckBig,
      label: t('tasks:add'),
      onPress: () => navigation.navigate(ROUTES.TASK_FORM, { date }),
    },
    {
      icon: CalendarPlus,
      label: t('meetings:add'),
      onPress: () => navigation.navigate(ROUTES.MEETING_FORM, { date }),
    },
  ];

  return (
    canAdd && {
      label: t('add'),
      onPress: () => showActions({ title: t('actions.add'), actions }),
    }
  );
}

function DayList({ items, isToday, header, currentTime }) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const { requestSync } = useWorkspaceSync();
  const { coverage, error } = useEntityCoverage('activities');
  const isLoading = coverage === 'loading' && !error;

  const openItem = useCallback(
    ({ id }) =>
      isToday
        ? navigation.navigate(ROUTES.WORK_QUEUE, { firstItemId: id })
        : navigation.navigate(ROUTES.TASK_FORM, { id }),
    [navigation, isToday],
  );

  return (
    <RecordList
      list={{ records: items, error, isLoading, refresh: requestSync }}
      header={header}
      ItemSeparatorComponent={undefined}
      renderItem={({ item, index }) => (
        <DayItemRow
          item={item}
          currentTime={currentTime}
          isFirst={index === 0}
          isLast={index === items.length - 1}
          onOpen={openItem}
        />
      )}
      emptyState={
        <>
          <Column gap="md">{header}</Column>
          <EmptyState
            icon={isToday ? CheckCheck : CalendarDays}
            tone={isToday ? 'success' : 'primary'}
            title={t(isToday ? 'empty.title' : 'empty.otherDayTitle')}
            message={t(isToday ? 'empty.message' : 'empty.otherDayMessage')}
          />
        </>
      }
    />
  );
}

export function TodayScreen({ navigation }) {
  const { t } = useTranslation('today');
  const currentTime = useCurrentTime();
  const todayDate = toCalendarDate(currentTime);
  // Without a date of its own, the screen follows the clock past midnight.
  const [otherDate, setOtherDate] = useState();
  const [showsMonth, setShowsMonth] = useState(false);
  const selectedDate = otherDate ?? todayDate;
  const isToday = selectedDate === todayDate;

  const todayItems = useTodayItems(currentTime);
  const { meetings, taskItems, doneCount } = useAgenda(selectedDate, currentTime);
  const items = isToday ? todayItems : taskItems;
  const addAction = useAddAction(otherDate);
  const doneAction = doneCount > 0 && {
    label: t('doneCount', { count: doneCount }),
    onPress: () => navigation.navigate(ROUTES.TASKS, { done: true }),
  };

  const header = (
    <>
      <DayPicker
        selectedDate={selectedDate}
        todayDate={todayDate}
        showsMonth={showsMonth}
        onSelect={(date) => setOtherDate(date === todayDate ? undefined : date)}
      />
      <DayMeetings
        meetings={meetings}
        nextMeeting={isToday && findNextMeeting(meetings, currentTime)}
        currentTime={currentTime}
      />
      {(items.length > 0 || doneAction) && (
        <SectionTitle title={t('todoCount', { count: items.length })} action={doneAction} />
      )}
    </>
  );
  const startButton = items.length > 0 && (
    <Button
      icon={Play}
      label={t('queue.start')}
      onPress={() => navigation.navigate(ROUTES.WORK_QUEUE)}
    />
  );
  const todayButton = (
    <Button
      variant="tonal"
      label={t('calendar.backToToday')}
      onPress={() => setOtherDate(undefined)}
    />
  );

  return (
    <Screen
      title={isToday ? t('title') : formatDate(selectedDate)}
      actions={[
        {
          icon: ListChecks,
          label: t('allTasks'),
          onPress: () => navigation.navigate(ROUTES.TASKS),
        },
        {
          icon: showsMonth ? CalendarRange : CalendarDays,
          label: t(showsMonth ? 'calendar.showWeek' : 'calendar.showMonth'),
          onPress: () => setShowsMonth(!showsMonth),
        },
      ]}
      addAction={addAction}
      footer={isToday ? startButton : todayButton}
    >
      <DayList items={items} isToday={isToday} header={header} currentTime={currentTime} />
    </Screen>
  );
}
