import { useCallback } from 'react';
import { useActivityList } from '../../../core/timeline/hooks';
import { TimelineList } from '../../../core/timeline/TimelineList';

/** The activities of an opportunity, and of the lead that it was converted from. */
export function OpportunityTimeline({ opportunity: { id, leadId, contactId } }) {
  const matchesRecord = useCallback(
    ({ parentId }) => parentId === id || parentId === leadId,
    [id, leadId],
  );
  // `contactId` is the server's only filter that covers both parents.
  const serverFilters = leadId ? { contactId } : { parentType: 'opportunity', parentId: id };
  const list = useActivityList(matchesRecord, serverFilters);

  return <TimelineList list={list} parentId={id} />;
}
