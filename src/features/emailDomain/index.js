import AtSign from 'lucide-react-native/icons/at-sign';
import * as ROUTES from '../../core/routes';
import { EmailDomainFormScreen } from './screens/EmailDomainFormScreen';
import { EmailDomainScreen } from './screens/EmailDomainScreen';
import strings from './strings.json';

const permission = 'settings.manage';

export const emailDomainFeature = {
  name: 'emailDomain',
  strings,
  screens: [
    { name: ROUTES.EMAIL_DOMAIN, component: EmailDomainScreen, permission },
    { name: ROUTES.EMAIL_DOMAIN_FORM, component: EmailDomainFormScreen, permission, isForm: true },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.EMAIL_DOMAIN,
      labelKey: 'emailDomain:title',
      descriptionKey: 'emailDomain:description',
      icon: AtSign,
      permission,
    },
  ],
  recordTypes: [
    {
      entity: 'sending-domains',
      parentType: 'sending_domain',
      labelKey: 'emailDomain:title',
      fieldsKey: 'emailDomain:fields',
      icon: AtSign,
      getTitle: (sendingDomain) => sendingDomain.domain,
      detailScreen: ROUTES.EMAIL_DOMAIN,
    },
  ],
};
