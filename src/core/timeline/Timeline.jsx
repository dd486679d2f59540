import { memo } from 'react';
import { useRecordList } from '../../sync/useRecordList';
import { TimelineList } from './TimelineList';

/** The notes, calls, emails, tasks and events of one record, for use inside a ScrollContent. */
export const Timeline = memo(function Timeline({ parentType, parentId }) {
  const list = useRecordList('activities', { parentType, parentId });

  return <TimelineList list={list} parentId={parentId} />;
});
