import { useMemo } from 'react';
import { useProfile } from '../../api/sessionHooks';
import { useRolesByPermission, useSortedMembers } from '../../core/members/hooks';
import {
  useCachedList,
  useCachedMatches,
  useCachedRecords,
  useRecordList,
} from '../../sync/useRecordList';
import { usePipelines, useStages } from '../stages/hooks';
import { summarizeRuns } from './runSummary';

/** Lists workflows in the order in which the server starts them. */
export function useWorkflowList() {
  return useRecordList('workflows', { sort: 'oldest' });
}

/** The workspace's records that a workflow can refer to, for buildCatalog. */
export function useWorkflowReferences() {
  return {
    stages: useStages(),
    pipelines: usePipelines(),
    members: useSortedMembers(),
    rolesByPermission: useRolesByPermission(),
    templates: useCachedRecords('templates'),
    sequences: useCachedRecords('sequences'),
    captureSources: useCachedRecords('capture-sources'),
    customFields: useCachedList('custom-fields'),
    currency: useProfile().workspace.currency,
  };
}

/** An undefined `status` lists every run. */
export function useRunList(workflowId, status) {
  return useRecordList('workflow-runs', { workflowId, status });
}

export function useRunSummary(workflowId) {
  const runs = useCachedMatches('workflow-runs', { workflowId });
  return useMemo(() => summarizeRuns(runs), [runs]);
}
