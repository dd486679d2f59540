import strings from '../strings.json';
import { initializeTranslations } from '../../../i18n';
import { buildListMatcher } from '../../../lists/listQuery';
import { listConditionFields } from '../../../core/lists/filters/conditionFields';
import { listActiveChips } from '../../../core/lists/filters/filterFields';
import { haveSameFilters } from '../../../core/lists/filters/listFilters';

const CUSTOM_FIELDS = [
  { id: 'note', name: 'Note', type: 'text' },
  { id: 'seats', name: 'Seats', type: 'number' },
  { id: 'renewal', name: 'Renewal', type: 'date' },
  { id: 'region', name: 'Region', type: 'choice', options: ['West', 'South'] },
  { id: 'sample', name: 'Sample', type: 'boolean' },
];

beforeAll(() => initializeTranslations([{ name: 'lists', strings }]));

test.each([
  ['tags', 'any_of', ['vip', 'expo'], 'Tag: vip, expo'],
  ['tags', 'not_equals', 'vip', 'Not tagged: vip'],
  ['customFields.note', 'contains', 'depot', 'Note: contains “depot”'],
  ['customFields.note', 'absent', undefined, 'Note: empty'],
  ['customFields.seats', 'at_most', 0, 'Seats: at most 0'],
  ['customFields.renewal', 'at_least', '2020-03-01', 'Renewal: from Mar 1, 2020'],
  ['customFields.region', 'any_of', ['West', 'South'], 'Region: West, South'],
  ['customFields.sample', 'not_equals', true, 'Sample: No'],
  ['customFields.deleted', 'present', undefined, 'A deleted field'],
])('shows %s %s %j as the chip %j', (field, operator, value, expectedLabel) => {
  const fields = listConditionFields(CUSTOM_FIELDS, () => []);

  const chips = listActiveChips(fields, { conditions: [{ field, operator, value }] });

  expect(chips).toMatchObject([{ label: expectedLabel }]);
});

test('recognizes conditions whose keys the database has reordered', () => {
  const chosenFilters = { conditions: [{ field: 'tags', operator: 'equals', value: 'vip' }] };
  const storedFilters = { conditions: [{ field: 'tags', value: 'vip', operator: 'equals' }] };

  expect(haveSameFilters('leads', chosenFilters, storedFilters)).toBe(true);
});

test('lists a stored view without an entity with the views of leads', () => {
  const view = { name: 'Hot', filters: { minScore: 70 } };

  const entities = ['leads', 'tickets'].filter((entity) =>
    buildListMatcher('saved-views', { entity })(view),
  );

  expect(entities).toEqual(['leads']);
});
