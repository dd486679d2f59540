import { getEnumValues } from '../../../api/validation';
import { initializeTranslations } from '../../../i18n';
import { describeEvent, OPS_BY_ACTION_GROUP } from '../auditPresentation';
import strings from '../strings.json';

const EVENT = {
  entity: 'members',
  op: 'update',
  actor: { type: 'member', name: 'Ada Lovell' },
  changes: [],
};

function describeValues(values) {
  return describeEvent({ ...EVENT, ...values }, { currency: 'EUR' });
}

beforeAll(() => initializeTranslations([{ name: 'audit', strings }]));

test('has wording for every op', () => {
  expect(Object.keys(strings.ops).sort()).toEqual(getEnumValues('AuditOp'));
});

test('has every op in one action group', () => {
  expect(Object.values(OPS_BY_ACTION_GROUP).flat().sort()).toEqual(getEnumValues('AuditOp'));
});

test.each([
  [{ type: 'member', name: 'Ada Lovell' }, 'Ada Lovell'],
  [{ type: 'api_key', name: 'Website' }, 'the API key “Website”'],
  [{ type: 'system', cause: 'workflow', name: 'Welcome' }, 'the workflow “Welcome”'],
  [{ type: 'system', cause: 'import', name: null }, 'an import'],
  [{ type: 'system', cause: 'maintenance', name: null }, 'Tercet'],
])('names the actor %j', (actor, expectedText) => {
  expect(describeValues({ actor }).summary).toBe(`Member changed by ${expectedText}`);
});

test("formats an amount in the workspace's currency", () => {
  const change = { field: 'amount', label: 'Amount', valueType: 'amount', oldText: '' };

  const { changes } = describeValues({
    changes: [{ ...change, newValue: '12.00', newText: '12' }],
  });

  expect(changes).toEqual([{ field: 'amount', label: 'Amount', oldText: '', newText: '€12.00' }]);
});
