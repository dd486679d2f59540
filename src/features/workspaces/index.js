import Building from 'lucide-react-native/icons/building';
import { LastWorkspaceRecorder } from './components/LastWorkspaceRecorder';
import { CreateWorkspaceScreen } from './screens/CreateWorkspaceScreen';
import { DeleteWorkspaceScreen } from './screens/DeleteWorkspaceScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';
import { WorkspaceDetailsScreen } from './screens/WorkspaceDetailsScreen';
import strings from './strings.json';

export const workspacesFeature = {
  name: 'workspaces',
  strings,
  screens: [
    { name: 'Welcome', component: WelcomeScreen, stages: ['onboarding'] },
    {
      name: 'CreateWorkspace',
      component: CreateWorkspaceScreen,
      stages: ['onboarding', 'workspace'],
      isForm: true,
    },
    {
      name: 'WorkspaceDetails',
      component: WorkspaceDetailsScreen,
      permission: 'settings.manage',
      isForm: true,
    },
    {
      name: 'DeleteWorkspace',
      component: DeleteWorkspaceScreen,
      permission: 'settings.manage',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: 'WorkspaceDetails',
      labelKey: 'workspaces:details.title',
      descriptionKey: 'workspaces:details.description',
      icon: Building,
      permission: 'settings.manage',
    },
  ],
  workspaceComponents: [{ key: 'lastWorkspaceRecorder', component: LastWorkspaceRecorder }],
};
