import { usePermission } from '../../api/sessionHooks';
import { useServerQuery } from '../../sync/useServerQuery';
import { fetchContactSummary } from './api';

/**
 * Returns the contact's open opportunities and tickets in brief. The list of an entity that the
 * member may read in full is empty.
 */
export function useContactSummary({ id: contactId, version }) {
  const canReadOpportunities = usePermission('opportunities.read');
  const canReadTickets = usePermission('tickets.read');
  const needsSummary =
    usePermission('contacts.readSummary') && !(canReadOpportunities && canReadTickets);
  const isOnServer = version !== undefined;

  const summaryQuery = useServerQuery({
    queryKey: ['contact-summary', contactId],
    fetchData: (api) => fetchContactSummary(api, contactId),
    isPersisted: false,
    enabled: needsSummary && isOnServer,
  });

  return {
    opportunities: canReadOpportunities ? [] : (summaryQuery.data?.opportunities ?? []),
    tickets: canReadTickets ? [] : (summaryQuery.data?.tickets ?? []),
    error: summaryQuery.error,
    refresh: summaryQuery.refresh,
  };
}
