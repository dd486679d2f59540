import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import * as ROUTES from '../../core/routes';
import { MeetingSummary } from './components/MeetingSummary';
import { CalendarFeedScreen } from './screens/CalendarFeedScreen';
import { MeetingDetailScreen } from './screens/MeetingDetailScreen';
import { MeetingFormScreen } from './screens/MeetingFormScreen';
import strings from './strings.json';

export const meetingsFeature = {
  name: 'meetings',
  strings,
  screens: [
    { name: ROUTES.MEETING_DETAIL, component: MeetingDetailScreen },
    {
      name: ROUTES.MEETING_FORM,
      component: MeetingFormScreen,
      permission: 'contacts.edit',
      isForm: true,
    },
    { name: ROUTES.CALENDAR_FEED, component: CalendarFeedScreen, permission: 'contacts.edit' },
  ],
  menuItems: [
    {
      section: 'personal',
      screen: ROUTES.CALENDAR_FEED,
      labelKey: 'meetings:feed.title',
      icon: CalendarSync,
      permission: 'contacts.edit',
    },
  ],
  timelineSections: [{ key: 'meeting', slot: 'body', component: MeetingSummary }],
};
