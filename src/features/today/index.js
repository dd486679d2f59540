import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import * as ROUTES from '../../core/routes';
import { UpNext } from './components/UpNext';
import { TodayScreen } from './screens/TodayScreen';
import { WorkQueueScreen } from './screens/WorkQueueScreen';
import strings from './strings.json';

export const todayFeature = {
  name: 'today',
  strings,
  screens: [
    {
      name: ROUTES.TODAY,
      component: TodayScreen,
      tab: { labelKey: 'today:title', icon: CalendarCheck },
    },
    { name: ROUTES.WORK_QUEUE, component: WorkQueueScreen, isForm: true },
  ],
  upNextSections: [{ key: 'today', component: UpNext }],
  menuItems: [
    { section: 'sales', screen: ROUTES.TODAY, labelKey: 'today:title', icon: CalendarCheck },
  ],
};
