import Trash from 'lucide-react-native/icons/trash';
import * as ROUTES from '../../core/routes';
import { TrashScreen } from './screens/TrashScreen';
import strings from './strings.json';

export const trashFeature = {
  name: 'trash',
  strings,
  screens: [{ name: ROUTES.TRASH, component: TrashScreen, permission: 'records.restore' }],
  menuItems: [
    {
      section: 'workspace',
      screen: ROUTES.TRASH,
      labelKey: 'trash:title',
      icon: Trash,
      permission: 'records.restore',
    },
  ],
};
