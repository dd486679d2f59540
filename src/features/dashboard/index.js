import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { DashboardScreen } from './screens/DashboardScreen';
import strings from './strings.json';

export const dashboardFeature = {
  name: 'dashboard',
  strings,
  screens: [
    {
      name: 'Dashboard',
      component: DashboardScreen,
      tab: { labelKey: 'dashboard:title', icon: LayoutGrid },
    },
  ],
};
