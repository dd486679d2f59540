import Magnet from 'lucide-react-native/icons/magnet';
import * as ROUTES from '../../core/routes';
import { CaptureSourceDetailScreen } from './screens/CaptureSourceDetailScreen';
import { CaptureSourcesScreen } from './screens/CaptureSourcesScreen';
import strings from './strings.json';

const permission = 'settings.manage';

export const captureFeature = {
  name: 'capture',
  strings,
  screens: [
    { name: ROUTES.CAPTURE_SOURCES, component: CaptureSourcesScreen, permission },
    { name: ROUTES.CAPTURE_SOURCE_DETAIL, component: CaptureSourceDetailScreen, permission },
  ],
  menuItems: [
    {
      section: 'workspace',
      screen: ROUTES.CAPTURE_SOURCES,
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
      detailScreen: ROUTES.CAPTURE_SOURCE_DETAIL,
    },
  ],
};
