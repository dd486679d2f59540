import { t } from 'i18next';
import Workflow from 'lucide-react-native/icons/workflow';
import * as ROUTES from '../../core/routes';
import { WorkflowFormScreen } from './screens/WorkflowFormScreen';
import { WorkflowRunsScreen } from './screens/WorkflowRunsScreen';
import { WorkflowsScreen } from './screens/WorkflowsScreen';
import strings from './strings.json';

const permission = 'settings.manage';

export const workflowsFeature = {
  name: 'workflows',
  strings,
  screens: [
    { name: ROUTES.WORKFLOWS, component: WorkflowsScreen, permission },
    { name: ROUTES.WORKFLOW_FORM, component: WorkflowFormScreen, permission, isForm: true },
    { name: ROUTES.WORKFLOW_RUNS, component: WorkflowRunsScreen, permission },
  ],
  menuItems: [
    {
      section: 'settings',
      screen: ROUTES.WORKFLOWS,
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
      detailScreen: ROUTES.WORKFLOW_RUNS,
      isDisabledOnLoss: true,
      formScreen: ROUTES.WORKFLOW_FORM,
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
