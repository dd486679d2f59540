/**
 * Workspaces share each queue round-robin. A job's BullMQ priority is its round, and a workspace
 * has one job in each round. So its backlog extends into later rounds, and another workspace's job
 * joins the round after the current one.
 */
import { PRIORITY_LIMIT } from 'bullmq';
import { range } from 'es-toolkit';
import { queryRows } from '../services/core/records/transactions.js';

/** The rows without a workspace, such as account mail, count as one tenant. */
export function getTenantKey({ workspaceId }) {
  return workspaceId ?? 'none';
}

/** Returns the round of the first waiting job, or 0 when no job waits. */
export async function getCurrentRound(queue) {
  const [firstJob] = await queue.getPrioritized(0, 0);
  return firstJob?.priority ?? 0;
}

/** Returns the tenant's next `roundCount` rounds in `queue`. */
export async function reserveRounds(queue, tenantKey, roundCount) {
  const [{ lastRound }] = await queryRows(
    {},
    `INSERT INTO queue_rounds VALUES ($queueName, $tenantKey, $currentRound::int + $roundCount)
     ON CONFLICT (queue_name, tenant_key) DO UPDATE
       SET last_round = greatest(queue_rounds.last_round + $roundCount, excluded.last_round)
     RETURNING last_round AS "lastRound"`,
    { queueName: queue.name, tenantKey, currentRound: await getCurrentRound(queue), roundCount },
  );
  const rounds = range(lastRound - roundCount + 1, lastRound + 1);
  return rounds.map((round) => Math.min(round, PRIORITY_LIMIT));
}

/** Keeps the rounds of a queue without waiting jobs far below PRIORITY_LIMIT. */
export async function resetRoundsIfIdle(queue) {
  if ((await getCurrentRound(queue)) === 0) {
    await queryRows({}, 'DELETE FROM queue_rounds WHERE queue_name = $queueName', {
      queueName: queue.name,
    });
  }
}

/** Lists the keys of the tenants that have jobs after the current round. */
export async function listBackloggedTenantKeys(queue) {
  const rows = await queryRows(
    {},
    `SELECT tenant_key AS "tenantKey" FROM queue_rounds
     WHERE queue_name = $queueName AND last_round > $currentRound`,
    { queueName: queue.name, currentRound: await getCurrentRound(queue) },
  );
  return rows.map((row) => row.tenantKey);
}
