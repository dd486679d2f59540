import { buildListMatcher, getListComparator, toServerFilters } from '../listQuery';

test.each([
  ['leads', { q: '', status: [], tag: undefined, ownerId: null }, {}],
  ['leads', { stageId: 'stage-1' }, {}],
  ['members', { q: 'ada', active: false, sort: 'name' }, { active: false }],
  ['activities', { excludedKind: 'task', sort: 'dueAtThenUndated' }, { sort: 'dueAt' }],
])('requests %s with %j as %j', (entity, query, expectedFilters) => {
  expect(toServerFilters(entity, query)).toStrictEqual(expectedFilters);
});

test.each([
  ['activities', { sort: 'dueAtThenUndated' }, { dueAt: null }, true],
  ['activities', { excludedKind: 'task' }, { kind: 'task' }, false],
  ['members', { q: 'zoe' }, { displayName: 'Zoë Park' }, true],
  ['invitations', { q: 'zoe' }, { email: 'ada@example.com' }, false],
  ['landing-pages', { published: false }, { title: 'Not synced' }, true],
  ['leads', { tag: 'vip' }, { lastName: 'Not synced' }, false],
])('%s with %j match %j: %s', (entity, query, record, isExpectedMatch) => {
  expect(buildListMatcher(entity, query)(record)).toBe(isExpectedMatch);
});

describe("a search for the name of a ticket's contact", () => {
  const ticket = { subject: 'Refund', contactId: 'contact-1', contactName: 'Anna Berg' };
  const matchesTicket = (contacts) =>
    buildListMatcher(
      'tickets',
      { q: 'berg' },
      { recordsByEntity: { 'ticket-messages': [], contacts } },
    )(ticket);

  test('reads ticket.contactName when the contact is not cached', () => {
    expect(matchesTicket([])).toBe(true);
  });

  test('ignores ticket.contactName when the cached contact has another name', () => {
    expect(matchesTicket([{ id: 'contact-1', name: 'Anna Lund' }])).toBe(false);
  });
});

test('sorts contacts by name without regard to case and accents', () => {
  const contacts = ['Zoe', 'Émile', 'adam'].map((name) => ({ id: name, name }));

  contacts.sort(getListComparator('contacts', { sort: 'name' }));

  expect(contacts.map(({ name }) => name)).toEqual(['adam', 'Émile', 'Zoe']);
});
