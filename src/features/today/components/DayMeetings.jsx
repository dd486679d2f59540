import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as ROUTES from '../../../core/routes';
import { getActivitySummary } from '../../../core/timeline/activityPresentation';
import { useActivityPerson } from '../../../core/timeline/useActivityPerson';
import {
  GradientPanel,
  layoutStyles,
  ListGroup,
  ListItem,
  radii,
  Row,
  sizes,
  spacing,
  Touchable,
  Typography,
  useTheme,
} from '../../../design-system';
import { useMeetingActions } from '../../meetings/hooks';
import { appendLocation, formatMeetingHours } from '../../meetings/meetingPresentation';

/** Returns the title, with the customer's name unless it has it, and the way to the meeting's screen. */
function useMeetingLink(meeting) {
  const navigation = useNavigation();
  const { companyName, name } = useActivityPerson(meeting);
  const summary = getActivitySummary(meeting);
  const customerName = companyName || name;

  return {
    title:
      customerName && !summary.includes(customerName) ? `${summary}, ${customerName}` : summary,
    description: appendLocation(formatMeetingHours(meeting), meeting),
    onPress: () => navigation.navigate(ROUTES.MEETING_DETAIL, { id: meeting.id }),
  };
}

function PanelButton({ icon: Icon, label, color, background, onPress }) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon size={18} color={colors[color]} />
      <Typography variant="bodyStrong" color={color} style={layoutStyles.shrink}>
        {label}
      </Typography>
    </Touchable>
  );
}

function Countdown({ startTime, currentTime }) {
  const { t } = useTranslation('today');
  const minuteCount = Math.ceil((startTime - currentTime) / millisecondsInMinute);

  if (minuteCount <= 0) {
    return t('nextMeeting.now');
  }
  return minuteCount < minutesInHour
    ? t('nextMeeting.minutes', { count: minuteCount })
    : t('nextMeeting.hours', { count: Math.round(minuteCount / minutesInHour) });
}

function NextMeetingPanel({ meeting, currentTime }) {
  const { title, description, onPress } = useMeetingLink(meeting);
  const { briefAction, locationAction } = useMeetingActions(meeting);

  return (
    <GradientPanel>
      <Touchable onPress={onPress} style={styles.summary}>
        <Typography variant="label" color="onGradientSecondary">
          <Countdown startTime={Date.parse(meeting.dueAt)} currentTime={currentTime} />
        </Typography>
        <Typography variant="title" color="onGradient" numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="label" color="onGradientSecondary" numberOfLines={2}>
          {description}
        </Typography>
      </Touchable>
      <Row align="stretch" style={styles.buttons}>
        {briefAction && (
          <PanelButton {...briefAction} color="gradientEnd" background="onGradient" />
        )}
        {locationAction && (
          <PanelButton {...locationAction} color="onGradient" background="gradientBorder" />
        )}
      </Row>
    </GradientPanel>
  );
}

export function MeetingRow({ meeting }) {
  return <ListItem icon={CalendarClock} {...useMeetingLink(meeting)} />;
}

/** A day's meetings. `nextMeeting`, which only today has, stands out above the others. */
export function DayMeetings({ meetings, nextMeeting, currentTime }) {
  const { t } = useTranslation('today');
  const otherMeetings = meetings.filter((meeting) => meeting !== nextMeeting);

  return (
    <>
      {nextMeeting && <NextMeetingPanel meeting={nextMeeting} currentTime={currentTime} />}
      {otherMeetings.length > 0 && (
        <ListGroup title={t(nextMeeting ? 'otherMeetings' : 'meetings')}>
          {otherMeetings.map((meeting) => (
            <MeetingRow key={meeting.id} meeting={meeting} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.lg, paddingBottom: spacing.md },
  buttons: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
});
