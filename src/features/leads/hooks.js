import { useMemo } from 'react';
import { useRecordEdits } from '../../sync/syncHooks';
import { useRecordList } from '../../sync/useRecordList';
import { createRecordSearch } from '../../utils/search';

// The server scores and routes a lead, so a new one has neither until it has synced.
const NEW_LEAD_LOCAL_VALUES = {
  status: 'new',
  score: null,
  scoreBreakdown: [],
  ownerId: null,
  customFields: {},
};

export const buildLeadMatcher = createRecordSearch([
  'firstName',
  'lastName',
  'company',
  'email',
  'phone',
]);

export function useLeadList({ searchText, status, source }) {
  const matchesRecord = useMemo(() => {
    const matchesSearch = buildLeadMatcher(searchText);
    return (lead) =>
      (!status || lead.status === status) &&
      (!source || lead.source === source) &&
      matchesSearch(lead);
  }, [searchText, status, source]);

  return useRecordList('leads', {
    matchesRecord,
    serverFilters: { q: searchText || undefined, status, source },
  });
}

export function useLeadEdits() {
  const { createRecord, updateRecord } = useRecordEdits();

  return {
    createLead: (values) => createRecord('leads', values, { localValues: NEW_LEAD_LOCAL_VALUES }),
    updateLead: (lead, values) => updateRecord('leads', lead, values),
  };
}
