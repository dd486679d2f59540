import { toComparableText } from '../../core/records/normalization.js';
import { filterStagesByPipelineName, listStages } from '../../sales/opportunities/stages.js';
import { addWarning } from '../importRows/entryIssues.js';

/**
 * Applies each row's pipeline column: a stage's name selects that pipeline's stage, and
 * `draft.pipelineStages` supplies the stage of a new deal that has none.
 */
export async function linkPipelines(context, drafts) {
  const stages = await listStages(context);
  if (stages.every(({ pipelineId }) => pipelineId === stages[0].pipelineId)) {
    return;
  }

  for (const draft of drafts.filter(({ entry }) => entry.values.pipeline)) {
    const pipelineStages = filterStagesByPipelineName(stages, draft.entry.values.pipeline);
    if (pipelineStages.length === 0) {
      addWarning(draft.entry, 'UNKNOWN_PIPELINE', 'pipeline');
      continue;
    }

    draft.pipelineStages = pipelineStages;
    const mappedStage = stages.find(({ id }) => id === draft.values.stageId);
    if (mappedStage) {
      const stage = pipelineStages.find(
        ({ name }) => toComparableText(name) === toComparableText(mappedStage.name),
      );
      draft.values.stageId = (stage ?? pipelineStages[0]).id;
      if (!stage) {
        addWarning(draft.entry, 'UNKNOWN_STAGE', 'stage');
      }
    }
  }
}
