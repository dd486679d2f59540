import { expect, test } from 'vitest';
import { matchesCondition } from '../../../src/services/automation/workflows/conditions.js';
import { findUnsatisfiableIndex } from '../../../src/services/automation/workflows/satisfiability.js';
import { SATISFIABILITY_CASES, STAGES } from '../../fixtures/workflowConditions.js';

const RECORD = {
  company: 'Andes Freight',
  phone: null,
  score: 0,
  amount: '900.00',
  tags: ['Enterprise', 'trial'],
  customFields: { renewal: '2027-05-01', seats: 12, isPartner: false },
};

test.each([
  ['company', 'equals', ' andes FREIGHT ', true],
  ['company', 'equals', 'Andes', false],
  ['company', 'contains', 'FREIGHT', true],
  ['phone', 'present', null, false],
  ['phone', 'absent', null, true],
  ['phone', 'not_equals', '555', true],
  ['score', 'present', null, true],
  ['score', 'at_most', 0, true],
  ['amount', 'equals', 900, true],
  ['amount', 'at_least', '900', true],
  ['amount', 'at_least', '1000', false],
  ['tags', 'equals', 'enterprise', true],
  ['tags', 'not_equals', 'enterprise', false],
  ['customFields.renewal', 'at_least', '2027-04-30', true],
  ['customFields.renewal', 'at_most', '2027-04-30', false],
  ['customFields.seats', 'equals', '12.0', true],
  ['customFields.isPartner', 'equals', false, true],
  ['customFields.unset', 'at_most', 5, false],
])('%s %s %j is %s', (field, operator, value, expected) => {
  expect(matchesCondition(RECORD, { field, operator, value })).toBe(expected);
});

test.each(SATISFIABILITY_CASES)(
  'the unsatisfiable index of $text at $trigger is $expectedIndex',
  ({ trigger, conditions, expectedIndex }) => {
    expect(findUnsatisfiableIndex(trigger, conditions, STAGES)).toBe(expectedIndex);
  },
);
