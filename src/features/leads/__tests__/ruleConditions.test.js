import { initializeTranslations } from '../../../i18n';
import customFieldStrings from '../../customFields/strings.json';
import { describeRoutingCondition, describeScoringCondition } from '../ruleConditions';
import strings from '../strings.json';

const CUSTOM_FIELDS = [
  { id: 'sample', name: 'Sample requested', type: 'boolean', options: [] },
  { id: 'renewal', name: 'Renewal', type: 'date', options: [] },
  { id: 'seats', name: 'Seats', type: 'number', options: [] },
];

beforeAll(() =>
  initializeTranslations([
    { name: 'leads', strings },
    { name: 'customFields', strings: customFieldStrings },
  ]),
);

test.each([
  ['company', 'present', null, 'Company is present'],
  ['source', 'equals', 'web_form', 'Source is Web form'],
  ['tags', 'contains', 'trial', 'Tags contain “trial”'],
  ['customFields.sample', 'equals', 'true', 'Sample requested is Yes'],
  ['customFields.renewal', 'equals', '2020-03-01', 'Renewal is Mar 1, 2020'],
  ['customFields.renewal', 'equals', '2020-13-45', 'Renewal is “2020-13-45”'],
  ['customFields.seats', 'equals', '1200', 'Seats is 1,200'],
  ['customFields.deleted', 'present', null, 'A custom field is present'],
])('describes the scoring condition %s %s %s', (field, operator, value, expected) => {
  expect(describeScoringCondition({ field, operator, value }, CUSTOM_FIELDS)).toBe(expected);
});

test.each([
  ['any', '', 'Any lead'],
  ['source', 'landing_page', 'Source is Landing page'],
  ['emailDomain', 'acme.com', 'Email domain is acme.com'],
  ['minScore', '70', 'Score is at least 70'],
  ['customFields.sample', 'false', 'Sample requested is No'],
])('describes the routing condition %s %s', (conditionField, conditionValue, expected) => {
  expect(describeRoutingCondition({ conditionField, conditionValue }, CUSTOM_FIELDS)).toBe(
    expected,
  );
});
