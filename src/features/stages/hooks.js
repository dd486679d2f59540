import { useMemo } from 'react';
import { useRecordEdits } from '../../sync/syncHooks';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { compareByOrder } from '../../utils/comparators';
import { getNextOrder } from '../../utils/ordering';

export function useStageList() {
  return useRecordList('stages', { compareRecords: compareByOrder });
}

/** @returns {import('../../api/schema').components['schemas']['Stage'][]} In pipeline order. */
export function useStages() {
  const stages = useCachedRecords('stages');
  return useMemo(() => [...stages].sort(compareByOrder), [stages]);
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
