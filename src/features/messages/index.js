import * as ROUTES from '../../core/routes';
import { ActivityAttachments, EmailActions, EmailDetails } from './components/TimelineSections';
import { ComposeEmailScreen } from './screens/ComposeEmailScreen';
import { MailSettingsScreen } from './screens/MailSettingsScreen';
import { SignatureFormScreen } from './screens/SignatureFormScreen';
import strings from './strings.json';

export const messagesFeature = {
  name: 'messages',
  strings,
  screens: [
    {
      name: ROUTES.COMPOSE_EMAIL,
      component: ComposeEmailScreen,
      permission: 'contacts.edit',
      isForm: true,
    },
    { name: ROUTES.MAIL_SETTINGS, component: MailSettingsScreen, permission: 'contacts.edit' },
    {
      name: ROUTES.SIGNATURE_FORM,
      component: SignatureFormScreen,
      permission: 'contacts.edit',
      isForm: true,
    },
  ],
  timelineSections: [
    { key: 'attachments', slot: 'body', component: ActivityAttachments },
    { key: 'emailDetails', slot: 'body', component: EmailDetails },
    { key: 'emailActions', slot: 'footer', component: EmailActions },
  ],
};
