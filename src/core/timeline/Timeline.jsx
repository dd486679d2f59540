import { memo, useCallback } from 'react';
import { useActivityList } from './hooks';
import { TimelineList } from './TimelineList';

/** The notes, calls, emails, tasks and events of one record, for use inside a ScrollContent. */
export const Timeline = memo(function Timeline({ parentType, parentId }) {
  const matchesRecord = useCallback((activity) => activity.parentId === parentId, [parentId]);
  const list = useActivityList(matchesRecord, { parentType, parentId });

  return <TimelineList list={list} parentId={parentId} />;
});
