import { ComposeEmailScreen } from './screens/ComposeEmailScreen';
import strings from './strings.json';

export const messagesFeature = {
  name: 'messages',
  strings,
  screens: [
    {
      name: 'ComposeEmail',
      component: ComposeEmailScreen,
      permission: 'contacts.edit',
      isForm: true,
    },
  ],
};
