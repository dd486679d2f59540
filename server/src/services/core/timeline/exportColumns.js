import { formatEnumValue } from '../text/spreadsheetText.js';

export const ACTIVITY_EXPORT_COLUMNS = {
  'Record type': (activity) => formatEnumValue(activity.parentType),
  Record: (activity, { getTitle }) => getTitle(activity.parentId),
  'Record email': (activity, { findRecord }) => findRecord(activity.parentId)?.email,
  Type: (activity) => formatEnumValue(activity.event?.type ?? activity.kind),
  Text: (activity) => activity.body,
  Author: (activity, { getTitle }) => getTitle(activity.byMemberId),
  Date: (activity) => activity.at,
  Assignee: (activity, { getTitle }) => getTitle(activity.assigneeId),
  Due: (activity) => activity.dueAt,
  Done: (activity) => (activity.kind === 'task' ? activity.done : null),
  Outcome: (activity) => activity.outcome && formatEnumValue(activity.outcome),
  Ends: (activity) => activity.endsAt,
  Location: (activity) => activity.location,
  'Parent ID': (activity) => activity.parentId,
  ID: (activity) => activity.id,
};
