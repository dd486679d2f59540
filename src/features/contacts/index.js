import SquareUser from 'lucide-react-native/icons/square-user';
import { CREATION_EVENT_TYPES } from './contactTimeline';
import { ContactDetailScreen } from './screens/ContactDetailScreen';
import { ContactFormScreen } from './screens/ContactFormScreen';
import { ContactsScreen } from './screens/ContactsScreen';
import strings from './strings.json';

export const contactsFeature = {
  name: 'contacts',
  strings,
  screens: [
    {
      name: 'Contacts',
      component: ContactsScreen,
      permission: 'contacts.read',
      tab: { labelKey: 'contacts:title', icon: SquareUser },
    },
    { name: 'ContactDetail', component: ContactDetailScreen, permission: 'contacts.read' },
    {
      name: 'ContactForm',
      component: ContactFormScreen,
      permission: 'contacts.edit',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'sales',
      screen: 'Contacts',
      labelKey: 'contacts:title',
      icon: SquareUser,
      permission: 'contacts.read',
    },
  ],
  recordTypes: [
    {
      entity: 'contacts',
      parentType: 'contact',
      labelKey: 'contacts:contact',
      fieldsKey: 'contacts:fields',
      icon: SquareUser,
      getTitle: (contact) => contact.name,
      detailScreen: 'ContactDetail',
      formScreen: 'ContactForm',
    },
  ],
  timelineEvents: CREATION_EVENT_TYPES,
};
