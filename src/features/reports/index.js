import ChartPie from 'lucide-react-native/icons/chart-pie';
import { ReportScreen } from './screens/ReportScreen';
import { ReportsScreen } from './screens/ReportsScreen';
import strings from './strings.json';

export const reportsFeature = {
  name: 'reports',
  strings,
  screens: [
    { name: 'Reports', component: ReportsScreen },
    { name: 'Report', component: ReportScreen },
  ],
  menuItems: [
    { section: 'workspace', screen: 'Reports', labelKey: 'reports:title', icon: ChartPie },
  ],
};
