import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import * as ROUTES from '../../core/routes';
import { DashboardScreen } from './screens/DashboardScreen';
import strings from './strings.json';

export const dashboardFeature = {
  name: 'dashboard',
  strings,
  screens: [
    {
      name: ROUTES.DASHBOARD,
      component: DashboardScreen,
      tab: { labelKey: 'dashboard:title', icon: LayoutGrid },
    },
  ],
};
