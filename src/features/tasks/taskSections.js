import { getCalendarDateInTimeZone } from '../../utils/dates';

export function isTaskOverdue({ done, dueAt }, currentTime) {
  return !done && Boolean(dueAt) && Date.parse(dueAt) < currentTime;
}

/** @returns {'done' | 'overdue' | 'today' | 'upcoming'} */
export function getTaskSection(task, { currentTime, timeZone }) {
  if (task.done) {
    return 'done';
  }
  if (isTaskOverdue(task, currentTime)) {
    return 'overdue';
  }

  const today = getCalendarDateInTimeZone(currentTime, timeZone);
  return task.dueAt && getCalendarDateInTimeZone(task.dueAt, timeZone) === today
    ? 'today'
    : 'upcoming';
}

/** Returns list rows: the sorted `tasks`, with a `{ id, section, taskCount }` before each section. */
export function insertSectionHeaders(tasks, clock) {
  const rows = [];
  let header;

  for (const task of tasks) {
    const section = getTaskSection(task, clock);
    if (section !== header?.section) {
      header = { id: section, section, taskCount: 0 };
      rows.push(header);
    }
    header.taskCount += 1;
    rows.push(task);
  }
  return rows;
}
