import FileText from 'lucide-react-native/icons/file-text';
import * as ROUTES from '../../core/routes';
import { SavedRepliesScreen } from './screens/SavedRepliesScreen';
import { TemplateFormScreen } from './screens/TemplateFormScreen';
import { TemplatePreviewScreen } from './screens/TemplatePreviewScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';
import strings from './strings.json';
import { getTemplateName } from './templatePresentation';

const permission = 'savedReplies.edit';

export const templatesFeature = {
  name: 'templates',
  strings,
  screens: [
    { name: ROUTES.TEMPLATES, component: TemplatesScreen, permission: 'settings.manage' },
    { name: ROUTES.SAVED_REPLIES, component: SavedRepliesScreen, permission },
    { name: ROUTES.TEMPLATE_FORM, component: TemplateFormScreen, permission, isForm: true },
    { name: ROUTES.TEMPLATE_PREVIEW, component: TemplatePreviewScreen },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.TEMPLATES,
      labelKey: 'templates:title',
      descriptionKey: 'templates:description',
      icon: FileText,
      permission: 'settings.manage',
    },
    {
      section: 'support',
      screen: ROUTES.SAVED_REPLIES,
      labelKey: 'templates:ownReplies.title',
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
      formScreen: ROUTES.TEMPLATE_FORM,
    },
  ],
};
