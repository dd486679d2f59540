import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import * as ROUTES from '../../core/routes';
import { RecordTasks } from './components/RecordTasks';
import { useOpenTaskCount } from './hooks';
import { TaskFormScreen } from './screens/TaskFormScreen';
import { TasksScreen } from './screens/TasksScreen';
import strings from './strings.json';
import { useOverdueTaskItems } from './useOverdueTaskItems';

export const tasksFeature = {
  name: 'tasks',
  strings,
  screens: [
    { name: ROUTES.TASKS, component: TasksScreen },
    { name: ROUTES.TASK_FORM, component: TaskFormScreen, isForm: true },
  ],
  detailTabs: [
    { key: 'tasks', labelKey: 'tasks:title', component: RecordTasks, useCount: useOpenTaskCount },
  ],
  briefingSources: [
    { key: 'overdueTasks', parentTypes: ['company'], order: 20, useItems: useOverdueTaskItems },
  ],
  // A ticket's screens have no tabs and no quick actions.
  detailSections: [{ key: 'tasks', parentTypes: ['ticket'], component: RecordTasks }],
  detailActions: [
    {
      parentTypes: ['ticket'],
      icon: SquareCheckBig,
      labelKey: 'tasks:add',
      screen: ROUTES.TASK_FORM,
      buildParams: ({ id }, parentType) => ({ parentType, parentId: id }),
    },
  ],
};
