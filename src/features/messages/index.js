import * as ROUTES from '../../core/routes';
import { ActivityAttachments, EmailActions } from './components/TimelineSections';
import { ComposeEmailScreen } from './screens/ComposeEmailScreen';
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
  ],
  timelineSections: [
    { key: 'attachments', slot: 'body', component: ActivityAttachments },
    { key: 'emailActions', slot: 'footer', component: EmailActions },
  ],
};
