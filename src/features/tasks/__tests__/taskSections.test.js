import { getListComparator } from '../../../lists/listQuery';
import { getTaskSection, insertSectionHeaders } from '../taskSections';

// 12:00 on 1 May in Los Angeles.
const clock = { currentTime: Date.parse('2027-05-01T19:00:00Z'), timeZone: 'America/Los_Angeles' };

test.each([
  ['2027-05-01T18:59:00Z', 'overdue'],
  ['2027-05-02T06:59:00Z', 'today'],
  ['2027-05-02T07:00:00Z', 'upcoming'],
  [null, 'upcoming'],
])('puts a task due at %s under %s', (dueAt, expectedSection) => {
  expect(getTaskSection({ dueAt }, clock)).toBe(expectedSection);
});

test('sorts tasks without a due time last', () => {
  const tasks = [
    { id: 'undated', dueAt: null },
    { id: 'later', dueAt: '2027-06-01T00:00:00Z' },
    { id: 'earlier', dueAt: '2027-05-01T00:00:00Z' },
  ];

  tasks.sort(getListComparator('activities', { sort: 'dueAtThenUndated' }));

  expect(tasks.map(({ id }) => id)).toEqual(['earlier', 'later', 'undated']);
});

test('inserts one counted header before each section that has tasks', () => {
  const tasks = [
    { dueAt: '2027-04-01T00:00:00Z' },
    { dueAt: '2027-06-01T00:00:00Z' },
    { dueAt: null },
  ];

  expect(insertSectionHeaders(tasks, clock)).toMatchObject([
    { section: 'overdue', taskCount: 1 },
    tasks[0],
    { section: 'upcoming', taskCount: 2 },
    tasks[1],
    tasks[2],
  ]);
});
