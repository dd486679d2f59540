import * as ROUTES from '../../core/routes';
import { RecordFiles } from './components/RecordFiles';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';
import strings from './strings.json';

export const filesFeature = {
  name: 'files',
  strings,
  screens: [{ name: ROUTES.PHOTO_VIEWER, component: PhotoViewerScreen, isForm: true }],
  detailTabs: [
    {
      key: 'files',
      parentTypes: ['lead', 'contact', 'company', 'opportunity'],
      labelKey: 'files:title',
      component: RecordFiles,
    },
  ],
};
