import Bell from 'lucide-react-native/icons/bell';
import * as ROUTES from '../../core/routes';
import { DeviceAlerts } from './components/DeviceAlerts';
import { NotificationPressHandler } from './components/NotificationPressHandler';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';
import strings from './strings.json';

export const notificationsFeature = {
  name: 'notifications',
  strings,
  screens: [
    { name: ROUTES.NOTIFICATIONS, component: NotificationsScreen },
    { name: ROUTES.NOTIFICATION_SETTINGS, component: NotificationSettingsScreen },
  ],
  menuItems: [
    {
      section: 'personal',
      screen: ROUTES.NOTIFICATIONS,
      labelKey: 'notifications:title',
      icon: Bell,
    },
  ],
  workspaceComponents: [
    { key: 'deviceAlerts', component: DeviceAlerts },
    { key: 'notificationPressHandler', component: NotificationPressHandler },
  ],
};
