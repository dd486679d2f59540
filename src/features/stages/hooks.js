import { useRecordEdits } from '../../sync/syncHooks';
import { useCachedList, useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { getNextOrder } from '../../utils/ordering';

export function useStageList() {
  return useRecordList('stages');
}

/** @returns {import('../../api/schema').components['schemas']['Stage'][]} In pipeline order. */
export function useStages() {
  return useCachedList('stages');
}

export function useStageEdits() {
  const stages = useStages();
  const opportunities = useCachedRecords('opportunities');
  const { createRecord, updateRecord, deleteRecord } = useRecordEdits();

  return {
    createStage: (values) => createRecord('stages', { ...values, order: getNextOrder(stages) }),
    updateStage: (stage, values) => updateRecord('stages', stage, values),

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
