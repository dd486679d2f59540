import Magnet from 'lucide-react-native/icons/magnet';
import * as ROUTES from '../../core/routes';
import { CaptureSourceDetailScreen } from './screens/CaptureSourceDetailScreen';
import { CaptureSourcesScreen } from './screens/CaptureSourcesScreen';
import { ConsentFormScreen } from './screens/ConsentFormScreen';
import strings from './strings.json';
import { CONSENT_EVENT_TYPES } from './timelineEvents';

const permission = 'settings.manage';

export const captureFeature = {
  name: 'capture',
  strings,
  screens: [
    { name: ROUTES.CAPTURE_SOURCES, component: CaptureSourcesScreen, permission },
    { name: ROUTES.CAPTURE_SOURCE_DETAIL, component: CaptureSourceDetailScreen, permission },
    { name: ROUTES.CONSENT_FORM, component: ConsentFormScreen, permission, isForm: true },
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
  timelineEvents: CONSENT_EVENT_TYPES,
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
