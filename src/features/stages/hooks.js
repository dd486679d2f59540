import { useMemo, useState } from 'react';
import { useRecordEdits } from '../../sync/syncHooks';
import { useCachedList, useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { getNextOrder } from '../../utils/ordering';
import { sortAndLabelStages } from './stagePresentation';

export function usePipelines() {
  return useCachedList('pipelines');
}

/** Lists the stages of one pipeline after another, each with a `label` for pickers. */
export function useStages() {
  const stages = useCachedRecords('stages');
  const pipelines = useCachedRecords('pipelines');
  return useMemo(() => sortAndLabelStages(stages, pipelines), [stages, pipelines]);
}

/** The pipeline that a screen shows, at first the workspace's first, with its `stageList`. */
export function useSelectedPipeline() {
  const [selectedId, selectPipeline] = useState();
  const pipelines = usePipelines();
  const list = useRecordList('stages');
  const pipeline = pipelines.find(({ id }) => id === selectedId) ?? pipelines[0];
  const filterId = pipelines.length > 1 ? pipeline.id : undefined;
  const stages = list.records;
  const records = useMemo(
    () => stages.filter(({ pipelineId }) => !filterId || pipelineId === filterId),
    [stages, filterId],
  );

  return {
    pipeline,
    /** The `pipelineId` filter, which one pipeline does not need. */
    filterId,
    selectPipeline,
    stageList: { ...list, records },
  };
}

export function useStageEdits() {
  const stages = useStages();
  const opportunities = useCachedRecords('opportunities');
  const { createRecord, updateRecord, deleteRecord } = useRecordEdits();

  function listMoveEffects(stage, stageId) {
    return opportunities
      .filter((opportunity) => opportunity.stageId === stage.id)
      .map(({ id }) => ({ entity: 'opportunities', op: 'update', payload: { id, stageId } }));
  }

  return {
    createStage: (values) => createRecord('stages', { ...values, order: getNextOrder(stages) }),
    updateStage: (stage, values) => updateRecord('stages', stage, values),

    deleteStage(stage, destinationStageId) {
      const sideEffects = listMoveEffects(stage, destinationStageId);
      return deleteRecord('stages', stage, { values: { destinationStageId }, sideEffects });
    },

    deletePipeline(pipeline, destinationStageId) {
      const sideEffects = stages
        .filter(({ pipelineId }) => pipelineId === pipeline.id)
        .flatMap((stage) => [
          ...listMoveEffects(stage, destinationStageId),
          { entity: 'stages', op: 'delete', payload: { id: stage.id } },
        ]);
      return deleteRecord('pipelines', pipeline, { values: { destinationStageId }, sideEffects });
    },
  };
}
