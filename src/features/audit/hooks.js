import { addDays } from 'date-fns/addDays';
import { toDate } from '../../utils/dates';
import { useServerList } from '../../sync/useServerList';
import { OPS_BY_ACTION_GROUP } from './auditPresentation';

/** @param {{ memberId?: string, recordId?: string, actionGroup?: string, lastDate?: string }} filters */
export function useAuditEvents({ memberId, recordId, actionGroup, lastDate }) {
  const query = {
    memberId,
    recordId,
    op: OPS_BY_ACTION_GROUP[actionGroup]?.join(),
    before: lastDate && addDays(toDate(lastDate), 1).toISOString(),
  };

  return useServerList({
    queryKey: ['audit-events', query],
    fetchPage: (api, cursor) => api.getPage('/audit-events', { ...query, cursor }),
  });
}
