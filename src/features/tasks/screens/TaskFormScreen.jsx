import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import { useRolesByPermission, useSortedMembers } from '../../../core/members/hooks';
import { canEditParent } from '../../../core/timeline/activityPermissions';
import {
  useActivityDeletion,
  useActivityEdits,
  useActivityParent,
} from '../../../core/timeline/hooks';
import {
  FormScreen,
  RecordFallbackScreen,
  SelectField,
  TextField,
  ToggleField,
  useFeedback,
} from '../../../design-system';
import { useEditedRecord } from '../../../sync/useRecord';
import { DueTimeField } from '../../activities/components/DueTimeField';
import { TaskParentField, TaskParentLink } from '../components/TaskParentField';
import {
  getNewTaskValues,
  getTaskFormValues,
  listAssigneeOptions,
  taskResolver,
} from '../taskForm';
import { useNextStep } from '../useNextStep';

function AssigneeField({ form, parent }) {
  const { t } = useTranslation('tasks');
  const members = useSortedMembers();
  const rolesByPermission = useRolesByPermission();
  const { record, recordType } = useActivityParent(parent);
  // When the record is not on the phone, the current assignee is known to read it.
  const ownerId = record ? record.ownerId : form.formState.defaultValues.assigneeId;

  return (
    <SelectField
      form={form}
      name="assigneeId"
      label={t('editor.assignee')}
      hint={t('editor.assigneeHint')}
      placeholder={t('unassigned')}
      options={listAssigneeOptions(members, rolesByPermission, {
        entity: recordType?.entity,
        ownerId,
      })}
    />
  );
}

function TaskEditor({ task, initialParent }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const profile = useProfile();
  const { showSuccess } = useFeedback();
  const { createActivity, updateActivity } = useActivityEdits();
  const { offerNextStep } = useNextStep();
  const form = useForm({
    resolver: taskResolver,
    defaultValues: task
      ? getTaskFormValues(task)
      : getNewTaskValues(initialParent, profile.member.id),
  });
  const deleteTask = useActivityDeletion(form);
  const selectedParent = form.watch('parent');
  const canDelete = task && canEditParent(profile, task.parentType);

  async function saveTask({ parent, ...values }) {
    await (task
      ? updateActivity(task, values)
      : createActivity({ kind: 'task', ...parent, ...values }));
    showSuccess(t('editor.saved'));
    navigation.goBack();
    if (values.done && !task.done) {
      offerNextStep(task);
    }
  }

  return (
    <FormScreen
      title={t(task ? 'editor.editTitle' : 'editor.createTitle')}
      actions={[
        canDelete && {
          icon: Trash,
          label: t('activities:editor.task.delete'),
          onPress: () => deleteTask(task),
        },
      ]}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveTask}
    >
      {task && <TaskParentLink task={task} />}
      <TextField
        form={form}
        name="body"
        kind="multiline"
        label={t('editor.body')}
        placeholder={t('editor.bodyPlaceholder')}
        autoFocus={!task}
        style={styles.body}
      />
      {!task && <TaskParentField form={form} />}
      <DueTimeField form={form} name="dueAt" label={t('editor.dueAt')} />
      {selectedParent && <AssigneeField form={form} parent={selectedParent} />}
      {task && <ToggleField form={form} name="done" label={t('sections.done')} />}
    </FormScreen>
  );
}

/** Route parameters: `id`, or the optional `parentType`, `parentId` and `date` of a new task. */
export function TaskFormScreen({ route }) {
  const { id, ...initialParent } = route.params ?? {};
  const query = useEditedRecord('activities', id);

  if (id && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <TaskEditor key={id} task={query.record} initialParent={initialParent} />;
}

const styles = StyleSheet.create({
  body: { minHeight: 72 },
});
