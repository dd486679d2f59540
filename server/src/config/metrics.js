import { Counter, Gauge, Histogram } from 'prom-client';

// No label names a workspace, a user or a path, so the number of series stays small.

const DURATION_BUCKETS_SECONDS = [0.001, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 15];

export const requestDuration = new Histogram({
  name: 'tercet_http_request_duration_seconds',
  help: 'Time until the end of the response, by route pattern',
  labelNames: ['method', 'route', 'status'],
  buckets: DURATION_BUCKETS_SECONDS,
});

export const poolWaitDuration = new Histogram({
  name: 'tercet_database_pool_wait_seconds',
  help: 'Time until a statement or transaction has a pooled connection',
  buckets: DURATION_BUCKETS_SECONDS,
});

export const shareWaitDuration = new Histogram({
  name: 'tercet_database_share_wait_seconds',
  help: "Time until a statement or transaction fits into its workspace's share of the pool",
  buckets: DURATION_BUCKETS_SECONDS,
});

export const poolConnectionCount = new Gauge({
  name: 'tercet_database_pool_connections',
  help: 'Pooled connections that are in use or idle, and callers that wait for one',
  labelNames: ['state'],
});

export const databaseUp = new Gauge({
  name: 'tercet_database_up',
  help: '1 when the health check passes, otherwise 0',
});

export const queueJobCount = new Gauge({
  name: 'tercet_queue_jobs',
  help: 'Jobs of all processes that are waiting, active or delayed',
  labelNames: ['queue', 'state'],
});

export const queueAge = new Gauge({
  name: 'tercet_queue_age_seconds',
  help: 'Time for which the next job has waited',
  labelNames: ['queue'],
});

export const mailAttemptCount = new Counter({
  name: 'tercet_mail_attempts_total',
  help: 'Recipients submitted to the relay',
});

export const mailFailureCount = new Counter({
  name: 'tercet_mail_failures_total',
  help: 'Recipients that the relay did not accept',
  labelNames: ['reason', 'permanent'],
});
