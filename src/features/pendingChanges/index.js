import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import * as ROUTES from '../../core/routes';
import { RejectionWatcher } from './components/RejectionWatcher';
import { SyncBanner } from './components/SyncBanner';
import { PendingChangesScreen } from './screens/PendingChangesScreen';
import strings from './strings.json';

export const pendingChangesFeature = {
  name: 'pendingChanges',
  strings,
  screens: [{ name: ROUTES.PENDING_CHANGES, component: PendingChangesScreen }],
  menuItems: [
    {
      section: 'personal',
      screen: ROUTES.PENDING_CHANGES,
      labelKey: 'pendingChanges:title',
      icon: CloudUpload,
    },
  ],
  workspaceComponents: [
    { key: 'syncBanner', component: SyncBanner },
    { key: 'rejectionWatcher', component: RejectionWatcher },
  ],
};
