import { usePermission, useProfile } from '../../api/sessionHooks';
import { useRecordEdits } from '../../sync/syncHooks';
import { useRecordList } from '../../sync/useRecordList';
import { useServerQuery } from '../../sync/useServerQuery';
import { fetchSalesDashboard } from './api';
import { UNASSIGNED_QUEUE_FILTERS } from './leadFilters';

// The server scores a lead, so a new one has no score until it has synced.
const NEW_LEAD_LOCAL_VALUES = { status: 'new', score: null, scoreBreakdown: [] };

/** Returns 0 for a member who cannot assign leads. */
export function useUnassignedLeadCount() {
  const canAssign = usePermission('leads.assign');
  const { total = 0 } = useRecordList('leads', { ...UNASSIGNED_QUEUE_FILTERS, sort: 'unsorted' });
  return canAssign ? total : 0;
}

/** Lists the opportunities that came from the lead and that the member may read. */
export function useLeadOpportunities(leadId) {
  return useRecordList('opportunities', { leadId }).records;
}

export function useLeadEdits() {
  const { member } = useProfile();
  const canReadAll = usePermission('leads.readAll');
  const { createRecord, updateRecord } = useRecordEdits();

  return {
    createLead(values) {
      const ownerId = canReadAll ? values.ownerId : member.id;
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
