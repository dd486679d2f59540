import ChartColumn from 'lucide-react-native/icons/chart-column';
import * as ROUTES from '../../core/routes';
import { ForecastScreen } from './screens/ForecastScreen';
import strings from './strings.json';

export const forecastFeature = {
  name: 'forecast',
  strings,
  screens: [{ name: ROUTES.FORECAST, component: ForecastScreen, permission: 'opportunities.read' }],
  menuItems: [
    {
      section: 'sales',
      screen: ROUTES.FORECAST,
      labelKey: 'forecast:title',
      icon: ChartColumn,
      permission: 'opportunities.read',
    },
  ],
};
