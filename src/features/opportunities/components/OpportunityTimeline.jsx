import { TimelineList } from '../../../core/timeline/TimelineList';
import { useRecordList } from '../../../sync/useRecordList';

/** The activities of an opportunity, and of the lead that it was converted from. */
export function OpportunityTimeline({ opportunity: { id, leadId, contactId } }) {
  // `contactId` is the server's only filter that covers both parents.
  const query = leadId
    ? { contactId, parentIds: [id, leadId] }
    : { parentType: 'opportunity', parentId: id };
  const list = useRecordList('activities', query);

  return <TimelineList list={list} parentId={id} />;
}
