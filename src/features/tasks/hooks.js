import { useTranslation } from 'react-i18next';
import { useActivityEdits } from '../../core/timeline/hooks';
import { buildTimelineQuery } from '../../core/timeline/timelineQuery';
import { useFeedback } from '../../design-system';
import { useRecordList } from '../../sync/useRecordList';
import { buildDuePresets } from '../../core/timeline/duePresets';
import { useNextStep } from './useNextStep';

/** Lists open tasks by due time, or with `done` the completed ones, latest first. */
export function useTaskList({ done = false, ...filters }) {
  const sort = done ? 'newest' : 'dueAtThenUndated';
  return useRecordList('activities', { kind: 'task', ...filters, done, sort });
}

/** The count for a record's Tasks tab; undefined when it has no open task. */
export function useOpenTaskCount({ id }, parentType) {
  return useTaskList(buildTimelineQuery(parentType, id)).records.length;
}

/** One-tap edits, each confirmed by a toast that offers Undo. */
export function useTaskActions(task) {
  const { t } = useTranslation('tasks');
  const { showSuccess, showError } = useFeedback();
  const { updateActivity } = useActivityEdits();
  const { offerNextStep } = useNextStep();

  async function updateWithUndo(field, value, message) {
    await updateActivity(task, { [field]: value });
    if (field === 'done' && value) {
      await offerNextStep(task);
    }

    const undoUpdate = () =>
      updateActivity({ ...task, [field]: value }, { [field]: task[field] }).catch(showError);
    showSuccess(message, { label: t('actions.undo'), onPress: undoUpdate });
  }

  return {
    toggleDone: () =>
      updateWithUndo(
        'done',
        !task.done,
        t(task.done ? 'reopened' : 'completed', { context: task.kind }),
      ).catch(showError),
    postponeTask: () =>
      updateWithUndo('dueAt', buildDuePresets().tomorrow, t('postponed')).catch(showError),
  };
}
