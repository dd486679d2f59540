import { t } from 'i18next';
import FileUp from 'lucide-react-native/icons/file-up';
import * as ROUTES from '../../core/routes';
import { ImportDetailScreen } from './screens/ImportDetailScreen';
import { ImportMappingScreen } from './screens/ImportMappingScreen';
import { ImportScreen } from './screens/ImportScreen';
import strings from './strings.json';

const permission = 'leads.import';

export const dataTransferFeature = {
  name: 'dataTransfer',
  strings,
  screens: [
    { name: ROUTES.IMPORT, component: ImportScreen, permission },
    { name: ROUTES.IMPORT_MAPPING, component: ImportMappingScreen, permission },
    { name: ROUTES.IMPORT_DETAIL, component: ImportDetailScreen, permission },
  ],
  menuItems: [
    {
      section: 'workspace',
      screen: ROUTES.IMPORT,
      labelKey: 'dataTransfer:title',
      icon: FileUp,
      permission,
    },
  ],
  timelineEvents: [
    {
      type: 'record_imported',
      icon: FileUp,
      tone: 'neutral',
      getTitle: ({ fileName }) => t('dataTransfer:event', { fileName }),
    },
  ],
};
