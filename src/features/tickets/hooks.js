import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { useEntityCoverage } from '../../sync/syncHooks';
import { useCachedRecord } from '../../sync/useRecord';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { useServerQuery } from '../../sync/useServerQuery';
import { compareAscendingBy, compareNewestFirst } from '../../utils/comparators';
import { createRecordSearch } from '../../utils/search';
import { useCurrentTime } from '../../utils/useCurrentTime';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useRecordOrContactMatcher } from '../contacts/hooks';
import { fetchTicketCounts } from './api';
import { buildTicketFilter, countTickets } from './ticketFilters';

const COMPARATOR_BY_SORT = {
  newest: compareNewestFirst,
  due: compareAscendingBy('dueAt'),
};

const buildSearchMatcher = createRecordSearch(['number', 'subject', 'contactName']);

// `filters` are query parameters of `GET /tickets`.

function useTicketMatcher(filters, currentTime) {
  const { timeZone } = useProfile().workspace;
  const searchText = (filters.q ?? '').replace(/#(?=\d)/g, '');
  const matchesSearch = useRecordOrContactMatcher(buildSearchMatcher, searchText);
  const filtersJson = JSON.stringify(filters);

  return useMemo(() => {
    const matchesFilters = buildTicketFilter(JSON.parse(filtersJson), { timeZone, currentTime });
    return (ticket) => matchesFilters(ticket) && matchesSearch(ticket);
  }, [filtersJson, timeZone, currentTime, matchesSearch]);
}

export function useTicketList(filters) {
  return useRecordList('tickets', {
    matchesRecord: useTicketMatcher(filters, useCurrentTime()),
    compareRecords: COMPARATOR_BY_SORT[filters.sort ?? 'newest'],
    serverFilters: filters,
  });
}

/** While the phone holds every ticket the counts follow unsent edits; otherwise the server counts. */
export function useTicketCounts(filters) {
  const tickets = useCachedRecords('tickets');
  const { coverage } = useEntityCoverage('tickets');
  const currentTime = useCurrentTime();
  const matchesTicket = useTicketMatcher(filters, currentTime);
  const serverFilters = { ...filters, q: useDebouncedValue(filters.q) };

  const serverQuery = useServerQuery({
    queryKey: ['ticket-counts', serverFilters],
    fetchData: (api) => fetchTicketCounts(api, serverFilters),
    entities: ['tickets'],
    isPersisted: !Object.values(serverFilters).some(Boolean),
    enabled: coverage === 'partial',
  });
  const cachedCounts = useMemo(
    () => countTickets(tickets.filter(matchesTicket), currentTime),
    [tickets, matchesTicket, currentTime],
  );

  return coverage === 'complete' ? cachedCounts : serverQuery.data;
}

/** Lists a ticket's "ticket-messages" or "surveys", newest first. */
export function useTicketChildList(entity, ticketId) {
  const matchesRecord = useCallback((record) => record.ticketId === ticketId, [ticketId]);
  return useRecordList(entity, { matchesRecord, serverFilters: { ticketId } });
}

/** Prefers the cached contact, because an edit of a contact does not resend its tickets. */
export function useContactName({ contactId, contactName }) {
  const { t } = useTranslation('tickets');
  return useCachedRecord('contacts', contactId)?.name ?? contactName ?? t('fields.contactId');
}
