import Menu from 'lucide-react-native/icons/menu';
import * as ROUTES from '../../core/routes';
import { MoreScreen } from './screens/MoreScreen';
import strings from './strings.json';

export const moreFeature = {
  name: 'more',
  strings,
  screens: [
    { name: ROUTES.MORE, component: MoreScreen, tab: { labelKey: 'more:title', icon: Menu } },
  ],
};
