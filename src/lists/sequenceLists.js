import { buildBooleanFilter, buildEqualityFilters } from './filters';

/** `value` is a step's id, a colon, and comma-separated outcomes. */
function buildStepResultMatcher(value) {
  const [stepId, outcomes] = value.split(':');
  return ({ stepResults }) =>
    stepResults.some(
      (result) => result.stepId === stepId && outcomes.split(',').includes(result.outcome),
    );
}

export const sequenceList = { filters: { enabled: buildBooleanFilter('enabled') } };

export const enrollmentList = {
  filters: {
    ...buildEqualityFilters('sequenceId', 'parentId', 'status'),
    hasReplied: buildBooleanFilter('hasReplied'),
    stepResult: buildStepResultMatcher,
  },
};
