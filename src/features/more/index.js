import Menu from 'lucide-react-native/icons/menu';
import { MoreScreen } from './screens/MoreScreen';
import strings from './strings.json';

export const moreFeature = {
  name: 'more',
  strings,
  screens: [{ name: 'More', component: MoreScreen, tab: { labelKey: 'more:title', icon: Menu } }],
};
