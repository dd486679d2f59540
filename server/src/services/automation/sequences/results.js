import { groupBy, sumBy, zip } from 'es-toolkit';
import { literal } from 'sequelize';
import { buildVisibleListQuery, getVisibleRecord } from '../../core/access/visibleRecords.js';
import { findRecords } from '../../core/records/recordStore.js';
import { calculateRate } from '../../core/statistics/rates.js';
import { enrollmentEntity, sequenceEntity } from './entities.js';
import { SENT_EMAIL_OUTCOMES } from './steps.js';

// Enrollments take few distinct paths through a sequence, so one scan leaves few groups.
const GROUP_OPTIONS = {
  attributes: [
    'status',
    'hasReplied',
    [literal("jsonb_path_query_array(step_results, '$[*].stepId')"), 'stepIds'],
    [literal("jsonb_path_query_array(step_results, '$[*].outcome')"), 'outcomes'],
    [literal('count(*)::integer'), 'count'],
  ],
  group: ['status', 'hasReplied', 'stepIds', 'outcomes'],
};

function sumCounts(groups) {
  return sumBy(groups, ({ count }) => count);
}

/** A person can also write before the first email. */
function isReached({ hasReplied, outcomes }) {
  return hasReplied || outcomes.some((outcome) => SENT_EMAIL_OUTCOMES.includes(outcome));
}

function countStepOutcomes(groups) {
  const results = groups
    .flatMap(({ stepIds, outcomes, count }) =>
      zip(stepIds, outcomes).map(([stepId, outcome]) => ({ stepId, outcome, count })),
    )
    .filter(({ outcome }) => outcome !== 'started');

  return Object.values(groupBy(results, ({ stepId, outcome }) => `${stepId}:${outcome}`)).map(
    (equalResults) => ({ ...equalResults[0], count: sumCounts(equalResults) }),
  );
}

/** Uses the list's own condition, so that each figure equals the list behind it. */
export async function getSequenceResults(context, sequenceId) {
  const { where } = buildVisibleListQuery(context, enrollmentEntity, { sequenceId });
  await getVisibleRecord(context, sequenceEntity, sequenceId);

  const groups = await findRecords(context, enrollmentEntity.model, where, GROUP_OPTIONS);
  const countEnrollments = (matchesGroup) => sumCounts(groups.filter(matchesGroup));
  const repliedCount = countEnrollments(({ hasReplied }) => hasReplied);

  return {
    enrolledCount: sumCounts(groups),
    activeCount: countEnrollments(({ status }) => status === 'active'),
    completedCount: countEnrollments(({ status }) => status === 'completed'),
    stoppedCount: countEnrollments(({ status }) => status === 'stopped'),
    repliedCount,
    replyRate: calculateRate(repliedCount, countEnrollments(isReached)),
    stepCounts: countStepOutcomes(groups),
  };
}
