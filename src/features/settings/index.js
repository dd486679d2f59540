import Settings from 'lucide-react-native/icons/settings';
import { SettingsScreen } from './screens/SettingsScreen';
import strings from './strings.json';

export const settingsFeature = {
  name: 'settings',
  strings,
  screens: [{ name: 'Settings', component: SettingsScreen, permission: 'settings.manage' }],
  menuItems: [
    {
      section: 'workspace',
      screen: 'Settings',
      labelKey: 'settings:title',
      icon: Settings,
      permission: 'settings.manage',
    },
  ],
};
