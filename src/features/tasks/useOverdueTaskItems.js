import { useNavigation } from '@react-navigation/native';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import * as ROUTES from '../../core/routes';
import { canEditActivity } from '../../core/timeline/activityPermissions';
import { formatDuration } from '../../utils/dates';
import { useCurrentTime } from '../../utils/useCurrentTime';
import { useTaskList } from './hooks';

/** Returns ListItem props for the overdue tasks of a company and of its records. */
export function useOverdueTaskItems(company) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const profile = useProfile();
  const currentTime = useCurrentTime();
  const { records: tasks } = useTaskList({ companyId: company.id });

  return tasks
    .filter(({ dueAt }) => Date.parse(dueAt) < currentTime)
    .map((task) => ({
      key: task.id,
      icon: SquareCheckBig,
      tone: 'warning',
      title: task.body,
      description: t('briefing', {
        duration: formatDuration(currentTime - Date.parse(task.dueAt)),
      }),
      onPress: canEditActivity(profile, task)
        ? () => navigation.navigate(ROUTES.TASK_FORM, { id: task.id })
        : undefined,
    }));
}
