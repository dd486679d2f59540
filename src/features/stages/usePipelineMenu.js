import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { buildRequiredTextRule } from '../../api/validation';
import { useAction, useDialogs, useFeedback, useMenuAction } from '../../design-system';
import { useRecordEdits } from '../../sync/syncHooks';
import { getNextOrder } from '../../utils/ordering';
import { StageDeletion } from './components/StageDeletion';
import { usePipelines, useStageEdits, useStages } from './hooks';
import { isStageRetained } from './stagePresentation';

/** Returns the header action that adds a pipeline, and renames or deletes `pipeline`. */
export function usePipelineMenu(pipeline, selectPipeline) {
  const { t } = useTranslation('stages');
  const pipelines = usePipelines();
  const stages = useStages();
  const { promptText, showSheet } = useDialogs();
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const { deletePipeline } = useStageEdits();
  const otherStages = stages
    .filter(isStageRetained)
    .filter(({ pipelineId }) => pipelineId !== pipeline?.id);
  const isDeletable = otherStages.length > 0 && !pipeline?.isDeleting;

  function promptName(title, editedPipeline) {
    const isNameUnused = (name) =>
      pipelines.every(
        (other) => other === editedPipeline || other.name.toLowerCase() !== name.toLowerCase(),
      );
    return promptText({
      title,
      label: t('fields.name'),
      initialText: editedPipeline?.name,
      rule: buildRequiredTextRule('Name')
        .trim()
        .test('unused', t('errors.DUPLICATE_PIPELINE'), isNameUnused),
      confirmLabel: t('actions.save'),
    });
  }

  const [addPipeline] = useAction(async () => {
    const name = await promptName(t('pipelines.add'));
    if (name) {
      selectPipeline(await createRecord('pipelines', { name, order: getNextOrder(pipelines) }));
    }
  });

  const [renamePipeline] = useAction(async () => {
    const name = await promptName(t('pipelines.rename'), pipeline);
    if (name) {
      await updateRecord('pipelines', pipeline, { name });
    }
  });

  const [confirmDeletion] = useAction(async () => {
    const ownStages = stages.filter(({ pipelineId }) => pipelineId === pipeline.id);
    const destinationStageId = await showSheet(StageDeletion, {
      title: t('deletion.title', { name: pipeline.name }),
      subtitle: t('pipelines.deletionSubtitle'),
      confirmLabel: t('pipelines.delete'),
      deletedIds: [pipeline, ...ownStages].map(({ id }) => id),
      otherStages,
    });
    if (destinationStageId) {
      await deletePipeline(pipeline, destinationStageId);
      showSuccess(t('pipelines.deleted'));
    }
  });

  return useMenuAction(t('pipelines.title'), [
    {
      icon: Plus,
      label: t('pipelines.add'),
      description: t('pipelines.addHint'),
      onPress: addPipeline,
    },
    pipelines.length > 1 && { icon: Pencil, label: t('pipelines.rename'), onPress: renamePipeline },
    isDeletable && {
      icon: Trash,
      tone: 'danger',
      label: t('pipelines.delete'),
      onPress: confirmDeletion,
    },
  ]);
}
