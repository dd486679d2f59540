import Magnet from 'lucide-react-native/icons/magnet';
import { CaptureSourceDetailScreen } from './screens/CaptureSourceDetailScreen';
import { CaptureSourcesScreen } from './screens/CaptureSourcesScreen';
import strings from './strings.json';

const permission = 'settings.manage';

export const captureFeature = {
  name: 'capture',
  strings,
  screens: [
    { name: 'CaptureSources', component: CaptureSourcesScreen, permission },
    { name: 'CaptureSourceDetail', component: CaptureSourceDetailScreen, permission },
  ],
  menuItems: [
    {
      section: 'workspace',
      screen: 'CaptureSources',
      labelKey: 'capture:title',
      icon: Magnet,
      permission,
    },
  ],
  recordTypes: [
    {
      entity: 'capture-sources',
      parentType: 'capture_source',
      labelKey: 'capture:source',
      fieldsKey: 'capture:fields',
      icon: Magnet,
      getTitle: (source) => source.name,
      detailScreen: 'CaptureSourceDetail',
    },
  ],
};
