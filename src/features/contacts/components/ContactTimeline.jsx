import { useCallback, useMemo } from 'react';
import { compareLatestFirst, useActivityList } from '../../../core/timeline/hooks';
import { TimelineList } from '../../../core/timeline/TimelineList';
import { useCachedRecords } from '../../../sync/useRecordList';
import { buildCreationActivities, collectParentIds } from '../contactTimeline';

/** One timeline for a contact and its leads, opportunities and tickets. */
export function ContactTimeline({ contact, opportunities, tickets }) {
  const parentIds = useMemo(
    () => collectParentIds([contact, ...opportunities, ...tickets]),
    [contact, opportunities, tickets],
  );
  const matchesRecord = useCallback((activity) => parentIds.has(activity.parentId), [parentIds]);
  const list = useActivityList(matchesRecord, { contactId: contact.id });

  const creationActivities = buildCreationActivities({
    contact: [contact],
    lead: useCachedRecords('leads').filter(({ id }) => parentIds.has(id)),
    opportunity: opportunities,
    ticket: tickets,
  });
  const records = [...list.records, ...creationActivities].sort(compareLatestFirst);

  return <TimelineList list={{ ...list, records }} parentId={contact.id} />;
}
