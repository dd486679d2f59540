import Images from 'lucide-react-native/icons/images';
import * as ROUTES from '../../core/routes';
import { ImagesScreen } from './screens/ImagesScreen';
import strings from './strings.json';

export const imagesFeature = {
  name: 'images',
  strings,
  screens: [{ name: ROUTES.IMAGES, component: ImagesScreen, permission: 'marketing.edit' }],
  menuItems: [
    {
      section: 'marketing',
      screen: ROUTES.IMAGES,
      labelKey: 'images:title',
      icon: Images,
      permission: 'marketing.edit',
    },
  ],
};
