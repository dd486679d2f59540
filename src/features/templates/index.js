import FileText from 'lucide-react-native/icons/file-text';
import { TemplateFormScreen } from './screens/TemplateFormScreen';
import { TemplatePreviewScreen } from './screens/TemplatePreviewScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';
import strings from './strings.json';
import { getTemplateName } from './templatePresentation';

const permission = 'settings.manage';

export const templatesFeature = {
  name: 'templates',
  strings,
  screens: [
    { name: 'Templates', component: TemplatesScreen, permission },
    { name: 'TemplateForm', component: TemplateFormScreen, permission, isForm: true },
    { name: 'TemplatePreview', component: TemplatePreviewScreen, permission },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: 'Templates',
      labelKey: 'templates:title',
      descriptionKey: 'templates:description',
      icon: FileText,
      permission,
    },
  ],
  recordTypes: [
    {
      entity: 'templates',
      parentType: 'template',
      labelKey: 'templates:template',
      fieldsKey: 'templates:fields',
      icon: FileText,
      getTitle: getTemplateName,
      formScreen: 'TemplateForm',
    },
  ],
};
