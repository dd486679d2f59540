import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import * as ROUTES from '../../core/routes';
import { CustomFieldFormScreen } from './screens/CustomFieldFormScreen';
import { CustomFieldsScreen } from './screens/CustomFieldsScreen';
import strings from './strings.json';

const permission = 'settings.manage';

export const customFieldsFeature = {
  name: 'customFields',
  strings,
  screens: [
    { name: ROUTES.CUSTOM_FIELDS, component: CustomFieldsScreen, permission },
    { name: ROUTES.CUSTOM_FIELD_FORM, component: CustomFieldFormScreen, permission, isForm: true },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.CUSTOM_FIELDS,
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
      formScreen: ROUTES.CUSTOM_FIELD_FORM,
    },
  ],
};
