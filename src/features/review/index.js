import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import * as ROUTES from '../../core/routes';
import { ReviewEntriesScreen } from './screens/ReviewEntriesScreen';
import { ReviewScreen } from './screens/ReviewScreen';
import strings from './strings.json';

const permission = 'opportunities.read';

export const reviewFeature = {
  name: 'review',
  strings,
  screens: [
    { name: ROUTES.REVIEW, component: ReviewScreen, permission },
    { name: ROUTES.REVIEW_ENTRIES, component: ReviewEntriesScreen, permission },
  ],
  menuItems: [
    {
      section: 'sales',
      screen: ROUTES.REVIEW,
      labelKey: 'review:title',
      icon: ChartGantt,
      permission,
    },
  ],
};
