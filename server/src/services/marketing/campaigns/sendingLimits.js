import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';
import { Workspace } from '../../../models/Workspace.js';
import { queryRows } from '../../core/records/transactions.js';
import { buildRisingMailLimit } from '../../mail/outgoing/mailQuota.js';

const LIMIT_GROWTH_FACTOR = 2;
const MIN_USED_LIMIT_SHARE = 0.5;
const RECORD_WINDOW_DAYS = 30;

// Bounces and complaints need this long to arrive.
const FEEDBACK_DELAY_DAYS = 2;
const MAX_HARD_BOUNCE_RATE = 0.02;
const MAX_COMPLAINT_RATE = 0.001;

export function buildWaitingValues({ editedAt }, waitingCount) {
  return { waitingCount, resumesAt: waitingCount > 0 ? addDays(editedAt, 1) : null };
}

async function hasCleanRecord({ id, dailyMailLimit, mailLimitRaisedAt }) {
  const [{ sentCount, settledCount, hardBounceCount, complaintCount }] = await queryRows(
    { workspaceId: id },
    `SELECT count(*)::integer AS "sentCount",
       (count(*) FILTER (WHERE sent_at < $settledBefore))::integer AS "settledCount",
       (count(*) FILTER (WHERE is_hard_bounce))::integer AS "hardBounceCount",
       count(complained_at)::integer AS "complaintCount"
     FROM campaign_recipients WHERE workspace_id = $workspaceId AND sent_at >= $since`,
    {
      since: max([mailLimitRaisedAt, subDays(new Date(), RECORD_WINDOW_DAYS)]),
      settledBefore: subDays(new Date(), FEEDBACK_DELAY_DAYS),
    },
  );
  return (
    settledCount >= dailyMailLimit * MIN_USED_LIMIT_SHARE &&
    hardBounceCount <= sentCount * MAX_HARD_BOUNCE_RATE &&
    complaintCount <= sentCount * MAX_COMPLAINT_RATE
  );
}

/** Raises the limit of each new workspace whose campaigns since its last raise were clean. */
export async function raiseMailLimits() {
  const workspaces = await queryRows(
    {},
    `SELECT id, daily_mail_limit AS "dailyMailLimit", mail_limit_raised_at AS "mailLimitRaisedAt"
     FROM workspaces
     WHERE mail_limit_raised_at IS NOT NULL AND deleted_at IS NULL
       AND id IN (SELECT used_by_workspace_id FROM mail_usage WHERE kind = 'campaign')
       AND NOT EXISTS (
         SELECT 1 FROM campaign_pauses WHERE workspace_id = workspaces.id AND created_at >= $since
       )`,
    { since: subDays(new Date(), RECORD_WINDOW_DAYS) },
  );

  for (const workspace of workspaces) {
    if (await hasCleanRecord(workspace)) {
      const values = buildRisingMailLimit(workspace.dailyMailLimit * LIMIT_GROWTH_FACTOR);
      // The old values in the condition keep a limit that the operator has set meanwhile.
      await Workspace.update(values, { where: workspace });
    }
  }
}
