import ShieldCheck from 'lucide-react-native/icons/shield-check';
import * as ROUTES from '../../core/routes';
import { ErasedNotice } from './components/ErasedNotice';
import { PreferenceCleanup } from './components/PreferenceCleanup';
import { PersonalDataScreen } from './screens/PersonalDataScreen';
import { PrivacyRequestsScreen } from './screens/PrivacyRequestsScreen';
import strings from './strings.json';

const permission = 'privacy.manage';

export const privacyFeature = {
  name: 'privacy',
  strings,
  screens: [
    { name: ROUTES.PRIVACY_REQUESTS, component: PrivacyRequestsScreen, permission },
    { name: ROUTES.PERSONAL_DATA, component: PersonalDataScreen, permission },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.PRIVACY_REQUESTS,
      labelKey: 'privacy:title',
      descriptionKey: 'privacy:description',
      icon: ShieldCheck,
      permission,
    },
  ],
  detailSections: [
    { key: 'erased', component: ErasedNotice, isAvailable: (record) => Boolean(record.erasedAt) },
  ],
  detailActions: [
    {
      parentTypes: ['lead', 'contact'],
      isAvailable: (person) => !person.erasedAt,
      icon: ShieldCheck,
      labelKey: 'privacy:detailAction',
      screen: ROUTES.PERSONAL_DATA,
      buildParams: ({ id, email }) => (email ? { email } : { recordId: id }),
    },
  ],
  workspaceComponents: [{ key: 'preferenceCleanup', component: PreferenceCleanup }],
};
