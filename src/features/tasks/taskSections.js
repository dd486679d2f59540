import { isSameDay } from 'date-fns/isSameDay';

export function isTaskOverdue({ done, dueAt }, currentTime) {
  return !done && Boolean(dueAt) && Date.parse(dueAt) < currentTime;
}

/** @returns {'done' | 'overdue' | 'today' | 'upcoming'} In the phone's time zone. */
export function getTaskSection(task, currentTime) {
  if (task.done) {
    return 'done';
  }
  if (isTaskOverdue(task, currentTime)) {
    return 'overdue';
  }

  return task.dueAt && isSameDay(task.dueAt, currentTime) ? 'today' : 'upcoming';
}

/** Returns list rows: the sorted `tasks`, with a `{ id, section, taskCount }` before each section. */
export function insertSectionHeaders(tasks, currentTime) {
  const rows = [];
  let header;

  for (const task of tasks) {
    const section = getTaskSection(task, currentTime);
    if (section !== header?.section) {
      header = { id: section, section, taskCount: 0 };
      rows.push(header);
    }
    header.taskCount += 1;
    rows.push(task);
  }
  return rows;
}
