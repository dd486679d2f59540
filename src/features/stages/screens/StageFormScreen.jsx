import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  FormScreen,
  RecordFallbackScreen,
  TextField,
  useAction,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { useEditedRecord } from '../../../sync/useRecord';
import { StageDeletion } from '../components/StageDeletion';
import { useStageEdits, useStages } from '../hooks';
import { stageResolver } from '../stageForm';
import { isStageRetained } from '../stagePresentation';

function StageEditor({ stage, pipelineId }) {
  const { t } = useTranslation('stages');
  const navigation = useNavigation();
  const { showSheet } = useDialogs();
  const { showSuccess, showWarning } = useFeedback();
  const { createStage, updateStage, deleteStage } = useStageEdits();
  const otherStages = useStages().filter(
    (other) => other.id !== stage?.id && (!pipelineId || other.pipelineId === pipelineId),
  );
  const form = useForm({
    resolver: stageResolver,
    context: { otherStages },
    defaultValues: { name: stage?.name ?? '', probability: String(stage?.probability ?? '') },
  });

  async function saveStage(values) {
    await (stage ? updateStage(stage, values) : createStage({ ...values, pipelineId }));
    showSuccess(t('editor.saved'));
    navigation.goBack();
  }

  const [confirmDeletion] = useAction(async () => {
    const destinationStages = otherStages.filter(isStageRetained);
    if (destinationStages.length === 0) {
      showWarning(t('errors.LAST_STAGE'));
      return;
    }

    const destinationStageId = await showSheet(StageDeletion, {
      title: t('deletion.title', { name: stage.name }),
      subtitle: t('deletion.subtitle'),
      confirmLabel: t('deletion.action'),
      deletedIds: [stage.id],
      otherStages: destinationStages,
    });
    if (destinationStageId) {
      form.reset();
      await deleteStage(stage, destinationStageId);
      showSuccess(t('deletion.done'));
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      title={t(stage ? 'editor.editTitle' : 'editor.createTitle')}
      actions={[stage && { icon: Trash, label: t('deletion.action'), onPress: confirmDeletion }]}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveStage}
    >
      {stage && <ConflictNotice parentId={stage.id} />}
      <TextField
        form={form}
        name="name"
        label={t('fields.name')}
        nextField="probability"
        autoFocus={!stage}
      />
      <TextField
        form={form}
        name="probability"
        kind="digits"
        label={t('fields.probability')}
        hint={t('editor.probabilityHint')}
        suffix="%"
      />
    </FormScreen>
  );
}

export function StageFormScreen({ route }) {
  const stageId = route.params?.id;
  const query = useEditedRecord('stages', stageId);

  if (stageId && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return (
    <StageEditor
      stage={query.record}
      pipelineId={query.record?.pipelineId ?? route.params?.pipelineId}
    />
  );
}
