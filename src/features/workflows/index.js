import { t } from 'i18next';
import Workflow from 'lucide-react-native/icons/workflow';
import { WorkflowFormScreen } from './screens/WorkflowFormScreen';
import { WorkflowRunsScreen } from './screens/WorkflowRunsScreen';
import { WorkflowsScreen } from './screens/WorkflowsScreen';
import strings from './strings.json';

const permission = 'settings.manage';

export const workflowsFeature = {
  name: 'workflows',
  strings,
  screens: [
    { name: 'Workflows', component: WorkflowsScreen, permission },
    { name: 'WorkflowForm', component: WorkflowFormScreen, permission, isForm: true },
    { name: 'WorkflowRuns', component: WorkflowRunsScreen, permission },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: 'Workflows',
      labelKey: 'workflows:title',
      descriptionKey: 'workflows:description',
      icon: Workflow,
      permission,
    },
  ],
  recordTypes: [
    {
      entity: 'workflows',
      parentType: 'workflow',
      labelKey: 'workflows:workflow',
      fieldsKey: 'workflows:fields',
      icon: Workflow,
      getTitle: (workflow) => workflow.name,
      formScreen: 'WorkflowForm',
    },
  ],
  timelineEvents: [
    {
      type: 'workflow_ran',
      icon: Workflow,
      tone: 'primary',
      getTitle: () => t('workflows:timelineTitle'),
    },
  ],
};
