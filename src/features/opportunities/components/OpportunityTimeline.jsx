import { TimelineList } from '../../../core/timeline/TimelineList';
import { useRecordList } from '../../../sync/useRecordList';

/** The activities of an opportunity, and of the leads that were converted into it. */
export function OpportunityTimeline({ opportunity: { id } }) {
  const list = useRecordList('activities', { opportunityId: id });

  return <TimelineList list={list} parentId={id} />;
}
