import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { canEditActivity } from '../../../core/timeline/activityPermissions';
import { getActivitySummary } from '../../../core/timeline/activityPresentation';
import { useActivityPerson } from '../../../core/timeline/useActivityPerson';
import {
  Avatar,
  Button,
  Column,
  layoutStyles,
  ListGroup,
  ListItem,
  Notice,
  Pill,
  RecordFallbackScreen,
  Row,
  Screen,
  ScrollContent,
  SyncMarker,
  Typography,
} from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useIsOffline } from '../../../sync/syncHooks';
import { useRecord } from '../../../sync/useRecord';
import { useRecordDeletion } from '../../../sync/useRecordDeletion';
import { formatLongDate } from '../../../utils/dates';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { TaskParentLink } from '../../tasks/components/TaskParentField';
import { useInvitation, useMeetingActions, useOpenMeetingNotes } from '../hooks';
import { describeResponse, formatMeetingHours, formatReminder } from '../meetingPresentation';

function InviteButton({ meeting, variant }) {
  const { t } = useTranslation('meetings');
  const isOffline = useIsOffline();
  const [inviteGuests, isInviting] = useInvitation(meeting);

  return (
    <>
      <OfflineNotice />
      <Button
        variant={variant}
        icon={Send}
        label={t('guests.invite')}
        disabled={isOffline}
        isLoading={isInviting}
        onPress={inviteGuests}
      />
    </>
  );
}

function NotesButton({ meeting }) {
  const { t } = useTranslation('meetings');
  const { name } = useActivityPerson(meeting);
  const openNotes = useOpenMeetingNotes();

  return (
    <Button icon={StickyNote} label={t('notes.add')} onPress={() => openNotes(meeting, name)} />
  );
}

function renderFooter(meeting, currentTime) {
  const hasStarted = Date.parse(meeting.dueAt) <= currentTime;
  const canInvite =
    !meeting.invitation && meeting.guests.length > 0 && Date.parse(meeting.endsAt) > currentTime;

  return (
    (hasStarted || canInvite) && (
      <>
        {canInvite && <InviteButton meeting={meeting} variant={hasStarted ? 'tonal' : undefined} />}
        {hasStarted && <NotesButton meeting={meeting} />}
      </>
    )
  );
}

function useHeaderActions(meeting, hasEnded) {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation();
  const confirmAndDelete = useRecordDeletion('activities');

  const deleteMeeting = () =>
    confirmAndDelete(meeting, {
      title: t('cancel.title'),
      message: t(meeting.invitation && !hasEnded ? 'cancel.invitedMessage' : 'cancel.message'),
      successMessage: t('cancel.done'),
      onDeleted: () => navigation.goBack(),
    });

  return [
    {
      icon: Pencil,
      label: t('editor.editTitle'),
      onPress: () => navigation.navigate(ROUTES.MEETING_FORM, { id: meeting.id }),
    },
    { icon: Trash, label: t('cancel.action'), onPress: deleteMeeting },
  ];
}

function GuestList({ meeting }) {
  const { t } = useTranslation('meetings');

  return (
    <ListGroup title={t('guests.title')}>
      {meeting.guests.map((guest) => (
        <ListItem
          key={guest.email}
          leading={<Avatar name={guest.name || guest.email} size={36} />}
          title={guest.name || guest.email}
          details={guest.name ? [guest.email] : []}
          trailing={<Pill {...describeResponse(meeting, guest)} />}
        />
      ))}
    </ListGroup>
  );
}

function MeetingDetail({ meeting, onRefresh }) {
  const { t } = useTranslation('meetings');
  const currentTime = useCurrentTime();
  const canEdit = canEditActivity(useProfile(), meeting);
  const hasEnded = Date.parse(meeting.endsAt) <= currentTime;
  const headerActions = useHeaderActions(meeting, hasEnded);
  const { briefAction, locationAction } = useMeetingActions(meeting);

  return (
    <Screen
      title={t('meeting')}
      actions={canEdit ? headerActions : []}
      footer={canEdit && renderFooter(meeting, currentTime)}
    >
      <ScrollContent onRefresh={onRefresh}>
        <Column gap="xs">
          <Typography role="heading" variant="title">
            {getActivitySummary(meeting)}
          </Typography>
          <SyncMarker record={meeting} />
        </Column>
        {canEdit && hasEnded && !meeting.done && (
          <Notice tone="primary" title={t('notes.title')} message={t('notes.message')} />
        )}
        <ListGroup>
          <ListItem
            icon={CalendarClock}
            title={formatLongDate(meeting.dueAt)}
            description={formatMeetingHours(meeting)}
          />
          {Boolean(meeting.location) && (
            <ListItem icon={MapPin} tone="info" title={meeting.location} />
          )}
          {!hasEnded && (
            <ListItem icon={Bell} tone="neutral" title={formatReminder(meeting.reminderMinutes)} />
          )}
        </ListGroup>
        <Row align="stretch">
          {[briefAction, locationAction].filter(Boolean).map((action) => (
            <Button key={action.label} variant="tonal" {...action} style={layoutStyles.fill} />
          ))}
        </Row>
        <TaskParentLink task={meeting} />
        {meeting.guests.length > 0 && <GuestList meeting={meeting} />}
      </ScrollContent>
    </Screen>
  );
}

/** Route parameter: `id`. */
export function MeetingDetailScreen({ route }) {
  const query = useRecord('activities', route.params.id);

  return query.record ? (
    <MeetingDetail meeting={query.record} onRefresh={query.refresh} />
  ) : (
    <RecordFallbackScreen query={query} />
  );
}
