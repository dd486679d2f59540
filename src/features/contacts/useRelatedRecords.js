import { usePermission } from '../../api/sessionHooks';
import { useRecordList } from '../../sync/useRecordList';
import { useServerQuery } from '../../sync/useServerQuery';
import { fetchContactSummary } from './api';

/**
 * Returns the contact's opportunities and tickets that the member may read. `summary` has the
 * others in brief, for a role that reads only one of the two entities.
 */
export function useRelatedRecords({ id: contactId, version }) {
  const canReadOpportunities = usePermission('opportunities.read');
  const canReadTickets = usePermission('tickets.read');
  const needsSummary =
    usePermission('contacts.readSummary') && !(canReadOpportunities && canReadTickets);
  const isOnServer = version !== undefined;

  const { records: tickets } = useRecordList('tickets', { contactId });
  const { records: opportunities } = useRecordList('opportunities', { contactId });
  const summaryQuery = useServerQuery({
    queryKey: ['contact-summary', contactId],
    fetchData: (api) => fetchContactSummary(api, contactId),
    isPersisted: false,
    enabled: needsSummary && isOnServer,
  });

  const summary = {
    opportunities: canReadOpportunities ? [] : (summaryQuery.data?.opportunities ?? []),
    tickets: canReadTickets ? [] : (summaryQuery.data?.tickets ?? []),
    error: summaryQuery.error,
    refresh: summaryQuery.refresh,
  };
  return { opportunities, tickets, summary };
}
