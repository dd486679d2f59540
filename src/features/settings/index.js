import Settings from 'lucide-react-native/icons/settings';
import * as ROUTES from '../../core/routes';
import { SettingsScreen } from './screens/SettingsScreen';
import strings from './strings.json';

export const settingsFeature = {
  name: 'settings',
  strings,
  screens: [{ name: ROUTES.SETTINGS, component: SettingsScreen, permission: 'settings.manage' }],
  menuItems: [
    {
      section: 'workspace',
      screen: ROUTES.SETTINGS,
      labelKey: 'settings:title',
      icon: Settings,
      permission: 'settings.manage',
    },
  ],
};
