import { TimelineList } from '../../../core/timeline/TimelineList';
import { collectParentIds, compareLatestFirst } from '../../../lists/activityLists';
import { useCachedRecords, useRecordList } from '../../../sync/useRecordList';
import { buildCreationActivities } from '../contactTimeline';

/** One timeline for a contact and its leads, opportunities and tickets. */
export function ContactTimeline({ contact, opportunities, tickets }) {
  const list = useRecordList('activities', { contactId: contact.id });
  const parentIds = collectParentIds([contact, ...opportunities]);

  const creationActivities = buildCreationActivities({
    contact: [contact],
    lead: useCachedRecords('leads').filter(({ id }) => parentIds.has(id)),
    opportunity: opportunities,
    ticket: tickets,
  });
  const records = [...list.records, ...creationActivities].sort(compareLatestFirst);

  return <TimelineList list={{ ...list, records }} parentId={contact.id} />;
}
