import { SATISFIABILITY_CASES, STAGES } from '../../../../server/tests/fixtures/workflowConditions';
import { areConditionsSatisfiable } from '../satisfiability';

test.each(SATISFIABILITY_CASES)(
  'agrees with the server on $text at $trigger',
  ({ trigger, conditions, expectedIndex }) => {
    expect(areConditionsSatisfiable(trigger, conditions, STAGES)).toBe(expectedIndex === -1);
  },
);
