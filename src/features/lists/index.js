import Bookmark from 'lucide-react-native/icons/bookmark';
import * as ROUTES from '../../core/routes';
import { BulkJobsScreen } from './screens/BulkJobsScreen';
import strings from './strings.json';

export const listsFeature = {
  name: 'lists',
  strings,
  screens: [{ name: ROUTES.BULK_JOBS, component: BulkJobsScreen }],
  recordTypes: [
    {
      entity: 'saved-views',
      labelKey: 'lists:views.view',
      fieldsKey: 'lists:views.fields',
      icon: Bookmark,
      getTitle: (view) => view.name,
    },
  ],
};
