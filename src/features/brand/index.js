import Palette from 'lucide-react-native/icons/palette';
import * as ROUTES from '../../core/routes';
import { BrandScreen } from './screens/BrandScreen';
import strings from './strings.json';

export const brandFeature = {
  name: 'brand',
  strings,
  screens: [{ name: ROUTES.BRAND, component: BrandScreen, permission: 'settings.manage' }],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.BRAND,
      labelKey: 'brand:title',
      descriptionKey: 'brand:description',
      icon: Palette,
      permission: 'settings.manage',
    },
  ],
};
