import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { CustomFieldFormScreen } from './screens/CustomFieldFormScreen';
import { CustomFieldsScreen } from './screens/CustomFieldsScreen';
import strings from './strings.json';

const permission = 'settings.manage';

export const customFieldsFeature = {
  name: 'customFields',
  strings,
  screens: [
    { name: 'CustomFields', component: CustomFieldsScreen, permission },
    { name: 'CustomFieldForm', component: CustomFieldFormScreen, permission, isForm: true },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: 'CustomFields',
      labelKey: 'customFields:title',
      descriptionKey: 'customFields:description',
      icon: TextCursorInput,
      permission,
    },
  ],
  recordTypes: [
    {
      entity: 'custom-fields',
      parentType: 'custom_field',
      labelKey: 'customFields:customField',
      fieldsKey: 'customFields:fields',
      icon: TextCursorInput,
      getTitle: (customField) => customField.name,
      formScreen: 'CustomFieldForm',
    },
  ],
};
