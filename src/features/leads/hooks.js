import { useCallback, useMemo } from 'react';
import { usePermission, useProfile } from '../../api/sessionHooks';
import { useRecordEdits, useWorkspaceSync } from '../../sync/syncHooks';
import { useRecordList } from '../../sync/useRecordList';
import { useServerQuery } from '../../sync/useServerQuery';
import { listTagsByUsage } from '../../utils/tags';
import { fetchSalesDashboard } from './api';
import {
  buildFilterMatcher,
  LEAD_COMPARATORS,
  toServerFilters,
  UNASSIGNED_QUEUE_FILTERS,
} from './leadFilters';

// The server scores a lead, so a new one has no score until it has synced.
const NEW_LEAD_LOCAL_VALUES = { status: 'new', score: null, scoreBreakdown: [] };

const UNASSIGNED_COUNT_OPTIONS = {
  matchesRecord: buildFilterMatcher(UNASSIGNED_QUEUE_FILTERS),
  // A count needs no order, and sorting thousands of leads would delay each edit.
  compareRecords: () => 0,
  serverFilters: toServerFilters(UNASSIGNED_QUEUE_FILTERS),
};

/** @param {import('./leadFilters').LeadFilters} filters Needs a stable identity. */
export function useLeadList(filters) {
  return useRecordList('leads', {
    matchesFilters: useMemo(() => buildFilterMatcher(filters), [filters]),
    compareRecords: LEAD_COMPARATORS[filters.sort],
    serverFilters: toServerFilters(filters),
  });
}

/** Returns 0 for a member who cannot assign leads. */
export function useUnassignedLeadCount() {
  const canAssign = usePermission('leads.assign');
  const { total = 0 } = useRecordList('leads', UNASSIGNED_COUNT_OPTIONS);
  return canAssign ? total : 0;
}

/** Returns `listTags()`. It reads the cache on demand, so editing a lead keeps its identity. */
export function useLeadTagLookup() {
  const { getRecordView } = useWorkspaceSync();
  return useCallback(() => listTagsByUsage(getRecordView('leads').records), [getRecordView]);
}

/** Lists the deals that came from the lead and that the member may read. */
export function useLeadOpportunities(leadId) {
  const matchesRecord = useCallback((opportunity) => opportunity.leadId === leadId, [leadId]);
  return useRecordList('opportunities', { matchesRecord, serverFilters: { leadId } }).records;
}

export function useLeadEdits() {
  const { member } = useProfile();
  const { createRecord, updateRecord } = useRecordEdits();

  return {
    createLead(values) {
      const ownerId = member.role === 'rep' ? member.id : values.ownerId;
      return createRecord('leads', { ...values, ownerId }, { localValues: NEW_LEAD_LOCAL_VALUES });
    },
    updateLead: (lead, values) => updateRecord('leads', lead, values),
  };
}

export function useSalesDashboard() {
  return useServerQuery({
    queryKey: ['dashboard', 'sales'],
    fetchData: fetchSalesDashboard,
    entities: ['leads', 'opportunities', 'stages'],
  });
}
