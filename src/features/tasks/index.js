import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { TaskFormScreen } from './screens/TaskFormScreen';
import { TasksScreen } from './screens/TasksScreen';
import strings from './strings.json';

export const tasksFeature = {
  name: 'tasks',
  strings,
  screens: [
    {
      name: 'Tasks',
      component: TasksScreen,
      tab: { labelKey: 'tasks:title', icon: SquareCheckBig },
    },
    { name: 'TaskForm', component: TaskFormScreen, isForm: true },
  ],
  menuItems: [{ section: 'sales', screen: 'Tasks', labelKey: 'tasks:title', icon: SquareCheckBig }],
};
