import SquareUser from 'lucide-react-native/icons/square-user';
import { MERGEABLE_PERSON_FIELDS } from '../../core/people/personFields';
import * as ROUTES from '../../core/routes';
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
      name: ROUTES.CONTACTS,
      component: ContactsScreen,
      permission: 'contacts.read',
      tab: { labelKey: 'contacts:title', icon: SquareUser },
    },
    { name: ROUTES.CONTACT_DETAIL, component: ContactDetailScreen, permission: 'contacts.read' },
    {
      name: ROUTES.CONTACT_FORM,
      component: ContactFormScreen,
      permission: 'contacts.tag',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'customers',
      screen: ROUTES.CONTACTS,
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
      detailScreen: ROUTES.CONTACT_DETAIL,
      formScreen: ROUTES.CONTACT_FORM,
      listScreen: ROUTES.CONTACTS,
      search: {
        permission: 'contacts.read',
        order: 20,
        sort: 'name',
        isPerson: true,
        listDetails: (contact) => [contact.company || contact.email, contact.phone],
      },
      merge: {
        command: 'contact-merges',
        hasOtherAddresses: true,
        fields: ['name', ...MERGEABLE_PERSON_FIELDS],
      },
    },
  ],
  timelineEvents: CREATION_EVENT_TYPES,
};
