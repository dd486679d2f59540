import { Op } from 'sequelize';
import { Activity } from '../../../models/Activity.js';
import { findRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';

/** Matches the enrollments with a step result that has all properties of `result`. */
export function buildStepResultCondition(result) {
  return { stepResults: { [Op.contains]: [result] } };
}

export function buildEnrollmentListQuery({ stepResult, ...where }) {
  if (!stepResult) {
    return { where };
  }

  const [stepId, outcomes] = stepResult.split(':');
  const conditions = outcomes
    .split(',')
    .map((outcome) => buildStepResultCondition({ stepId, outcome }));
  return { where: { ...where, [Op.or]: conditions } };
}

/** Lists the ids of the leads and contacts that have one of `emails`. */
export async function listPersonIds(context, emails) {
  const rows = await queryRows(
    context,
    `SELECT record_id AS id FROM person_emails
     WHERE workspace_id = $workspaceId AND entity IN ('leads', 'contacts')
       AND email = ANY(ARRAY(SELECT lower(unnest($emails::text[]))))`,
    { emails },
  );
  return rows.map((row) => row.id);
}

/** Lists the enrollment's emails, oldest first. */
export async function listEnrollmentEmails(context, { stepResults }) {
  const ids = stepResults.flatMap((result) => result.activityId ?? []);
  const options = { attributes: ['id', 'mail', 'mailMessageId'] };
  const emails = await findRecords(context, Activity, { id: ids, kind: 'email' }, options);

  return ids.flatMap((id) => emails.find((email) => email.id === id) ?? []);
}
