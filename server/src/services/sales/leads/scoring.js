import { clamp, sumBy } from 'es-toolkit';
import { getFieldValue } from '../../core/records/fieldEdits.js';
import { toComparableText } from '../../core/records/normalization.js';
import { queryPreparedRows } from '../../core/records/rowStatements.js';

const MIN_SCORE = 0;
const MAX_SCORE = 100;

export const SCORING_LOCK_NAME = 'scoring';

const COMPARE_FUNCTION_BY_OPERATOR = {
  equals: (text, ruleText) => text === ruleText,
  contains: (text, ruleText) => text.includes(ruleText),
  present: (text) => text !== '',
};

/** A list field, such as tags, matches when one of its elements does. */
function matchesScoringRule(lead, { field, operator, value }) {
  const compareText = COMPARE_FUNCTION_BY_OPERATOR[operator];
  const ruleText = toComparableText(value);
  return [getFieldValue(lead, field)]
    .flat()
    .some((fieldValue) => compareText(toComparableText(fieldValue), ruleText));
}

export function calculateScore(lead, scoringRules) {
  const scoreBreakdown = scoringRules.filter((rule) => matchesScoringRule(lead, rule));
  const totalPoints = sumBy(scoreBreakdown, (rule) => rule.points);
  return { score: clamp(totalPoints, MIN_SCORE, MAX_SCORE), scoreBreakdown };
}

/**
 * Returns the rules in the shape of `scoreBreakdown` entries. The shared lock lets a rescore wait
 * for every transaction that read the previous rules.
 */
export function loadScoringRules(context) {
  return queryPreparedRows(
    context,
    `SELECT id AS "ruleId", field, operator, value, points
     FROM lock_and_read_scoring_rules($workspaceId, $lockName)
     ORDER BY points DESC, id`,
    { lockName: SCORING_LOCK_NAME },
  );
}
