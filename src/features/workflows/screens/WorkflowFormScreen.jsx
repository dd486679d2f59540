import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  FormScreen,
  RecordFallbackScreen,
  TextField,
  ToggleField,
  useFeedback,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { useRecordDeletion } from '../../../sync/useRecordDeletion';
import { WorkflowDefinition } from '../components/WorkflowDefinition';
import { useRunSummary, useWorkflowReferences } from '../hooks';
import { listPresets } from '../presets';
import { getWorkflowFormValues, workflowResolver } from '../workflowForm';

function WorkflowEditor({ workflow, preset }) {
  const { t } = useTranslation('workflows');
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const confirmAndDelete = useRecordDeletion('workflows');
  const references = useWorkflowReferences();
  const runSummary = useRunSummary(workflow?.id);
  const form = useForm({
    resolver: workflowResolver,
    context: { references, workflow },
    defaultValues: getWorkflowFormValues(workflow ?? preset),
  });

  async function saveWorkflow(values) {
    await (workflow
      ? updateRecord('workflows', workflow, values)
      : createRecord('workflows', values));
    showSuccess(t('saved'));
    navigation.goBack();
  }

  function deleteWorkflow() {
    return confirmAndDelete(workflow, {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      successMessage: t('deleted'),
      form,
      onDeleted: () => navigation.popTo(ROUTES.WORKFLOWS),
    });
  }

  const openHistory = () => navigation.navigate(ROUTES.WORKFLOW_RUNS, { id: workflow.id });

  return (
    <FormScreen
      title={t(workflow ? 'editTitle' : 'add')}
      actions={[
        workflow && { icon: History, label: t('runs.title'), onPress: openHistory },
        workflow && { icon: Trash, label: t('delete'), onPress: deleteWorkflow },
      ]}
      form={form}
      submitLabel={t('save')}
      onSubmit={saveWorkflow}
    >
      {workflow && <ConflictNotice parentId={workflow.id} />}
      <TextField form={form} name="name" label={t('fields.name')} />
      <WorkflowDefinition form={form} references={references} />
      <ToggleField
        form={form}
        name="enabled"
        label={t('fields.enabled')}
        hint={workflow ? runSummary.text : t('enabledHint')}
      />
    </FormScreen>
  );
}

export function WorkflowFormScreen({ route }) {
  const { id, presetKey } = route.params ?? {};
  const query = useEditedRecord('workflows', id);
  const preset = listPresets().find(({ key }) => key === presetKey);

  if (id && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <WorkflowEditor workflow={query.record} preset={preset} />;
}
