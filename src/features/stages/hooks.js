import { useRecordEdits } from '../../sync/syncHooks';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { compareAscendingBy } from '../../utils/comparators';
import { moveElement } from '../../utils/ordering';

const compareByOrder = compareAscendingBy('order');

export function useStageList() {
  return useRecordList('stages', { compareRecords: compareByOrder });
}

/** @returns {import('../../api/schema').components['schemas']['Stage'][]} In pipeline order. */
export function useStages() {
  return [...useCachedRecords('stages')].sort(compareByOrder);
}

export function useStageEdits() {
  const stages = useStages();
  const opportunities = useCachedRecords('opportunities');
  const { createRecord, updateRecord, deleteRecord } = useRecordEdits();

  return {
    createStage: (values) =>
      createRecord('stages', { ...values, order: (stages.at(-1)?.order ?? -1) + 1 }),
    updateStage: (stage, values) => updateRecord('stages', stage, values),

    /** Renumbers every stage, because offline edits on two phones can leave equal orders. */
    moveStage: (fromIndex, toIndex) =>
      Promise.all(
        moveElement(stages, fromIndex, toIndex).map((stage, order) =>
          updateRecord('stages', stage, { order }),
        ),
      ),

    deleteStage(stage, destinationStageId) {
      const sideEffects = opportunities
        .filter((opportunity) => opportunity.stageId === stage.id)
        .map(({ id }) => ({
          entity: 'opportunities',
          op: 'update',
          payload: { id, stageId: destinationStageId },
        }));
      return deleteRecord('stages', stage, { values: { destinationStageId }, sideEffects });
    },
  };
}
