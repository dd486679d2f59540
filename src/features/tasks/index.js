import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import * as ROUTES from '../../core/routes';
import { TaskFormScreen } from './screens/TaskFormScreen';
import { TasksScreen } from './screens/TasksScreen';
import strings from './strings.json';

export const tasksFeature = {
  name: 'tasks',
  strings,
  screens: [
    {
      name: ROUTES.TASKS,
      component: TasksScreen,
      tab: { labelKey: 'tasks:title', icon: SquareCheckBig },
    },
    { name: ROUTES.TASK_FORM, component: TaskFormScreen, isForm: true },
  ],
  menuItems: [
    { section: 'sales', screen: ROUTES.TASKS, labelKey: 'tasks:title', icon: SquareCheckBig },
  ],
};
