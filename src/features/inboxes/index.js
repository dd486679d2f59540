import Forward from 'lucide-react-native/icons/forward';
import MailSearch from 'lucide-react-native/icons/mail-search';
import * as ROUTES from '../../core/routes';
import { ForwardingScreen } from './screens/ForwardingScreen';
import { HeldMailsScreen } from './screens/HeldMailsScreen';
import strings from './strings.json';

export const inboxesFeature = {
  name: 'inboxes',
  strings,
  screens: [
    { name: ROUTES.FORWARDING, component: ForwardingScreen, permission: 'settings.manage' },
    { name: ROUTES.HELD_MAILS, component: HeldMailsScreen, permission: 'leads.assign' },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.FORWARDING,
      labelKey: 'inboxes:forwarding.title',
      descriptionKey: 'inboxes:forwarding.description',
      icon: Forward,
      permission: 'settings.manage',
    },
    {
      section: 'customers',
      screen: ROUTES.HELD_MAILS,
      labelKey: 'inboxes:held.title',
      icon: MailSearch,
      permission: 'leads.assign',
    },
  ],
  recordTypes: [
    {
      entity: 'forwarding-routes',
      labelKey: 'inboxes:forwarding.route',
      icon: Forward,
      getTitle: (route) => route.address,
    },
    {
      entity: 'held-mails',
      labelKey: 'inboxes:held.title',
      icon: MailSearch,
      getTitle: (heldMail) => heldMail.subject,
    },
  ],
};
