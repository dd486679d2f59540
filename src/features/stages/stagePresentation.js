import { t } from 'i18next';
import { compareByOrder } from '../../utils/comparators';
import { formatRate } from '../../utils/numbers';

export function formatProbability(probability) {
  return formatRate(probability / 100);
}

/** False for a deleted stage whose deals the server is still moving. */
export function isStageRetained(stage) {
  return !stage.replacementStageId;
}

/** @param {object[]} stages The result of sortAndLabelStages. */
export function describeStageMove({ replacementStageId }, stages) {
  const replacement = stages.find(({ id }) => id === replacementStageId);
  return t('stages:deletion.moving', {
    name: replacement?.label ?? t('stages:deletion.otherStage'),
  });
}

/** Sorts by pipeline first. With several pipelines, a `label` also names the stage's. */
export function sortAndLabelStages(stages, pipelines) {
  const sortedPipelines = [...pipelines].sort(compareByOrder);
  const findPipelineIndex = ({ pipelineId }) =>
    sortedPipelines.findIndex(({ id }) => id === pipelineId);

  return [...stages]
    .sort(
      (first, second) =>
        findPipelineIndex(first) - findPipelineIndex(second) || compareByOrder(first, second),
    )
    .map((stage) => {
      const pipeline = pipelines.length > 1 && sortedPipelines[findPipelineIndex(stage)];
      return { ...stage, label: pipeline ? `${stage.name} · ${pipeline.name}` : stage.name };
    });
}

export function listPipelineOptions(pipelines) {
  return pipelines.map(({ id, name }) => ({ value: id, label: name }));
}

/** @param {object[]} stages The result of sortAndLabelStages. */
export function listStageOptions(stages) {
  return stages.map((stage) => ({
    value: stage.id,
    label: stage.label,
    detail: isStageRetained(stage)
      ? formatProbability(stage.probability)
      : t('stages:deletion.inProgressShort'),
  }));
}
