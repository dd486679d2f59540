import { t } from 'i18next';
import FileUp from 'lucide-react-native/icons/file-up';
import { ImportDetailScreen } from './screens/ImportDetailScreen';
import { ImportMappingScreen } from './screens/ImportMappingScreen';
import { ImportScreen } from './screens/ImportScreen';
import strings from './strings.json';

const permission = 'leads.import';

export const dataTransferFeature = {
  name: 'dataTransfer',
  strings,
  screens: [
    { name: 'Import', component: ImportScreen, permission },
    { name: 'ImportMapping', component: ImportMappingScreen, permission },
    { name: 'ImportDetail', component: ImportDetailScreen, permission },
  ],
  menuItems: [
    {
      section: 'workspace',
      screen: 'Import',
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
