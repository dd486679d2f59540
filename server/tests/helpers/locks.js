import { queryRows } from '../../src/services/core/records/transactions.js';

export async function isBlockingOtherSession(transaction) {
  const locks = await queryRows(
    { transaction },
    'SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
  );
  return locks.length > 0;
}
