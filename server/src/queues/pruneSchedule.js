import { millisecondsInDay } from 'date-fns/constants';
import { pruneExpiredRows } from '../services/records/retention.js';

export const pruneSchedule = {
  name: 'prune-expired-rows',
  intervalMs: millisecondsInDay,
  runTask: pruneExpiredRows,
};
