import { millisecondsInDay } from 'date-fns/constants';
import { pruneExpiredRows } from '../services/core/records/retention.js';

export const pruneSchedule = {
  name: 'prune-expired-rows',
  intervalMs: millisecondsInDay,
  runTask: pruneExpiredRows,
};
