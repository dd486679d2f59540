import { leadsFeature } from '../../leads';
import { buildLead } from '../../leads/__tests__/leadFixtures';
import {
  hasConflict,
  listDefaultFieldsFromDuplicate,
  listMergeEffects,
  listMergeFields,
} from '../mergeRules';

function buildMerge(survivorValues, duplicateValues) {
  return {
    entity: 'leads',
    recordType: leadsFeature.recordTypes.find(({ entity }) => entity === 'leads'),
    survivor: buildLead({ id: 'survivor', ...survivorValues }),
    duplicate: buildLead({ id: 'duplicate', ...duplicateValues }),
    customFields: [{ id: 'seats', type: 'number' }],
  };
}

function listConflictPaths(merge) {
  return listMergeFields(merge)
    .filter(hasConflict)
    .map(({ path }) => path);
}

function getMergedValues(merge, fieldsFromDuplicate = []) {
  return listMergeEffects(merge, fieldsFromDuplicate, () => [])[0].payload;
}

test.each([
  ['different values', { phone: '1' }, { phone: '2' }, ['phone']],
  ['a value and an empty text', { phone: '' }, { phone: '2' }, []],
  [
    'zero and another number',
    { customFields: { seats: 0 } },
    { customFields: { seats: 4 } },
    ['customFields.seats'],
  ],
  ['a converted status', { status: 'new' }, { status: 'converted' }, []],
])('lists the conflicts of %s', (_name, survivorValues, duplicateValues, expectedPaths) => {
  expect(listConflictPaths(buildMerge(survivorValues, duplicateValues))).toEqual(expectedPaths);
});

test('takes the chosen and the missing values from the duplicate', () => {
  const merge = buildMerge(
    { company: 'Andes', phone: '1', customFields: { seats: 1 } },
    { company: 'Andes Ltd', phone: '2', email: 'priya@andes.example', customFields: { seats: 2 } },
  );

  expect(getMergedValues(merge, ['phone', 'customFields.seats'])).toMatchObject({
    company: 'Andes',
    phone: '2',
    email: 'priya@andes.example',
    customFields: { seats: 2 },
  });
});

test('combines the tags without repeats', () => {
  expect(getMergedValues(buildMerge({ tags: ['Expo'] }, { tags: ['expo', 'vip'] })).tags).toEqual([
    'Expo',
    'vip',
  ]);
});

test('moves only the records that refer to the duplicate', () => {
  const activities = [
    { id: 'note', parentId: 'duplicate' },
    { id: 'other', parentId: 'third' },
  ];

  const effects = listMergeEffects(buildMerge(), [], (entity) =>
    entity === 'activities' ? activities : [],
  );

  expect(effects.filter(({ entity }) => entity === 'activities')).toEqual([
    { entity: 'activities', op: 'update', payload: { id: 'note', parentId: 'survivor' } },
  ]);
});

test('keeps the addresses that were not chosen', () => {
  const merge = buildMerge(
    { email: 'dora@work.example', phone: '+44 20 7946 0123' },
    { email: 'dora@home.example', phone: '020 7946 0123' },
  );

  expect(getMergedValues(merge, ['email'])).toMatchObject({
    otherEmails: ['dora@work.example'],
    otherPhones: [],
  });
});

test('prefers the duplicate’s name to one that repeats the email address', () => {
  const survivor = { name: 'eve@exist.example', email: 'eve@exist.example' };

  const fields = listDefaultFieldsFromDuplicate({ survivor, duplicate: { name: 'Eve Adams' } });

  expect(fields).toEqual(['name']);
});
