import { sumBy } from 'es-toolkit';
import { literal } from 'sequelize';
import { buildVisibleListQuery, getVisibleRecord } from '../../core/access/visibleRecords.js';
import { findRecords } from '../../core/records/recordStore.js';
import { calculateRate } from '../../core/statistics/rates.js';
import { enrollmentEntity, sequenceEntity } from './entities.js';

const COUNT_ATTRIBUTE = [literal('count(*)::integer'), 'count'];
const RESULT_ATTRIBUTE = [literal("jsonb_array_elements(step_results) - 'activityId'"), 'result'];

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

  const countEnrollments = (matchesGroup) =>
    sumBy(statusGroups.filter(matchesGroup), ({ count }) => count);
  const enrolledCount = countEnrollments(() => true);
  const repliedCount = countEnrollments(({ hasReplied }) => hasReplied);

  return {
    enrolledCount,
    activeCount: countEnrollments(({ status }) => status === 'active'),
    completedCount: countEnrollments(({ status }) => status === 'completed'),
    stoppedCount: countEnrollments(({ status }) => status === 'stopped'),
    repliedCount,
    replyRate: calculateRate(repliedCount, enrolledCount),
    stepCounts: resultGroups
      .filter(({ result }) => result.outcome !== 'started')
      .map(({ result, count }) => ({ ...result, count })),
  };
}
