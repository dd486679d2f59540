import { sumBy } from 'es-toolkit';
import { literal, Op } from 'sequelize';
import { buildVisibleListQuery, getVisibleRecord } from '../../core/access/visibleRecords.js';
import { countRecords, findRecords } from '../../core/records/recordStore.js';
import { calculateRate } from '../../core/statistics/rates.js';
import { buildStepResultCondition } from './enrollmentLookup.js';
import { enrollmentEntity, sequenceEntity } from './entities.js';
import { SENT_EMAIL_OUTCOMES } from './steps.js';

const COUNT_ATTRIBUTE = [literal('count(*)::integer'), 'count'];
const RESULT_ATTRIBUTE = [literal("jsonb_array_elements(step_results) - 'activityId'"), 'result'];

// A person can also write before the first email.
const REACHED_CONDITION = {
  [Op.or]: [
    { hasReplied: true },
    ...SENT_EMAIL_OUTCOMES.map((outcome) => buildStepResultCondition({ outcome })),
  ],
};

/** Uses the list's own condition, so that each figure equals the list behind it. */
export async function getSequenceResults(context, sequenceId) {
  const { where } = buildVisibleListQuery(context, enrollmentEntity, { sequenceId });
  await getVisibleRecord(context, sequenceEntity, sequenceId);

  const statusGroups = await findRecords(context, enrollmentEntity.model, where, {
    attributes: ['status', 'hasReplied', COUNT_ATTRIBUTE],
    group: ['status', 'hasReplied'],
  });
  const resultGroups = await findRecords(context, enrollmentEntity.model, where, {
    attributes: [RESULT_ATTRIBUTE, COUNT_ATTRIBUTE],
    group: ['result'],
  });
  const reachedCount = await countRecords(context, enrollmentEntity.model, {
    [Op.and]: [where, REACHED_CONDITION],
  });

  const countEnrollments = (matchesGroup) =>
    sumBy(statusGroups.filter(matchesGroup), ({ count }) => count);
  const repliedCount = countEnrollments(({ hasReplied }) => hasReplied);

  return {
    enrolledCount: countEnrollments(() => true),
    activeCount: countEnrollments(({ status }) => status === 'active'),
    completedCount: countEnrollments(({ status }) => status === 'completed'),
    stoppedCount: countEnrollments(({ status }) => status === 'stopped'),
    repliedCount,
    replyRate: calculateRate(repliedCount, reachedCount),
    stepCounts: resultGroups
      .filter(({ result }) => result.outcome !== 'started')
      .map(({ result, count }) => ({ ...result, count })),
  };
}
