import {
  findNextTicket,
  isSurveyExpired,
  listStatusTransitions,
  predictTimeChanges,
} from '../ticketRules';

const NOW = '2030-03-10T12:00:00.000Z';
const TICKET = { status: 'open', priority: 'normal', openedAt: '2030-03-09T02:00:00.000Z' };

test.each([
  ['new', 'resolved', ['open', 'resolved']],
  ['pending', 'resolved', ['open', 'resolved']],
  ['resolved', 'pending', ['open', 'pending']],
  ['open', 'resolved', ['resolved']],
  ['resolved', 'open', ['open']],
])('changes the status from %s to %s through %j', (status, targetStatus, expected) => {
  expect(listStatusTransitions(status, targetStatus)).toEqual(expected);
});

test('counts a new priority’s due time from the opening', () => {
  const { dueAt } = predictTimeChanges(TICKET, { priority: 'urgent' }, NOW);

  expect(dueAt).toBe('2030-03-09T06:00:00.000Z');
});

test('counts a reopened ticket’s due time from the reopening', () => {
  const changes = predictTimeChanges({ ...TICKET, status: 'resolved' }, { status: 'open' }, NOW);

  expect(changes).toEqual({ openedAt: NOW, dueAt: '2030-03-11T12:00:00.000Z', resolvedAt: null });
});

test.each([
  ['2030-02-24T12:00:00.000Z', false],
  ['2030-02-24T11:59:00.000Z', true],
])('a survey sent at %s has expired: %s', (sentAt, expected) => {
  expect(isSurveyExpired({ sentAt }, Date.parse(NOW))).toBe(expected);
});

test.each([
  ['noor', 'own'],
  ['theo', 'unassigned'],
])('the next ticket of %s is the %s one', (memberId, expectedId) => {
  const tickets = [
    { id: 'current', assigneeId: memberId },
    { id: 'answered', assigneeId: memberId, lastMessage: { direction: 'out' } },
    { id: 'pending', assigneeId: memberId, status: 'pending' },
    { id: 'unassigned', assigneeId: null },
    { id: 'own', assigneeId: 'noor' },
  ].map((ticket) => ({ status: 'open', dueAt: NOW, ...ticket }));

  expect(findNextTicket(tickets, { currentTicketId: 'current', memberId }).id).toBe(expectedId);
});
