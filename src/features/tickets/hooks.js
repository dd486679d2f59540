import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { toServerFilters } from '../../lists/listQuery';
import { useEntityCoverage } from '../../sync/syncHooks';
import { useCachedRecord } from '../../sync/useRecord';
import { useCachedMatches } from '../../sync/useRecordList';
import { useServerQuery } from '../../sync/useServerQuery';
import { useCurrentTime } from '../../utils/useCurrentTime';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { useDraftKeyFinder } from '../messages/useDraftKeyFinder';
import { useMessageDraft } from '../messages/useMessageDraft';
import { fetchTicketCounts } from './api';
import { countTickets } from './ticketCounts';

/** While the phone holds every ticket the counts follow unsent edits; otherwise the server counts. */
export function useTicketCounts(filters) {
  const tickets = useCachedMatches('tickets', filters);
  const { coverage } = useEntityCoverage('tickets');
  const currentTime = useCurrentTime();
  const serverFilters = toServerFilters('tickets', { ...filters, q: useDebouncedValue(filters.q) });

  const serverQuery = useServerQuery({
    queryKey: ['ticket-counts', serverFilters],
    fetchData: (api) => fetchTicketCounts(api, serverFilters),
    entities: ['tickets'],
    isPersisted: !Object.values(serverFilters).some(Boolean),
    enabled: coverage === 'partial',
  });
  const cachedCounts = useMemo(() => countTickets(tickets, currentTime), [tickets, currentTime]);

  return coverage === 'complete' ? cachedCounts : serverQuery.data;
}

/** Prefers the cached contact, because an edit of a contact does not resend its tickets. */
export function useContactName({ contactId, contactName }) {
  const { t } = useTranslation('tickets');
  return useCachedRecord('contacts', contactId)?.name ?? contactName ?? t('fields.contactId');
}

/** @param {'reply' | 'note'} mode */
export function useTicketDraft(ticketId, mode) {
  const findDraftKey = useDraftKeyFinder();
  return useMessageDraft(findDraftKey(ticketId, `.${mode}`));
}
