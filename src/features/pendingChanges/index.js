import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { SyncBanner } from './components/SyncBanner';
import { PendingChangesScreen } from './screens/PendingChangesScreen';
import strings from './strings.json';

export const pendingChangesFeature = {
  name: 'pendingChanges',
  strings,
  screens: [{ name: 'PendingChanges', component: PendingChangesScreen }],
  menuItems: [
    {
      section: 'workspace',
      screen: 'PendingChanges',
      labelKey: 'pendingChanges:title',
      icon: CloudUpload,
    },
  ],
  workspaceComponents: [{ key: 'syncBanner', component: SyncBanner }],
};
