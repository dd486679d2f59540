import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  IconButton,
  layoutStyles,
  radii,
  Row,
  sizes,
  spacing,
  Touchable,
  Typography,
  useTheme,
} from '../../../design-system';
import { formatLongDate, toCalendarDate, toDate } from '../../../utils/dates';
import { getDateFormatter } from '../../../utils/intlFormatters';
import { collectBusyDays } from '../dayPlan';
import { useOwnActivities } from '../hooks';

const WEEK_OPTIONS = { weekStartsOn: 1 };
const DOT_SIZE = 5;

function listWeeks(interval) {
  return eachWeekOfInterval(interval, WEEK_OPTIONS).map((weekStart) =>
    Array.from({ length: daysInWeek }, (_value, index) => addDays(weekStart, index)),
  );
}

function formatWeekday(day) {
  return getDateFormatter({ weekday: 'short' }).format(day);
}

function getCellColors({ isSelected, isToday, isOutsideMonth }) {
  if (isSelected) {
    return { background: 'primary', number: 'onPrimary', weekday: 'onPrimary', dot: 'onPrimary' };
  }
  if (isToday) {
    return {
      background: 'primaryContainer',
      number: 'primary',
      weekday: 'primary',
      dot: 'primary',
    };
  }
  return {
    number: isOutsideMonth ? 'textTertiary' : 'textPrimary',
    weekday: 'textTertiary',
    dot: 'primary',
  };
}

function DayCell({ day, isBusy, showsWeekday, onPress, ...state }) {
  const { t } = useTranslation('today');
  const { colors } = useTheme();
  const { background, number, weekday, dot } = getCellColors(state);
  const date = formatLongDate(day);

  return (
    <Touchable
      role="radio"
      aria-checked={state.isSelected}
      aria-label={isBusy ? t('calendar.busyDay', { date }) : date}
      onPress={onPress}
      style={[
        styles.cell,
        showsWeekday && styles.weekCell,
        { backgroundColor: colors[background] },
      ]}
    >
      {showsWeekday && (
        <Typography variant="caption" color={weekday} numberOfLines={1}>
          {formatWeekday(day)}
        </Typography>
      )}
      <Typography
        variant={showsWeekday ? 'heading' : 'bodyStrong'}
        color={number}
        numberOfLines={1}
      >
        {day.getDate()}
      </Typography>
      <View style={[styles.dot, isBusy && { backgroundColor: colors[dot] }]} />
    </Touchable>
  );
}

function MonthHeader({ selectedDay, week, onSelect }) {
  const { t } = useTranslation('today');
  const moveSelection = (monthCount) =>
    onSelect(toCalendarDate(addMonths(selectedDay, monthCount)));

  return (
    <>
      <Row justify="space-between">
        <IconButton
          isRepeatable
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          onPress={() => moveSelection(-1)}
        />
        <Typography role="heading" variant="bodyStrong">
          {getDateFormatter({ month: 'long', year: 'numeric' }).format(selectedDay)}
        </Typography>
        <IconButton
          isRepeatable
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          onPress={() => moveSelection(1)}
        />
      </Row>
      <Row aria-hidden style={styles.week}>
        {week.map((day) => (
          <Typography
            key={day.getDay()}
            variant="caption"
            color="textTertiary"
            align="center"
            numberOfLines={1}
            style={layoutStyles.fill}
          >
            {formatWeekday(day)}
          </Typography>
        ))}
      </Row>
    </>
  );
}

/** The week or the month of `selectedDate`. Dates are "YYYY-MM-DD", and a dot marks a day with plans. */
export function DayPicker({ selectedDate, todayDate, showsMonth, onSelect }) {
  const activities = useOwnActivities();
  const busyDays = useMemo(() => collectBusyDays(activities), [activities]);
  const selectedDay = toDate(selectedDate);
  const weeks = listWeeks(
    showsMonth
      ? { start: startOfMonth(selectedDay), end: endOfMonth(selectedDay) }
      : { start: selectedDay, end: selectedDay },
  );

  function renderDay(day) {
    const date = toCalendarDate(day);
    return (
      <DayCell
        key={date}
        day={day}
        showsWeekday={!showsMonth}
        isSelected={date === selectedDate}
        isToday={date === todayDate}
        isOutsideMonth={showsMonth && day.getMonth() !== selectedDay.getMonth()}
        isBusy={busyDays.has(day.getTime())}
        onPress={() => onSelect(date)}
      />
    );
  }

  return (
    <Column gap="xxs" style={styles.picker}>
      {showsMonth && <MonthHeader selectedDay={selectedDay} week={weeks[0]} onSelect={onSelect} />}
      <View role="radiogroup">
        {weeks.map((week) => (
          <Row key={week[0].getTime()} style={styles.week}>
            {week.map(renderDay)}
          </Row>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Seven touch targets need more than the content's width on a phone of 320 points.
  picker: { marginHorizontal: -10 },
  week: { gap: 0 },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  weekCell: { paddingVertical: spacing.sm, borderRadius: radii.card },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
});
