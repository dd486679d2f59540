import ChartColumn from 'lucide-react-native/icons/chart-column';
import { ForecastScreen } from './screens/ForecastScreen';
import strings from './strings.json';

export const forecastFeature = {
  name: 'forecast',
  strings,
  screens: [{ name: 'Forecast', component: ForecastScreen, permission: 'opportunities.read' }],
  menuItems: [
    {
      section: 'sales',
      screen: 'Forecast',
      labelKey: 'forecast:title',
      icon: ChartColumn,
      permission: 'opportunities.read',
    },
  ],
};
