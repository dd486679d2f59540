import Building from 'lucide-react-native/icons/building';
import * as ROUTES from '../../core/routes';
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
    { name: ROUTES.WELCOME, component: WelcomeScreen, sessionStates: ['onboarding'] },
    {
      name: ROUTES.CREATE_WORKSPACE,
      component: CreateWorkspaceScreen,
      sessionStates: ['onboarding', 'workspace'],
      isForm: true,
    },
    {
      name: ROUTES.WORKSPACE_DETAILS,
      component: WorkspaceDetailsScreen,
      permission: 'settings.manage',
      isForm: true,
    },
    {
      name: ROUTES.DELETE_WORKSPACE,
      component: DeleteWorkspaceScreen,
      permission: 'settings.manage',
      isForm: true,
    },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.WORKSPACE_DETAILS,
      labelKey: 'workspaces:details.title',
      descriptionKey: 'workspaces:details.description',
      icon: Building,
      permission: 'settings.manage',
    },
  ],
  workspaceComponents: [{ key: 'lastWorkspaceRecorder', component: LastWorkspaceRecorder }],
};
