import { useCallback, useMemo } from 'react';
import { useProfile } from '../../api/sessionHooks';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { compareByOrder, compareOldestFirst } from '../../utils/comparators';
import { useStages } from '../stages/hooks';
import { summarizeRuns } from './runSummary';

/** Lists workflows in the order in which the server starts them. */
export function useWorkflowList() {
  return useRecordList('workflows', { compareRecords: compareOldestFirst });
}

/** The workspace's records that a workflow can refer to, for buildCatalog. */
export function useWorkflowReferences() {
  return {
    stages: useStages(),
    members: useCachedRecords('members'),
    templates: useCachedRecords('templates'),
    customFields: [...useCachedRecords('custom-fields')].sort(compareByOrder),
    currency: useProfile().workspace.currency,
  };
}

/** An undefined `status` lists every run. */
export function useRunList(workflowId, status) {
  const matchesRecord = useCallback(
    (run) => run.workflowId === workflowId && (!status || run.status === status),
    [workflowId, status],
  );
  return useRecordList('workflow-runs', { matchesRecord, serverFilters: { workflowId, status } });
}

export function useRunSummary(workflowId) {
  const runs = useCachedRecords('workflow-runs');
  return useMemo(
    () => summarizeRuns(runs.filter((run) => run.workflowId === workflowId)),
    [runs, workflowId],
  );
}
