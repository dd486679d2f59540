import { buildAgenda, listTodayItems } from '../dayPlan';
import { listPreferredActionNames } from '../itemPresentation';

const MEMBER_ID = 'member';

/** An instant of January 2027 in the phone's time zone. */
function buildInstant(day, hour, minute = 0) {
  return new Date(2027, 0, day, hour, minute).toISOString();
}

const currentTime = Date.parse(buildInstant(12, 10));
const ownRecord = { ownerId: MEMBER_ID, createdAt: buildInstant(1, 9) };
const lead = { ...ownRecord, id: 'lead', status: 'new', score: 10 };
const deal = { ...ownRecord, id: 'deal', status: 'open', leadId: 'sourceLead' };
const contact = { ...ownRecord, id: 'contact' };
const reply = {
  id: 'reply',
  kind: 'email',
  direction: 'in',
  mail: {},
  parentId: 'contact',
  at: buildInstant(12, 8),
};

function buildTask(id, dueAt, values) {
  return { id, kind: 'task', assigneeId: MEMBER_ID, parentId: 'other', dueAt, ...values };
}

function listItemIds(records, options) {
  const allRecords = { activities: [], leads: [], contacts: [], opportunities: [], ...records };
  return listTodayItems(allRecords, { memberId: MEMBER_ID, currentTime, ...options }).map(
    ({ id }) => id,
  );
}

test('orders overdue tasks, notes, replies, recent leads, due tasks, older leads and quiet deals', () => {
  const activities = [
    buildTask('due', buildInstant(12, 15)),
    reply,
    buildTask('meeting', buildInstant(12, 8), { kind: 'meeting', endsAt: buildInstant(12, 9) }),
    buildTask('overdue', buildInstant(11, 9)),
  ];
  const leads = [
    lead,
    { ...lead, id: 'topLead', score: 90 },
    { ...lead, id: 'recentLead', createdAt: buildInstant(12, 9) },
  ];

  expect(listItemIds({ activities, leads, contacts: [contact], opportunities: [deal] })).toEqual([
    'overdue',
    'meeting',
    'reply',
    'recentLead',
    'due',
    'topLead',
    'lead',
    'deal',
  ]);
});

test("ends the day at the phone's midnight", () => {
  const activities = [
    buildTask('today', buildInstant(12, 23, 59)),
    buildTask('tomorrow', buildInstant(13, 0)),
  ];

  expect(listItemIds({ activities })).toEqual(['today']);
});

test("omits other members' work", () => {
  const records = {
    activities: [buildTask('task', buildInstant(11, 9), { assigneeId: 'teammate' }), reply],
    leads: [{ ...lead, ownerId: 'teammate' }],
    contacts: [{ ...contact, ownerId: 'teammate' }],
    opportunities: [{ ...deal, ownerId: 'teammate' }],
  };

  expect(listItemIds(records)).toEqual([]);
});

test.each([
  [{ kind: 'email', direction: 'out', mail: {} }, []],
  [{ kind: 'call', outcome: 'connected' }, []],
  [{ kind: 'text' }, []],
  [{ kind: 'call', outcome: 'no_answer' }, ['reply']],
  [{ kind: 'email', direction: 'out', mail: { isAutomated: true } }, ['reply']],
  [{ kind: 'email', direction: 'out', mail: {}, deliveryStatus: 'failed' }, ['reply']],
  [{ kind: 'note' }, ['reply']],
])('after %o, lists the replies %o', (values, expectedIds) => {
  const activities = [{ ...values, parentId: 'contact', at: buildInstant(12, 9) }, reply];

  expect(listItemIds({ activities, contacts: [contact] })).toEqual(expectedIds);
});

test('lists a reply on a converted lead once, for the owner of its deal', () => {
  const activities = [{ ...reply, parentId: 'sourceLead' }];

  expect(listItemIds({ activities, opportunities: [deal] })).toEqual(['reply']);
});

test.each([
  [12, []],
  [11, ['lead']],
])('after an unanswered call on January %i, lists the leads %o', (day, expectedIds) => {
  const activities = [
    { kind: 'call', outcome: 'no_answer', parentId: 'lead', at: buildInstant(day, 9) },
  ];

  expect(listItemIds({ activities, leads: [lead] })).toEqual(expectedIds);
});

test.each([
  [{ parentId: 'deal' }, []],
  [{ parentId: 'sourceLead' }, []],
  [{ parentId: 'deal', kind: 'meeting', endsAt: buildInstant(20, 10) }, []],
  [{ parentId: 'deal', done: true, updatedAt: buildInstant(5, 9) }, ['deal']],
])('with the step %o, lists the quiet deals %o', (values, expectedIds) => {
  const activities = [buildTask('step', buildInstant(20, 9), values)];

  expect(listItemIds({ activities, opportunities: [deal] })).toEqual(expectedIds);
});

test.each([
  [1, []],
  [0, ['lead']],
])('with a snooze that ends in %i ms, lists %o', (offsetMs, expectedIds) => {
  const snoozeTimesById = { lead: currentTime + offsetMs };

  expect(listItemIds({ leads: [lead] }, { snoozeTimesById })).toEqual(expectedIds);
});

test.each([12, 13])('shows an overnight meeting on January %i', (day) => {
  const meeting = { kind: 'meeting', dueAt: buildInstant(12, 23), endsAt: buildInstant(13, 1) };

  expect(buildAgenda([meeting], new Date(2027, 0, day), currentTime).meetings).toEqual([meeting]);
});

test.each([
  ['Call back about delivery times', 'call'],
  ['Send the revised quote', 'email'],
  ['Confirm delivery times', 'message'],
  ['Follow up with Priya Raman', 'call'],
  ['Bring the samples', 'complete'],
])('prefers for the task "%s" the action %s', (body, expectedName) => {
  expect(listPreferredActionNames({ activity: { kind: 'task', body } })[0]).toBe(expectedName);
});

test('reads twice as many fields for twice as many tasks and leads', () => {
  function countFieldReads(recordCount) {
    let readCount = 0;
    const handler = {
      get(record, field) {
        readCount += 1;
        return record[field];
      },
    };
    const buildRecords = (buildRecord) =>
      Array.from(
        { length: recordCount },
        (_value, index) => new Proxy(buildRecord(index), handler),
      );

    listItemIds({
      leads: buildRecords((index) => ({ ...lead, id: `lead${index}` })),
      activities: buildRecords((index) =>
        buildTask(`task${index}`, buildInstant(11, 9), { parentId: `lead${index * 2}` }),
      ),
    });
    return readCount;
  }

  expect(countFieldReads(5000)).toBe(2 * countFieldReads(2500));
});
