import { buildListMatcher } from '../listQuery';

const NOW = '2030-03-10T12:00:00.000Z';
const TICKET = {
  status: 'open',
  priority: 'normal',
  assigneeId: null,
  tags: ['VIP'],
  createdAt: '2030-03-09T02:00:00.000Z',
  dueAt: '2030-03-10T02:00:00.000Z',
  resolvedAt: null,
};

test.each([
  [{ overdue: true }, {}, true],
  [{ overdue: true }, { status: 'resolved' }, false],
  [{ unresolved: true }, { status: 'pending' }, true],
  [{ assigneeId: 'none' }, {}, true],
  [{ assigneeId: 'none' }, { assigneeId: 'member' }, false],
  [{ priority: 'high' }, {}, false],
  [{ tag: 'vip' }, {}, true],
  [{ createdTo: '2030-03-08' }, {}, true],
  [{ createdFrom: '2030-03-09' }, {}, false],
  [{ resolvedTo: '2030-03-10' }, {}, false],
])('in New York, the filters %j match a ticket with %j: %s', (filters, values, expected) => {
  const options = { timeZone: 'America/New_York', currentTime: Date.parse(NOW) };

  expect(buildListMatcher('tickets', filters, options)({ ...TICKET, ...values })).toBe(expected);
});
