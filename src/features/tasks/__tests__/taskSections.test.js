import { getListComparator } from '../../../lists/listQuery';
import { getTaskSection, insertSectionHeaders } from '../taskSections';

// Instants without an offset are in the phone's time zone.
const currentTime = Date.parse('2027-05-01T12:00:00');

test.each([
  ['2027-05-01T11:59:00', 'overdue'],
  ['2027-05-01T23:59:00', 'today'],
  ['2027-05-02T00:00:00', 'upcoming'],
  [null, 'upcoming'],
])('puts a task due at %s under %s', (dueAt, expectedSection) => {
  expect(getTaskSection({ dueAt }, currentTime)).toBe(expectedSection);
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

  expect(insertSectionHeaders(tasks, currentTime)).toMatchObject([
    { section: 'overdue', taskCount: 1 },
    tasks[0],
    { section: 'upcoming', taskCount: 2 },
    tasks[1],
    tasks[2],
  ]);
});
