import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Navigation from 'lucide-react-native/icons/navigation';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { useOpenMap } from '../../core/people/useOpenMap';
import * as ROUTES from '../../core/routes';
import { useActivityPerson } from '../../core/timeline/useActivityPerson';
import { useAction, useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { sendInvitation } from './api';

const VIDEO_LINK_PATTERN = /https:\/\/\S+/;
const INVITATION_FIELDS = ['body', 'dueAt', 'endsAt', 'location'];

/** The company's screen, or else the person's. */
function findBriefRoute({ companyId, contactId, parent, parentId }) {
  if (companyId) {
    return [ROUTES.COMPANY_DETAIL, { id: companyId }];
  }
  if (contactId) {
    return [ROUTES.CONTACT_DETAIL, { id: contactId }];
  }
  return parent.detailScreen && [parent.detailScreen, { id: parentId }];
}

/** Returns Button props for Brief, and for Directions or Join. Either can be absent. */
export function useMeetingActions(meeting) {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation();
  const { links } = usePlatform();
  const briefRoute = findBriefRoute(useActivityPerson(meeting));
  const videoLink = meeting.location?.match(VIDEO_LINK_PATTERN)?.[0];
  const openMap = useOpenMap(meeting.location);
  const [openVideoLink] = useAction(() => links.openUrl(videoLink));
  const locationAction = videoLink
    ? { icon: Video, label: t('join'), onPress: openVideoLink }
    : { icon: Navigation, label: t('directions.label'), onPress: openMap };

  return {
    briefAction: briefRoute && {
      icon: BookOpen,
      label: t('brief'),
      onPress: () => navigation.push(...briefRoute),
    },
    locationAction: meeting.location ? locationAction : undefined,
  };
}

/** Returns `openNotes(meeting, personName)`. Saving the note marks the meeting as done. */
export function useOpenMeetingNotes() {
  const navigation = useNavigation();
  return ({ id, parentType, parentId }, name) =>
    navigation.navigate(ROUTES.ACTIVITY_FORM, { parentType, parentId, name, meetingId: id });
}

function serializeInvitation(meeting) {
  const values = INVITATION_FIELDS.map((field) => meeting[field] ?? '');
  return JSON.stringify([...values, ...meeting.guests.map(({ email }) => email)]);
}

/** Returns `[inviteGuests, isInviting]`. */
export function useInvitation(meeting) {
  const { t } = useTranslation('meetings');
  const { api, cache, getRecordView, requestSync } = useWorkspaceSync();
  const { showSuccess, showError } = useFeedback();

  return useAction(async () => {
    // The meeting, or an edit of it, can still be in the outbox, and then has no version yet.
    await requestSync();
    const syncedMeeting = getRecordView('activities').getRecord(meeting.id) ?? meeting;
    const isChanged = serializeInvitation(syncedMeeting) !== serializeInvitation(meeting);
    if (isChanged || syncedMeeting.syncStatus) {
      showError({ code: isChanged ? 'VERSION_OUTDATED' : 'MEETING_NOT_SYNCED' });
      return;
    }

    cache.storeFetchedRecords('activities', [await sendInvitation(api, syncedMeeting)]);
    showSuccess(t('guests.invited'));
    requestSync();
  });
}
