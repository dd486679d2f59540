import ChartPie from 'lucide-react-native/icons/chart-pie';
import * as ROUTES from '../../core/routes';
import { ReportScreen } from './screens/ReportScreen';
import { ReportsScreen } from './screens/ReportsScreen';
import strings from './strings.json';

export const reportsFeature = {
  name: 'reports',
  strings,
  screens: [
    { name: ROUTES.REPORTS, component: ReportsScreen },
    { name: ROUTES.REPORT, component: ReportScreen },
  ],
  menuItems: [
    { section: 'workspace', screen: ROUTES.REPORTS, labelKey: 'reports:title', icon: ChartPie },
  ],
};
